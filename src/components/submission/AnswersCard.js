import { parseAnswerList } from '../../utils/answers';
import { ListCard } from '../ui';
import AnswerRow from './AnswerRow';

/** `questionnaire` is a SubmittedQuestionnaire. Other props go to ListCard. */
const AnswersCard = ({ questionnaire, ...cardProps }) => {
  const answers = parseAnswerList(questionnaire.answers);

  return (
    <ListCard {...cardProps}>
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
