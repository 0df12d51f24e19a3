import { useRef } from 'react';

/**
 * The edits of each save of `form` that the server may have committed without the app getting the
 * response. Their fields stay dirty, since even the original value may now differ from the saved one.
 */
const useUnresolvedEdits = form => {
  const unresolvedEditsRef = useRef([]);

  const addUnresolvedEdits = edits => {
    unresolvedEditsRef.current = [...unresolvedEditsRef.current, edits];
    const { defaultValues } = form.formState;
    // A field without a default value is dirty whatever it holds.
    form.resetDefaultValues(
      Object.fromEntries(
        Object.entries(defaultValues).filter(([name]) => !(name in edits)),
      ),
    );
  };

  return {
    addUnresolvedEdits,
    listUnresolvedEdits: () => unresolvedEditsRef.current,
    clearUnresolvedEdits: () => {
      unresolvedEditsRef.current = [];
    },
  };
};

export default useUnresolvedEdits;
