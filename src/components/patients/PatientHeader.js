import { usePatientQuery } from '../../api/services/patients';
import { formatShortName } from '../../utils/names';
import { StackHeader } from '../layout';

/** The header of a list that belongs to one patient, with their name under `title`. */
const PatientHeader = ({ title, patientId }) => {
  const patient = usePatientQuery(patientId).data;
  return (
    <StackHeader title={title} subtitle={patient && formatShortName(patient)} />
  );
};

export default PatientHeader;
