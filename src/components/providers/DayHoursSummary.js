import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { preventTimeBreak } from '../../utils/lineBreaks';
import {
  formatTimeRange,
  formatWeekday,
  listLocationLabels,
} from '../../utils/weeklyHours';
import { Column, Row, ThemedText } from '../ui';

/** A weekday beside its `intervals`. `locations` are the clinic's active ones. */
const DayHoursSummary = ({ weekday, intervals, locations }) => {
  const { t } = useTranslation('clinic', { keyPrefix: 'hours' });
  const locationLabels = listLocationLabels(intervals, locations);

  return (
    <Row wrap justify="space-between" align="flex-start">
      <ThemedText weight="semibold">{formatWeekday(weekday)}</ThemedText>
      <Column gap="xxs" style={styles.intervals}>
        {intervals.length === 0 && (
          <ThemedText color="textSubtle" align="right">
            {t('notWorking')}
          </ThemedText>
        )}
        {intervals.map((interval, index) => (
          <Column key={index}>
            <ThemedText align="right">
              {preventTimeBreak(formatTimeRange(interval))}
            </ThemedText>
            {Boolean(locationLabels[index]) && (
              <ThemedText variant="small" color="textSubtle" align="right">
                {locationLabels[index]}
              </ThemedText>
            )}
          </Column>
        ))}
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({ intervals: { flexGrow: 1, flexShrink: 1 } });

export default DayHoursSummary;
