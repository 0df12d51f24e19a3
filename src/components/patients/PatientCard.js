import { useTranslation } from 'react-i18next';
import { formatCalendarDate } from '../../utils/calendarDate';
import { formatFullName, formatShortName } from '../../utils/names';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { Avatar, SummaryCard } from '../ui';
import AppStatusChips from './AppStatusChips';

/** One result of a patient search. */
const PatientCard = ({ patient, onSelect }) => {
  const { t } = useTranslation('profile');

  return (
    <SummaryCard
      leading={<Avatar name={formatShortName(patient)} />}
      title={formatFullName(patient)}
      details={[
        t('born', { date: formatCalendarDate(patient.dob) }),
        formatPhoneNumber(patient.phone),
      ]}
      chips={!patient.hasAccount && <AppStatusChips hasAccount={false} />}
      onPress={() => onSelect(patient)}
    />
  );
};

export default PatientCard;
