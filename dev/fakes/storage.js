export const createFakeStorage = (store, stateKey) => {
  const getItems = () => store.getState()[stateKey];
  const setItems = items => {
    store.setState({ [stateKey]: items });
  };

  return {
    getItem: async key => getItems()[key] ?? null,
    setItem: async (key, value) => setItems({ ...getItems(), [key]: value }),
    removeItem: async key => {
      const { [key]: removedValue, ...otherItems } = getItems();
      setItems(otherItems);
    },
    clear: async () => setItems({}),
  };
};
