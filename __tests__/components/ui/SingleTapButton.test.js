import { act, fireEvent, render, screen } from '@testing-library/react-native';
import SingleTapButton from '../../../src/components/ui/SingleTapButton';

jest.useFakeTimers();

it.each([
  [250, 0],
  [400, 1],
])('after %d ms, a tap counts %d times', async (elapsedMs, expectedCount) => {
  const onPress = jest.fn();
  await render(<SingleTapButton label="Accept" onPress={onPress} />);
  await act(() => jest.advanceTimersByTime(elapsedMs));

  await fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
