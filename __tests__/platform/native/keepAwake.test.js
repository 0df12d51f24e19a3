import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { keepAwake } from '../../../src/platform/native/keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('disables the screen timeout', () => {
  keepAwake.activate();

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

it('enables the screen timeout again', () => {
  keepAwake.deactivate();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
