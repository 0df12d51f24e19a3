import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ToastHost } from '../../../src/components/ui';
import { enqueueToast } from '../../../src/store/toastStore';
import FakePlatformProvider from '../../support/FakePlatformProvider';
import { advanceTime } from '../../support/timers';

const MESSAGE = "You're offline";

const openToast = fields =>
  act(() => enqueueToast({ message: MESSAGE, ...fields }));

beforeEach(async () => {
  jest.useFakeTimers();
  await render(<ToastHost />, { wrapper: FakePlatformProvider });
});

afterEach(() => jest.useRealTimers());

it('closes a toast without an action by itself', async () => {
  await openToast();
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();

  await advanceTime(5000);

  expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
});

it('keeps a toast with an action open', async () => {
  await openToast({ action: { label: 'Retry', onPress: jest.fn() } });

  await advanceTime(60000);

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

it.each([
  ['Retry', 1],
  ['Dismiss', 0],
])('closes on %s, with %i calls of the action', async (name, callCount) => {
  const onPress = jest.fn();
  await openToast({ action: { label: 'Retry', onPress } });

  await fireEvent.press(screen.getByRole('button', { name }));

  expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
  expect(onPress).toHaveBeenCalledTimes(callCount);
});

it('announces a repeated message again', async () => {
  await openToast();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await openToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    MESSAGE,
  );
});
