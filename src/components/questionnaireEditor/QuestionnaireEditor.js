import { useState } from 'react';
import { useStore } from 'zustand';
import { ScreenStack, Stack } from '../../navigation/navigators';
import {
  QuestionnaireEditorContext,
  createQuestionnaireEditorStore,
} from '../../store/questionnaireEditorStore';
import { createDraft } from '../../utils/questionnaireDraft/conversion';
import { DiscardChangesGuard } from '../form';
import usePublisher from '../formEditor/usePublisher';
import QuestionScreen from '../questionEditor/QuestionScreen';
import ConfirmChangeSheet from './ConfirmChangeSheet';
import OutlineScreen from './OutlineScreen';

/** A stack of the outline and one question. Both edit a draft of `publishedForm` or `importPreview`. */
const QuestionnaireEditor = ({ publishedForm, importPreview }) => {
  const [store] = useState(() =>
    createQuestionnaireEditorStore(createDraft(publishedForm ?? importPreview)),
  );
  const isDirty = useStore(store, state => state.isDirty);
  const publisher = usePublisher('questionnaire', publishedForm);

  return (
    <QuestionnaireEditorContext value={store}>
      <ScreenStack>
        <Stack.Screen name="Outline">
          {() => <OutlineScreen publisher={publisher} />}
        </Stack.Screen>
        <Stack.Screen name="Question" component={QuestionScreen} />
      </ScreenStack>
      <ConfirmChangeSheet />
      <DiscardChangesGuard isDirty={isDirty} mutation={publisher.mutation} />
    </QuestionnaireEditorContext>
  );
};

export default QuestionnaireEditor;
