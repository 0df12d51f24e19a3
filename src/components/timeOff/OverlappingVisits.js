import { useTranslation } from 'react-i18next';
import StaffVisitCard from '../frontDesk/StaffVisitCard';
import { PagedSection } from '../layout';
import { Notice } from '../ui';

/** The result of useOverlappingVisitsQuery, or the server's reason for rejecting its range. */
const OverlappingVisits = ({ query }) => {
  const { t } = useTranslation('clinic', { keyPrefix: 'timeOff.overlap' });

  if (!query.isEnabled) {
    return null;
  }
  if (query.error?.status === 422) {
    const [message = query.error.message] = Object.values(query.error.fields);
    return <Notice tone="warning" message={message} />;
  }
  return (
    <PagedSection
      title={t('title')}
      query={query}
      emptyRow={{
        icon: 'calendar-check-outline',
        tone: 'success',
        title: t('emptyTitle'),
        subtitle: t('emptyMessage'),
      }}
      renderItem={visit => <StaffVisitCard appointment={visit} />}
    />
  );
};

export default OverlappingVisits;
