import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStaffAppointmentsQuery } from '../../api/services/staffAppointments';
import { QueryContent } from '../feedback';
import StaffVisitCard from '../frontDesk/StaffVisitCard';
import { Button, ListCard, ListRow, SectionTitle, SkeletonCards } from '../ui';

const PREVIEW_COUNT = 2;

/** The next visits of one patient. */
const UpcomingVisits = ({ patientId }) => {
  const { t } = useTranslation('patients');
  const navigation = useNavigation();
  const query = useStaffAppointmentsQuery({
    patientId,
    scope: 'upcoming',
    limit: PREVIEW_COUNT,
  });

  return (
    <>
      <SectionTitle
        title={t('visits.upcomingTitle')}
        action={
          query.hasNextPage && (
            <Button
              label={t('visits.seeAll')}
              variant="text"
              size="inline"
              onPress={() =>
                navigation.navigate('PatientVisits', { patientId })
              }
            />
          )
        }
      />
      <QueryContent query={query} skeleton={<SkeletonCards count={1} />}>
        {({ items }) =>
          items.length > 0 ? (
            items.map(appointment => (
              <StaffVisitCard
                key={appointment.id}
                appointment={appointment}
                variant="patient"
              />
            ))
          ) : (
            <ListCard>
              <ListRow
                icon="calendar-blank-outline"
                tone="neutral"
                title={t('visits.upcoming.emptyTitle')}
                subtitle={t('visits.upcoming.emptyMessage')}
              />
            </ListCard>
          )
        }
      </QueryContent>
    </>
  );
};

export default UpcomingVisits;
