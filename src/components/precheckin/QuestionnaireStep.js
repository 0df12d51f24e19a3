import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import useExternalLinks from '../../hooks/useExternalLinks';
import { findAnswerErrors } from '../../utils/answers';
import { countQuestions } from '../../utils/forms';
import {
  getReviewReasons,
  hashQuestion,
  resolveAnswers,
} from '../../utils/precheckinDraft';
import { listVisibleQuestions } from '../../utils/questionVisibility';
import QuestionList from '../questions/QuestionList';
import { Button, Notice, SingleTapButton } from '../ui';
import StepScreen from './StepScreen';
import useErrorScroll from './useErrorScroll';

const QuestionnaireStep = ({ wizard }) => {
  const { t } = useTranslation('precheckin');
  const { callPhone } = useExternalLinks();
  const { errorRef, scrollViewProps, scrollToError } = useErrorScroll();
  const { appointment, draft, editPage } = wizard;
  const { questionnaires } = wizard.forms;
  const questionnaire = wizard.page.form;
  const { id, title, questions } = questionnaire;
  const answers = resolveAnswers(questionnaire, draft);
  const hashes = useMemo(() => questions.map(hashQuestion), [questions]);

  const saveAnswer = useCallback(
    (questionId, answer) =>
      editPage(
        current => ({
          answers: {
            ...current.answers,
            [id]: { ...current.answers[id], [questionId]: answer },
          },
        }),
        questionId,
      ),
    [editPage, id],
  );

  const validateAndContinue = () => {
    Keyboard.dismiss();
    const errors = findAnswerErrors(questions, answers);
    if (Object.keys(errors).length > 0) {
      wizard.showErrors(errors);
      scrollToError();
    } else {
      wizard.completePage({
        questionHashes: { ...draft.questionHashes, [id]: hashes },
      });
    }
  };

  return (
    <StepScreen
      wizard={wizard}
      subtitle={t(
        questionnaires.length > 1
          ? 'questions.partSubtitle'
          : 'questions.subtitle',
        {
          title,
          count: countQuestions(listVisibleQuestions(questions, answers)),
          number: questionnaires.indexOf(questionnaire) + 1,
          total: questionnaires.length,
        },
      )}
      scrollViewProps={scrollViewProps}
      footer={
        <SingleTapButton
          label={t('common:actions.continue')}
          onPress={validateAndContinue}
        />
      }
    >
      <QuestionList
        questions={questions}
        answers={answers}
        errors={wizard.errors}
        reviewReasons={getReviewReasons(questionnaire, hashes, draft)}
        firstErrorRef={errorRef}
        onAnswer={saveAnswer}
      />
      <Notice icon="medical-bag" message={t('questions.urgentNote')}>
        {Boolean(appointment.location.phone) && (
          <Button
            variant="outline"
            size="compact"
            icon="phone-outline"
            label={t('questions.callClinic')}
            onPress={() => callPhone(appointment.location.phone)}
          />
        )}
      </Notice>
    </StepScreen>
  );
};

export default QuestionnaireStep;
