import { useEditorState } from '../../store/questionnaireEditorStore';
import { MAX_QUESTION_COUNT } from '../../utils/questionnaireDraft/questions';

const useIsAtQuestionLimit = () =>
  useEditorState(state => state.draft.questions.length >= MAX_QUESTION_COUNT);

export default useIsAtQuestionLimit;
