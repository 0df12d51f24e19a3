import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOrganisationQuery } from '../../api/services/organisation';
import { spacing } from '../../theme';
import { WEEKDAYS, listDayIntervals } from '../../utils/weeklyHours';
import { QueryContent } from '../feedback';
import { Button, ListCard } from '../ui';
import DayHoursSummary from './DayHoursSummary';

const WeeklyHoursCard = ({ weeklyHours, onEdit }) => {
  const { t } = useTranslation('clinic');
  const organisationQuery = useOrganisationQuery();

  return (
    <QueryContent query={organisationQuery}>
      {({ locations }) => (
        <ListCard
          title={t('hours.title')}
          action={
            <Button
              label={t('common:actions.edit')}
              aria-label={t('hours.edit')}
              variant="text"
              size="inline"
              onPress={onEdit}
            />
          }
        >
          {WEEKDAYS.map(weekday => (
            <View key={weekday} accessible style={styles.day}>
              <DayHoursSummary
                weekday={weekday}
                intervals={listDayIntervals(weeklyHours, weekday)}
                locations={locations}
              />
            </View>
          ))}
        </ListCard>
      )}
    </QueryContent>
  );
};

const styles = StyleSheet.create({ day: { paddingVertical: spacing.md } });

export default WeeklyHoursCard;
