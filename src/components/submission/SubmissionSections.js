import AnswersCard from './AnswersCard';
import ConsentDecisionsCard from './ConsentDecisionsCard';
import FlaggedAnswersNotice from './FlaggedAnswersNotice';
import SignatureCard from './SignatureCard';

/**
 * The Answers, Consent decisions and Signature cards.
 *
 * @param {{ submission: import('../../api/schema').SubmissionRecord }} props
 */
const SubmissionSections = ({ submission }) => (
  <>
    <FlaggedAnswersNotice questionnaires={submission.questionnaires} />
    {submission.questionnaires.map(questionnaire => (
      <AnswersCard key={questionnaire.id} questionnaire={questionnaire} />
    ))}
    <ConsentDecisionsCard consents={submission.consents} />
    <SignatureCard signature={submission.signature} />
  </>
);

export default SubmissionSections;
