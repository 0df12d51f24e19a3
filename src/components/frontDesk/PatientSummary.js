import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import { formatBirthDate } from '../../utils/calendarDate';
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
  const isNarrow = useIsNarrowLayout();
  const name = formatShortName(patient);

  return (
    <Row gap="md" align="flex-start">
      {!isNarrow && <Avatar name={name} tone={avatarTone} />}
      <Column fill>
        <ThemedText variant="heading">{name}</ThemedText>
        <DetailLine parts={[formatBirthDate(patient.dob), detail]} />
        {children}
      </Column>
      {trailing}
    </Row>
  );
};

export default PatientSummary;
