import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useDisclosure from '../../hooks/useDisclosure';
import { spacing } from '../../theme';
import { formatCalendarDate } from '../../utils/calendarDate';
import { Icon, OptionSheet, ThemedText, Touchable } from '../ui';

const getMonth = date => date.slice(0, 'YYYY-MM'.length);
const formatMonth = month => formatCalendarDate(`${month}-01`, 'monthAndYear');

/** Shows the month of the date `value`. `onChange` gets the first of `dates` in the chosen month. */
const MonthSelect = ({ dates, value, onChange }) => {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const label = t('field.month');
  const monthText = formatMonth(getMonth(value));
  const months = Array.from(new Set(dates.map(getMonth)));

  return (
    <>
      <Touchable
        aria-label={t('field.labelWithValue', { label, value: monthText })}
        onPress={sheet.open}
        style={styles.button}
      >
        <ThemedText variant="small" weight="semibold" tone="accent">
          {monthText}
        </ThemedText>
        <Icon name="chevron-down" size={20} tone="accent" />
      </Touchable>
      <OptionSheet
        isOpen={sheet.isOpen}
        title={label}
        options={months.map(month => ({
          value: month,
          label: formatMonth(month),
        }))}
        value={getMonth(value)}
        onChange={month => onChange(dates.find(date => date.startsWith(month)))}
        onClose={sheet.close}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});

export default MonthSelect;
