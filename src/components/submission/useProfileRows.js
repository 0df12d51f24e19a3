import { useTranslation } from 'react-i18next';
import { KeyValueRow, ThemedText } from '../ui';

/** Returns a function that renders a ListCard row for each profile field in `valuesByName`. */
const useProfileRows = () => {
  const { t } = useTranslation('precheckin');

  return valuesByName =>
    Object.entries(valuesByName).map(([name, value]) => (
      <KeyValueRow key={name} label={t(`profile:fields.${name}`)} value={value}>
        {value ? null : (
          <ThemedText color="textPlaceholder">
            {t('submission.notProvided')}
          </ThemedText>
        )}
      </KeyValueRow>
    ));
};

export default useProfileRows;
