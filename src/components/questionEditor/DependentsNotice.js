import { useTranslation } from 'react-i18next';
import { useDraftQuestions } from '../../store/questionnaireEditorStore';
import { listDependents } from '../../utils/questionnaireDraft/conditions';
import { formatExcerpt } from '../../utils/questionnaireDraft/questions';
import { Notice } from '../ui';

/** Says which later questions are shown or hidden by the answer to `question`. */
const DependentsNotice = ({ question }) => {
  const { t } = useTranslation('forms');
  const [firstDependent, ...otherDependents] = listDependents(
    useDraftQuestions(),
    question,
  );

  return firstDependent ? (
    <Notice
      icon="source-branch"
      message={t('question.dependents', {
        text: formatExcerpt(firstDependent),
        count: otherDependents.length,
      })}
    />
  ) : null;
};

export default DependentsNotice;
