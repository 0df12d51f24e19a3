import { useTranslation } from 'react-i18next';
import { formatCalendarDate } from '../../utils/calendarDate';
import { formatShortName } from '../../utils/names';
import { Avatar, Column, Row, ThemedText } from '../ui';
import DetailLine from './DetailLine';

/** A patient's avatar, name and birth date. `detail` follows the date, and `children` go under it. */
const PatientSummary = ({
  patient,
  detail,
  avatarTone,
  trailing,
  children,
}) => {
  const { t } = useTranslation('frontDesk');
  const name = formatShortName(patient);

  return (
    <Row gap="md" align="flex-start">
      <Avatar name={name} tone={avatarTone} />
      <Column fill>
        <ThemedText variant="heading">{name}</ThemedText>
        <DetailLine
          parts={[t('born', { date: formatCalendarDate(patient.dob) }), detail]}
        />
        {children}
      </Column>
      {trailing}
    </Row>
  );
};

export default PatientSummary;
