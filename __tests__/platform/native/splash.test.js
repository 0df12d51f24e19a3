import BootSplash from 'react-native-bootsplash';
import { splash } from '../../../src/platform/native/splash';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

it('fades the splash screen out', async () => {
  await splash.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
