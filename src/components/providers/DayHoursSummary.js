import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatTimeRange, formatWeekday } from '../../utils/weeklyHours';
import { Column, Row, ThemedText } from '../ui';

/** A weekday beside its `intervals`. `locations` are the clinic's active ones. */
const DayHoursSummary = ({ weekday, intervals, locations }) => {
  const { t } = useTranslation('clinic', { keyPrefix: 'hours' });

  // A run of intervals at one location names it once, after the last of them.
  const getLocationLabel = ({ locationId }, index) => {
    if (intervals[index + 1]?.locationId === locationId) {
      return null;
    }
    const location = locations.find(({ id }) => id === locationId);
    if (!location) {
      return t('inactiveLocation');
    }
    return locations.length > 1 ? location.name : null;
  };
  const locationLabels = intervals.map(getLocationLabel);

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
            <ThemedText align="right">{formatTimeRange(interval)}</ThemedText>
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
