import { act } from '@testing-library/react-native';

/** Needs `jest.useFakeTimers()`. */
export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
