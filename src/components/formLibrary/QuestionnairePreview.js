import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import QuestionList from '../questions/QuestionList';
import { Notice, StateMessage } from '../ui';
import { FORM_ICONS } from './formIcons';

/** The wizard's inputs for `questions`. Answers reveal conditional questions and are not saved. */
const QuestionnairePreview = ({ questions }) => {
  const { t } = useTranslation('forms');
  const [answers, setAnswers] = useState({});
  const setAnswer = useCallback(
    (questionId, answer) =>
      setAnswers(current => ({ ...current, [questionId]: answer })),
    [],
  );

  return questions.length === 0 ? (
    <StateMessage
      icon={FORM_ICONS.questionnaire}
      title={t('outline.emptyTitle')}
      message={t('preview.emptyMessage')}
    />
  ) : (
    <>
      <QuestionList
        questions={questions}
        answers={answers}
        onAnswer={setAnswer}
      />
      <Notice
        icon="medical-bag"
        message={t('precheckin:questions.urgentNote')}
      />
    </>
  );
};

export default QuestionnairePreview;
