import { useTranslation } from 'react-i18next';
import { FORM_ICONS } from '../formLibrary/formIcons';
import { Card, Column, IconTile, ListCard, ListRow, ThemedText } from '../ui';

const STEP_ICONS = {
  choose: 'folder-open-outline',
  review: 'text-box-search-outline',
  publish: 'pencil-outline',
};

const ImportIntro = () => {
  const { t } = useTranslation('forms', { keyPrefix: 'import' });

  return (
    <>
      <Card variant="hero">
        <IconTile icon={FORM_ICONS.import} tone="surface" />
        <Column gap="xs">
          <ThemedText role="heading" variant="title">
            {t('introTitle')}
          </ThemedText>
          <ThemedText color="textSubtle">{t('introMessage')}</ThemedText>
        </Column>
      </Card>
      <ListCard>
        {Object.entries(STEP_ICONS).map(([step, icon]) => (
          <ListRow
            key={step}
            icon={icon}
            title={t(`steps.${step}.title`)}
            subtitle={t(`steps.${step}.message`)}
          />
        ))}
      </ListCard>
    </>
  );
};

export default ImportIntro;
