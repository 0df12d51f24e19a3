import { useTranslation } from 'react-i18next';
import { useEditorState } from '../../store/questionnaireEditorStore';
import { numberQuestions } from '../../utils/questionnaireDraft/questions';

/** Returns "Question 3" or "Section heading" for the selected question. */
const useQuestionTitle = () => {
  const { t } = useTranslation('forms');
  const number = useEditorState(({ draft, selectedQuestionId }) =>
    numberQuestions(draft.questions).get(selectedQuestionId),
  );
  return number ? t('question.title', { number }) : t('types.section.label');
};

export default useQuestionTitle;
