import { useDeferredValue } from 'react';
import { isSection } from '../../utils/answers';
import { listVisibleQuestions } from '../../utils/questionVisibility';
import { Column } from '../ui';
import QuestionCard from './QuestionCard';
import QuestionSectionHeading from './QuestionSectionHeading';

/** More than one screen. The other questions of a long form mount in a background render. */
const INITIAL_RENDER_COUNT = 12;

/**
 * The inputs of the `questions` that `answers` make visible. Every object is keyed by question ID.
 *
 * @param {object} props
 * @param {import('../../api/schema').PatientQuestion[]} props.questions
 * @param {Record<string, string | string[]>} props.answers
 * @param {(questionId: string, answer: string | string[]) => void} props.onAnswer
 *   Keep its identity stable, so that an answer renders only its own question again.
 * @param {Record<string, string>} [props.errors]
 * @param {Record<string, 'carriedOver' | 'changed'>} [props.reviewReasons]
 * @param {import('react').Ref} [props.firstErrorRef] Gets the card of the first invalid question.
 */
const QuestionList = ({
  questions,
  answers,
  onAnswer,
  errors,
  reviewReasons,
  firstErrorRef,
}) => {
  const renderCount = useDeferredValue(Infinity, INITIAL_RENDER_COUNT);
  const visibleQuestions = listVisibleQuestions(questions, answers);
  const firstErrorIndex = visibleQuestions.findIndex(({ id }) => errors?.[id]);
  const renderedQuestions =
    firstErrorIndex === -1
      ? visibleQuestions.slice(0, renderCount)
      : visibleQuestions;

  return (
    <Column gap="md">
      {renderedQuestions.map((question, index) =>
        isSection(question) ? (
          <QuestionSectionHeading key={question.id} text={question.text} />
        ) : (
          <QuestionCard
            key={question.id}
            ref={index === firstErrorIndex ? firstErrorRef : undefined}
            question={question}
            answer={answers[question.id]}
            error={errors?.[question.id]}
            reviewReason={reviewReasons?.[question.id]}
            onAnswer={onAnswer}
          />
        ),
      )}
    </Column>
  );
};

export default QuestionList;
