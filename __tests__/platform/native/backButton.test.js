import { BackHandler } from 'react-native';
import { backButton } from '../../../src/platform/native/backButton';

const remove = jest.fn();
jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });

it('listens to Back presses', () => {
  const handler = jest.fn();

  backButton.subscribe(handler);

  expect(BackHandler.addEventListener).toHaveBeenCalledWith(
    'hardwareBackPress',
    handler,
  );
});

it('removes the handler on unsubscribe', () => {
  const unsubscribe = backButton.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
