import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';
import {
  findOrderError,
  moveQuestion,
  replaceQuestion,
} from '../utils/questionnaireDraft/changes';

const omitKeys = (object, keys) =>
  Object.fromEntries(
    Object.entries(object).filter(([key]) => !keys.includes(key)),
  );

const createActions = (set, get) => {
  const setQuestions = questions =>
    set({ draft: { ...get().draft, questions }, isDirty: true });

  const setQuestionErrors = (questionId, errors) =>
    set({ questionErrors: { ...get().questionErrors, [questionId]: errors } });

  /** Also discards a question that was added and left without an edit. */
  const selectQuestion = (questionId, questions = get().draft.questions) =>
    set({
      selectedQuestionId: questionId,
      draft: {
        ...get().draft,
        questions: questions.filter(
          ({ id, isPristine }) => id === questionId || !isPristine,
        ),
      },
    });

  const applyChange = ({ questions, questionId }) => {
    setQuestions(questions);
    setQuestionErrors(questionId, {});
  };

  return {
    selectQuestion,

    setErrors: ({ formErrors, questionErrors }) =>
      set({ formErrors, questionErrors }),

    updateSettings: changes =>
      set({
        draft: { ...get().draft, ...changes },
        formErrors: omitKeys(get().formErrors, Object.keys(changes)),
        isDirty: true,
      }),

    /** Inserts `question` after `previousQuestion`, or at the end, and selects it. */
    insertQuestion: (question, previousQuestion) => {
      const { draft, formErrors, isDirty } = get();
      const index = previousQuestion
        ? draft.questions.indexOf(previousQuestion) + 1
        : draft.questions.length;
      selectQuestion(
        question.id,
        moveQuestion(draft.questions, question, index),
      );
      set({
        formErrors: omitKeys(formErrors, ['questions']),
        isDirty: isDirty || !question.isPristine,
      });
    },

    updateQuestion: (questionId, changes) => {
      const { draft, questionErrors } = get();
      setQuestions(
        draft.questions.map(question =>
          question.id === questionId
            ? { ...question, ...changes, isPristine: false }
            : question,
        ),
      );
      setQuestionErrors(
        questionId,
        omitKeys(questionErrors[questionId] ?? {}, Object.keys(changes)),
      );
    },

    /** Returns a message, and moves nothing, when the new order would break a condition. */
    tryMoveQuestion: (question, targetIndex) => {
      const questions = moveQuestion(
        get().draft.questions,
        question,
        targetIndex,
      );
      const orderError = findOrderError(questions);
      if (!orderError) {
        setQuestions(questions);
      }
      return orderError;
    },

    /**
     * Runs replaceQuestion. A deletion, or a change with side effects, waits for `confirmChange`.
     * `kind` is 'changeType', 'removeOption' or 'deleteQuestion'.
     */
    requestChange: (kind, question, replacement) => {
      const change = {
        ...replaceQuestion(get().draft.questions, question, replacement),
        kind,
        questionId: question.id,
        questionText: question.text,
      };
      if (replacement && change.sideEffects.length === 0) {
        applyChange(change);
      } else {
        set({ pendingChange: change, isConfirmingChange: true });
      }
    },

    confirmChange: () => {
      applyChange(get().pendingChange);
      set({ isConfirmingChange: false });
    },

    cancelChange: () => set({ isConfirmingChange: false }),
  };
};

/** Each open editor has its own store, so no draft outlives its screen or the session. */
export const createQuestionnaireEditorStore = draft =>
  createStore((set, get) => ({
    draft,
    isDirty: false,
    selectedQuestionId: null,
    formErrors: {},
    questionErrors: {},
    // It stays after the confirmation, so that the sheet keeps its text while it closes.
    pendingChange: null,
    isConfirmingChange: false,
    actions: createActions(set, get),
  }));

export const QuestionnaireEditorContext = createContext(null);

export const useEditorState = selector =>
  useStore(useContext(QuestionnaireEditorContext), selector);

export const useEditorActions = () => useEditorState(state => state.actions);

export const useDraftQuestions = () =>
  useEditorState(state => state.draft.questions);

export const useSelectedQuestion = () =>
  useEditorState(({ draft, selectedQuestionId }) =>
    draft.questions.find(({ id }) => id === selectedQuestionId),
  );

/** Returns the first error message of the question `questionId`, or undefined. */
export const getQuestionError = (state, questionId) =>
  Object.values(state.questionErrors[questionId] ?? {})[0];
