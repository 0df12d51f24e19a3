import { useContext, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { QuestionnaireEditorContext } from '../../store/questionnaireEditorStore';
import { buildRequest } from '../../utils/questionnaireDraft/conversion';
import {
  findMissingFields,
  groupFieldErrors,
} from '../../utils/questionnaireDraft/errors';
import useIsSplitLayout from '../formEditor/useIsSplitLayout';

const hasEntries = object => Object.keys(object).length > 0;

/** Returns the handler that validates and publishes the draft. `listRef` scrolls to the first error. */
const usePublishDraft = (publisher, listRef) => {
  const store = useContext(QuestionnaireEditorContext);
  const { haptics } = usePlatform();
  const isSplitLayout = useIsSplitLayout();

  const { withdrawRetry } = publisher.mutation;
  useEffect(
    () =>
      store.subscribe(({ draft }, { draft: previousDraft }) => {
        if (draft !== previousDraft) {
          withdrawRetry();
        }
      }),
    [store, withdrawRetry],
  );

  const showErrors = (fields, request) => {
    const { draft, actions } = store.getState();
    const errors = groupFieldErrors(fields, request);
    const index = draft.questions.findIndex(
      ({ id }) => errors.questionErrors[id],
    );
    actions.setErrors(errors);
    if (hasEntries(errors.formErrors)) {
      listRef.current?.scrollToOffset({ offset: 0 });
    } else if (index !== -1) {
      listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
      if (isSplitLayout) {
        actions.selectQuestion(draft.questions[index].id);
      }
    }
  };

  return () => {
    const request = buildRequest(
      store.getState().draft,
      store.getInitialState().draft,
    );
    const missingFields = findMissingFields(request);
    Keyboard.dismiss();
    showErrors(missingFields, request);
    if (hasEntries(missingFields)) {
      haptics.trigger('error');
      return;
    }
    publisher.mutation.mutate(publisher.buildVariables(request), {
      onSuccess: publisher.onSuccess,
      onError: error => {
        haptics.trigger('error');
        showErrors(error.fields, request);
      },
    });
  };
};

export default usePublishDraft;
