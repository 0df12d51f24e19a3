import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelectedQuestion } from '../../store/questionnaireEditorStore';
import { Screen, StackHeader } from '../layout';
import { Button } from '../ui';
import QuestionFields from './QuestionFields';
import useQuestionTitle from './useQuestionTitle';

/** The selected question on a phone. Each edit goes into the draft, so Back loses nothing. */
const QuestionScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const question = useSelectedQuestion();
  const title = useQuestionTitle();
  const isDeleted = !question;

  useEffect(() => {
    if (isDeleted && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  return isDeleted ? (
    <Screen />
  ) : (
    <Screen
      key={question.id}
      header={<StackHeader title={title} />}
      footer={<Button label={t('actions.done')} onPress={navigation.goBack} />}
    >
      <QuestionFields question={question} />
    </Screen>
  );
};

export default QuestionScreen;
