import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSubmissionHistoryQuery } from '../../api/services/staffAppointments';
import useClinicTime from '../../hooks/useClinicTime';
import { QueryContent } from '../feedback';
import { Button, ListCard, ListRow } from '../ui';

const VoidSubmissionsCard = ({ appointmentId }) => {
  const { t } = useTranslation('frontDesk');
  const navigation = useNavigation();
  const { formatInstant, formatVisitTime } = useClinicTime();
  const query = useSubmissionHistoryQuery(appointmentId);

  const renderCard = submissions =>
    submissions.length > 0 && (
      <ListCard
        title={t('visit.voidSubmissions')}
        subtitle={t('visit.voidSubmissionsHint')}
      >
        {submissions.map(({ id, submittedAt, voidedAt }) => (
          <ListRow
            key={id}
            icon="history"
            tone="neutral"
            title={formatVisitTime(submittedAt)}
            subtitle={t('visit.voidSince', {
              date: formatInstant(voidedAt, 'date'),
            })}
            onPress={() =>
              navigation.navigate('Submission', { submissionId: id })
            }
          />
        ))}
        {query.hasNextPage && (
          <Button
            label={t('common:actions.showMore')}
            variant="text"
            isBusy={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </ListCard>
    );

  return (
    <QueryContent query={query} skeleton={null}>
      {({ items }) => renderCard(items.filter(item => item.voidedAt))}
    </QueryContent>
  );
};

export default VoidSubmissionsCard;
