import { useTranslation } from 'react-i18next';
import { useSessionUser } from '../../store/sessionStore';
import { Chip } from '../ui';

export const DECISION_APPEARANCES = {
  accepted: { icon: 'check', tone: 'success' },
  declined: { icon: 'close', tone: 'neutral' },
};
const FLAG_APPEARANCE = { icon: 'flag', tone: 'danger' };

/** A declined form is a flag for staff. For the patient it is a choice like the other one. */
const DecisionChip = ({ decision }) => {
  const { t } = useTranslation('precheckin');
  const isFlag = useSessionUser()?.role === 'staff' && decision === 'declined';

  return (
    <Chip
      label={t(`consent.${decision}`)}
      {...(isFlag ? FLAG_APPEARANCE : DECISION_APPEARANCES[decision])}
    />
  );
};

export default DecisionChip;
