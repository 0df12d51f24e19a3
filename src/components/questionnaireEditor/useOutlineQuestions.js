import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef, useState } from 'react';
import { QuestionnaireEditorContext } from '../../store/questionnaireEditorStore';

/**
 * Returns the draft's questions, and scrolls `listRef` to one that was added. They do not update
 * while another screen covers the list, so typing there does not render it.
 */
const useOutlineQuestions = listRef => {
  const store = useContext(QuestionnaireEditorContext);
  const [questions, setQuestions] = useState(store.getState().draft.questions);
  const knownIdsRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const syncQuestions = state => setQuestions(state.draft.questions);
      syncQuestions(store.getState());
      return store.subscribe(syncQuestions);
    }, [store]),
  );

  useEffect(() => {
    const ids = questions.map(({ id }) => id);
    const knownIds = knownIdsRef.current ?? new Set(ids);
    const index = ids.findIndex(id => !knownIds.has(id));
    knownIdsRef.current = new Set(ids);
    if (index !== -1) {
      listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
    }
  }, [listRef, questions]);

  return questions;
};

export default useOutlineQuestions;
