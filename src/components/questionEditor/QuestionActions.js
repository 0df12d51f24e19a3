import { useTranslation } from 'react-i18next';
import { useEditorActions } from '../../store/questionnaireEditorStore';
import { enqueueToast } from '../../store/toastStore';
import { duplicateQuestion } from '../../utils/questionnaireDraft/questions';
import useIsAtQuestionLimit from '../questionnaireEditor/useIsAtQuestionLimit';
import { Button, EqualColumns } from '../ui';

const QuestionActions = ({ question }) => {
  const { t } = useTranslation('forms', { keyPrefix: 'question' });
  const { insertQuestion, requestChange } = useEditorActions();
  const isAtLimit = useIsAtQuestionLimit();

  const insertCopy = () => {
    insertQuestion(duplicateQuestion(question), question);
    enqueueToast({ message: t('duplicated') });
  };

  return (
    <EqualColumns>
      <Button
        variant="neutral"
        size="compact"
        icon="content-copy"
        label={t('duplicate')}
        isDisabled={isAtLimit || question.isPristine}
        onPress={insertCopy}
      />
      <Button
        variant="dangerTonal"
        size="compact"
        icon="trash-can-outline"
        label={t('delete')}
        onPress={() => requestChange('deleteQuestion', question, null)}
      />
    </EqualColumns>
  );
};

export default QuestionActions;
