import { useTranslation } from 'react-i18next';
import { ListCard } from '../ui';
import ConsentDecisionRow from './ConsentDecisionRow';

const ConsentDecisionsCard = ({ consents, action }) => {
  const { t } = useTranslation('precheckin');
  if (consents.length === 0) {
    return null;
  }
  return (
    <ListCard title={t('submission.consents')} action={action}>
      {consents.map(consent => (
        <ConsentDecisionRow key={consent.formId} consent={consent} />
      ))}
    </ListCard>
  );
};

export default ConsentDecisionsCard;
