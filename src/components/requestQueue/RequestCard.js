import { useNavigation } from '@react-navigation/native';
import { formatShortName } from '../../utils/names';
import DetailLine from '../frontDesk/DetailLine';
import PatientSummary from '../frontDesk/PatientSummary';
import { Card, Touchable } from '../ui';
import RequestDecision from './RequestDecision';

/** A request in the queue. It takes the props of RequestDecision. */
const RequestCard = decisionProps => {
  const navigation = useNavigation();
  const {
    id: appointmentId,
    patient,
    provider,
    location,
  } = decisionProps.appointment;

  const openVisit = () => {
    decisionProps.onClearSelection();
    navigation.navigate('StaffVisit', { appointmentId });
  };

  return (
    <Card role="group" aria-label={formatShortName(patient)} gap="xxs">
      <Touchable onPress={openVisit}>
        <PatientSummary patient={patient}>
          <DetailLine parts={[provider.displayName, location.name]} />
        </PatientSummary>
      </Touchable>
      <RequestDecision {...decisionProps} />
    </Card>
  );
};

export default RequestCard;
