import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Decoration, IconTile, Row, ThemedText } from '../ui';
import InstructionStep from './InstructionStep';

const STEP_NAMES = ['code', 'link', 'checkin'];

const InstructionsWidget = () => {
  const { t } = useTranslation('home', { keyPrefix: 'instructions' });
  return (
    <Card variant="hero" gap="xl">
      <Row justify="space-between">
        <Column gap="xxs" style={styles.titles}>
          <ThemedText role="heading" variant="title">
            {t('title')}
          </ThemedText>
          <ThemedText color="textSubtle">{t('subtitle')}</ThemedText>
        </Column>
        <Decoration>
          <IconTile icon="hospital-building" tone="surface" size={56} />
        </Decoration>
      </Row>
      <Column>
        {STEP_NAMES.map((name, index) => (
          <InstructionStep
            key={name}
            number={index + 1}
            title={t(`${name}.title`)}
            message={t(`${name}.message`)}
            isLast={index === STEP_NAMES.length - 1}
          />
        ))}
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({ titles: { flexShrink: 1 } });

export default InstructionsWidget;
