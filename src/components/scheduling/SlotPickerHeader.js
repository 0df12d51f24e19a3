import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { FieldMessage, Row, ThemedText } from '../ui';

const SlotPickerHeader = ({ maxCount, error, action }) => {
  const { t } = useTranslation('appointments');
  return (
    <>
      <Row wrap justify="space-between" style={styles.row}>
        <ThemedText role="heading" variant="heading">
          {t('slots.title', { count: maxCount })}
        </ThemedText>
        {action}
      </Row>
      <FieldMessage error={error} />
    </>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, alignContent: 'center', rowGap: 0 },
});

export default SlotPickerHeader;
