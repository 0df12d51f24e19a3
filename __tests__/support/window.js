import { Dimensions } from 'react-native';

/** Runs the tests of the enclosing `describe` in the window of a tablet in landscape. */
export const setUpTabletWindow = () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() =>
    Dimensions.set({ window: { ...defaultWindow, width: 1024, height: 768 } }),
  );
  afterAll(() => Dimensions.set({ window: defaultWindow }));
};
