import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { Card, Chip, FieldMessage, Row, ThemedText } from '../ui';
import AnswerInput from './AnswerInput';

const REVIEW_CHIPS = {
  carriedOver: { icon: 'history', tone: 'accent' },
  changed: { icon: 'update', tone: 'warning' },
};

const QuestionCard = ({
  ref,
  question,
  answer,
  error,
  reviewReason,
  onAnswer,
}) => {
  const { t } = useTranslation('precheckin');

  return (
    <Card ref={ref} variant={error ? 'invalid' : 'plain'}>
      <ThemedText weight="semibold">
        {question.text}
        {!question.required && (
          <ThemedText variant="small" color="textSubtle">
            {` ${t('common:field.optional')}`}
          </ThemedText>
        )}
      </ThemedText>
      <AnswerInput
        question={question}
        answer={answer}
        onChange={newAnswer => onAnswer(question.id, newAnswer)}
      />
      {reviewReason && (
        <Row>
          <Chip
            label={t(`questions.${reviewReason}`)}
            {...REVIEW_CHIPS[reviewReason]}
          />
        </Row>
      )}
      <FieldMessage error={error} />
    </Card>
  );
};

// The answer to a multiple choice question is a new array on each render.
const arePropsEqual = (
  { answer: previousAnswer, ...previousProps },
  { answer, ...props },
) => shallow(previousAnswer, answer) && shallow(previousProps, props);

export default memo(QuestionCard, arePropsEqual);
