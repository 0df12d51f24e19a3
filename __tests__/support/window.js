import { Dimensions } from 'react-native';

/** Runs the tests of the enclosing `describe` with the window's `width`, `height` or `fontScale`. */
export const setUpWindow = dimensions => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() =>
    Dimensions.set({ window: { ...defaultWindow, ...dimensions } }),
  );
  afterAll(() => Dimensions.set({ window: defaultWindow }));
};

/** Runs the tests of the enclosing `describe` in the window of a tablet in landscape. */
export const setUpTabletWindow = () =>
  setUpWindow({ width: 1024, height: 768 });
