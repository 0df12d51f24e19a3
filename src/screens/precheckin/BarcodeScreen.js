import { useTranslation } from 'react-i18next';
import { useAppointmentQuery } from '../../api/services/appointments';
import TicketScreen from '../../components/barcode/TicketScreen';
import VisitStateScreen from '../../components/precheckin/VisitStateScreen';

const BarcodeScreen = ({ route }) => {
  const { t } = useTranslation('precheckin');
  const query = useAppointmentQuery(route.params.appointmentId);
  const appointment = query.data;
  const hasTicket =
    appointment?.status === 'Arrived' ||
    appointment?.allowedActions.includes('showBarcode');

  return hasTicket ? (
    <TicketScreen appointment={appointment} />
  ) : (
    <VisitStateScreen title={t('barcode.title')} appointmentQuery={query} />
  );
};

export default BarcodeScreen;
