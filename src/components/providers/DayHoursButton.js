import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column, Icon, Touchable } from '../ui';
import DayHoursSummary from './DayHoursSummary';

/** The row that opens a day's editor. On a day without intervals it shows a plus. */
const DayHoursButton = ({ isExpanded, onPress, ...summaryProps }) => {
  const { t } = useTranslation('clinic');
  const isEmpty = summaryProps.intervals.length === 0;

  return (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint={isEmpty ? t('hours.add') : undefined}
      onPress={onPress}
      style={styles.button}
    >
      <Column fill>
        <DayHoursSummary {...summaryProps} />
      </Column>
      {isEmpty ? (
        <Icon name="plus-circle-outline" tone="accent" />
      ) : (
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
});

export default DayHoursButton;
