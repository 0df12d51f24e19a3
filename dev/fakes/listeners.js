export const createListenerSet = () => {
  const listeners = new Set();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: value => listeners.forEach(listener => listener(value)),
    /** Calls the newest listener first, until one returns true. Returns whether one did. */
    emitUntilHandled: () =>
      [...listeners].reverse().some(listener => listener()),
  };
};
