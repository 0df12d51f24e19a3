import { useTranslation } from 'react-i18next';
import { useAppointmentQuery } from '../../api/services/appointments';
import { useSubmitPrecheckinMutation } from '../../api/services/precheckin';
import PrecheckinSuccess from '../../components/precheckin/PrecheckinSuccess';
import VisitStateScreen from '../../components/precheckin/VisitStateScreen';
import WizardLoader from '../../components/precheckin/WizardLoader';

const PrecheckinScreen = ({ route }) => {
  const { appointmentId } = route.params;
  const { t } = useTranslation('precheckin');
  const query = useAppointmentQuery(appointmentId);
  const submitMutation = useSubmitPrecheckinMutation(appointmentId);
  const allowedActions = query.data?.allowedActions ?? [];
  // A refetch can bring the barcode while the request's own response is late or lost.
  const isSent =
    !submitMutation.isIdle && submitMutation.error?.kind !== 'rejected';

  if (isSent && allowedActions.includes('showBarcode')) {
    return <PrecheckinSuccess appointmentId={appointmentId} />;
  }
  return allowedActions.includes('precheckin') ? (
    <WizardLoader
      key={appointmentId}
      appointment={query.data}
      submitMutation={submitMutation}
    />
  ) : (
    <VisitStateScreen title={t('title')} appointmentQuery={query} />
  );
};

export default PrecheckinScreen;
