import { useTranslation } from 'react-i18next';
import { MAX_QUESTION_COUNT } from '../../utils/questionnaireDraft/questions';
import { FORM_ICONS } from '../formLibrary/formIcons';
import { Button, Notice, StateMessage } from '../ui';
import useIsAtQuestionLimit from './useIsAtQuestionLimit';

const OutlineFooter = ({ isEmpty, onAddQuestion }) => {
  const { t } = useTranslation('forms', { keyPrefix: 'outline' });
  const isAtLimit = useIsAtQuestionLimit();
  const addAction = { icon: 'plus', label: t('add'), onPress: onAddQuestion };

  if (isEmpty) {
    return (
      <StateMessage
        icon={FORM_ICONS.questionnaire}
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={addAction}
      />
    );
  }
  return isAtLimit ? (
    <Notice message={t('limit', { limit: MAX_QUESTION_COUNT })} />
  ) : (
    <Button variant="outline" {...addAction} />
  );
};

export default OutlineFooter;
