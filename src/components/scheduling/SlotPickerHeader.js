import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Column, FieldMessage, Row, ThemedText } from '../ui';

const SlotPickerHeader = ({ maxCount, error, action }) => {
  const { t } = useTranslation('appointments');
  return (
    <Column style={Boolean(error) && styles.headerWithError}>
      <Row wrap justify="space-between" style={styles.row}>
        <ThemedText role="heading" variant="heading">
          {t('slots.title', { count: maxCount })}
        </ThemedText>
        {action}
      </Row>
      <FieldMessage error={error} />
    </Column>
  );
};

const styles = StyleSheet.create({
  headerWithError: { paddingBottom: spacing.sm },
  row: { minHeight: sizes.touchTarget, alignContent: 'center', rowGap: 0 },
});

export default SlotPickerHeader;
