import { useTranslation } from 'react-i18next';
import {
  getQuestionError,
  useEditorState,
} from '../../store/questionnaireEditorStore';
import { Notice, RejectionNotice } from '../ui';

/** Counts the invalid questions, or shows a rejection `error` that names no field. */
const PublishErrorNotice = ({ error }) => {
  const { t } = useTranslation('forms');
  const count = useEditorState(
    state =>
      state.draft.questions.filter(({ id }) => getQuestionError(state, id))
        .length,
  );

  if (count > 0) {
    return (
      <Notice tone="danger" message={t('errors.invalidCount', { count })} />
    );
  }
  return error?.code === 'invalid_input' ? null : (
    <RejectionNotice error={error} />
  );
};

export default PublishErrorNotice;
