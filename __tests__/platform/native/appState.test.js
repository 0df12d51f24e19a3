import { AppState } from 'react-native';
import { appState } from '../../../src/platform/native/appState';

it('listens to state changes', () => {
  const listener = jest.fn();

  appState.subscribe(listener);

  expect(AppState.addEventListener).toHaveBeenCalledWith('change', listener);
});

it('removes the listener on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValue({ remove });
  const unsubscribe = appState.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
