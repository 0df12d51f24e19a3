import { useTranslation } from 'react-i18next';
import { useProviderQuery } from '../../api/services/providers';
import { QueryContent } from '../../components/feedback';
import { Screen, StackHeader, TwoColumns } from '../../components/layout';
import ProviderHero from '../../components/providers/ProviderHero';
import WeeklyHoursCard from '../../components/providers/WeeklyHoursCard';
import TimeOffList from '../../components/timeOff/TimeOffList';
import { Button, IconButton } from '../../components/ui';

const ProviderScheduleScreen = ({ navigation, route }) => {
  const { t } = useTranslation('clinic');
  const query = useProviderQuery(route.params.providerId);
  const provider = query.data;
  const openEditor = () => navigation.navigate('EditProvider', { provider });

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <StackHeader
          title={t('providers.pageTitle')}
          action={
            provider && (
              <IconButton
                icon="pencil-outline"
                label={t('providers.edit')}
                onPress={openEditor}
              />
            )
          }
        />
      }
      footer={
        provider && (
          <Button
            label={t('timeOff.add')}
            icon="calendar-remove-outline"
            onPress={() => navigation.navigate('AddTimeOff', { provider })}
          />
        )
      }
    >
      <QueryContent query={query}>
        {({ weeklyHours }) => (
          <TwoColumns
            primary={
              <>
                <ProviderHero provider={provider} />
                <TimeOffList provider={provider} />
              </>
            }
            secondary={
              <WeeklyHoursCard weeklyHours={weeklyHours} onEdit={openEditor} />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
};

export default ProviderScheduleScreen;
