import ChooseTimeStep from '../../components/bookVisit/ChooseTimeStep';
import FindPatientStep from '../../components/bookVisit/FindPatientStep';

const BookVisitScreen = ({ route }) => {
  const patientId = route.params?.patientId;
  return patientId ? (
    <ChooseTimeStep patientId={patientId} />
  ) : (
    <FindPatientStep />
  );
};

export default BookVisitScreen;
