import { formatBirthDate } from '../../utils/calendarDate';
import { formatFullName, formatShortName } from '../../utils/names';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { Avatar, SummaryCard } from '../ui';
import AppStatusChips from './AppStatusChips';

/** One result of a patient search. */
const PatientCard = ({ patient, onSelect }) => (
  <SummaryCard
    leading={<Avatar name={formatShortName(patient)} />}
    title={formatFullName(patient)}
    details={[formatBirthDate(patient.dob), formatPhoneNumber(patient.phone)]}
    chips={!patient.hasAccount && <AppStatusChips hasAccount={false} />}
    onPress={() => onSelect(patient)}
  />
);

export default PatientCard;
