import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import useSheetSelection from '../../hooks/useSheetSelection';
import {
  QuestionnaireEditorContext,
  useEditorActions,
} from '../../store/questionnaireEditorStore';
import { buildPreview } from '../../utils/questionnaireDraft/conversion';
import { createQuestion } from '../../utils/questionnaireDraft/questions';
import PublishingScreen from '../formEditor/PublishingScreen';
import useIsSplitLayout from '../formEditor/useIsSplitLayout';
import QuestionPane from '../questionEditor/QuestionPane';
import QuestionTypeSheet from '../questionEditor/QuestionTypeSheet';
import { Column, IconButton, Row } from '../ui';
import OutlineList from './OutlineList';
import PublishErrorNotice from './PublishErrorNotice';
import useIsAtQuestionLimit from './useIsAtQuestionLimit';
import usePublishDraft from './usePublishDraft';

/** The settings and the list of questions. A question opens beside it, or on its own screen. */
const OutlineScreen = ({ publisher }) => {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const store = useContext(QuestionnaireEditorContext);
  const { selectQuestion, insertQuestion } = useEditorActions();
  const isSplitLayout = useIsSplitLayout();
  const isAtLimit = useIsAtQuestionLimit();
  const listRef = useRef(null);
  const publishDraft = usePublishDraft(publisher, listRef);

  const openQuestion = useCallback(
    questionId => {
      selectQuestion(questionId);
      if (!isSplitLayout) {
        navigation.navigate('Question');
      }
    },
    [isSplitLayout, navigation, selectQuestion],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isSplitLayout) {
        selectQuestion(null);
      }
    }, [isSplitLayout, selectQuestion]),
  );

  const typeSheet = useSheetSelection(type => {
    const question = createQuestion(type);
    insertQuestion(question);
    openQuestion(question.id);
  });

  return (
    <PublishingScreen
      isScrollable={false}
      publisher={publisher}
      headerAction={
        <IconButton
          icon="plus"
          label={t('outline.addAtEnd')}
          isDisabled={isAtLimit || publisher.mutation.isPending}
          onPress={typeSheet.open}
        />
      }
      errorNotice={<PublishErrorNotice error={publisher.mutation.error} />}
      buildPreview={() => buildPreview(store.getState().draft)}
      onPublish={publishDraft}
    >
      <Row fill align="stretch" gap="xxs">
        <Column fill>
          <OutlineList
            ref={listRef}
            publishedForm={publisher.publishedForm}
            onOpenQuestion={openQuestion}
            onAddQuestion={typeSheet.open}
          />
        </Column>
        {isSplitLayout && <QuestionPane />}
      </Row>
      <QuestionTypeSheet title={t('outline.add')} sheet={typeSheet} />
    </PublishingScreen>
  );
};

export default OutlineScreen;
