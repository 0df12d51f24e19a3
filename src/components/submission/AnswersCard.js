import { useTranslation } from 'react-i18next';
import { parseAnswerList } from '../../utils/answers';
import { ListCard } from '../ui';
import AnswerRow from './AnswerRow';

/** `questionnaire` is a SubmittedQuestionnaire. */
const AnswersCard = ({ questionnaire, action }) => {
  const { t } = useTranslation('precheckin');
  const answers = parseAnswerList(questionnaire.answers);

  return (
    <ListCard
      title={t('submission.answers')}
      subtitle={questionnaire.title}
      action={action}
    >
      {questionnaire.questions.map(question => (
        <AnswerRow
          key={question.id}
          question={question}
          answer={answers[question.id]}
          isFlagged={questionnaire.flaggedQuestionIds.includes(question.id)}
        />
      ))}
    </ListCard>
  );
};

export default AnswersCard;
