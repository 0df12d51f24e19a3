import { useTranslation } from 'react-i18next';
import { useAuditEventsQuery } from '../../api/services/patients';
import { PagedList, Screen } from '../../components/layout';
import AuditEventCard from '../../components/patients/AuditEventCard';
import PatientHeader from '../../components/patients/PatientHeader';
import { mergeRepeatedViews } from '../../utils/auditEvents';

const PatientAuditLogScreen = ({ route }) => {
  const { t } = useTranslation('patients');
  const { patientId } = route.params;
  const query = useAuditEventsQuery(patientId);

  return (
    <Screen
      isScrollable={false}
      header={
        <PatientHeader title={t('auditLog.title')} patientId={patientId} />
      }
    >
      <PagedList
        readOnlyLabel={t('auditLog.title')}
        query={query}
        items={query.data && mergeRepeatedViews(query.data.items)}
        renderItem={({ item }) => <AuditEventCard event={item} />}
        emptyMessage={{
          icon: 'shield-search',
          title: t('auditLog.emptyTitle'),
          message: t('auditLog.emptyMessage'),
        }}
      />
    </Screen>
  );
};

export default PatientAuditLogScreen;
