import { useTranslation } from 'react-i18next';
import AnswersCard from './AnswersCard';
import ConsentDecisionsCard from './ConsentDecisionsCard';
import SignatureCard from './SignatureCard';

/**
 * The Answers, Consent decisions and Signature cards.
 *
 * @param {{ submission: import('../../api/schema').SubmissionRecord }} props
 */
const SubmissionSections = ({ submission }) => {
  const { t } = useTranslation('precheckin');

  return (
    <>
      {submission.questionnaires.map(questionnaire => (
        <AnswersCard
          key={questionnaire.id}
          title={t('submission.answers')}
          subtitle={questionnaire.title}
          questionnaire={questionnaire}
        />
      ))}
      <ConsentDecisionsCard consents={submission.consents} />
      <SignatureCard signature={submission.signature} />
    </>
  );
};

export default SubmissionSections;
