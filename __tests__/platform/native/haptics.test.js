import { trigger } from 'react-native-haptic-feedback';
import { haptics } from '../../../src/platform/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays %s as %s', (type, expectedFeedback) => {
  haptics.trigger(type);

  expect(trigger).toHaveBeenLastCalledWith(expectedFeedback);
});
