/** As on a phone, the prompt appears only while the status at `stateKey` is undetermined. */
export const createFakePermission = (store, stateKey) => ({
  getPermissionStatus: async () => store.getState()[stateKey],
  requestPermission: async () => {
    if (store.getState()[stateKey] === 'undetermined') {
      store.setState({ [stateKey]: store.getState().permissionAnswer });
    }
    return store.getState()[stateKey];
  },
});
