// Vite's dependency scan cannot parse JSX in a .js file that uses a glob import.
const appStores = Object.values(
  import.meta.glob('../../src/store/*.js', { eager: true }),
)
  .flatMap(Object.values)
  .filter(exported => exported.getInitialState);

export const resetAppStores = () =>
  appStores.forEach(store => store.setState(store.getInitialState()));
