import { QueryObserver } from '@tanstack/react-query';
import { createQueryClient } from '../../src/api/queryClient';
import { scheduleInvalidation } from '../../src/api/queryInvalidation';

jest.useFakeTimers();

const ROOT_KEY = ['messages'];
const LATENCY_MS = 1000;

/** Starts a query whose fetch reads `server.version` at once, and resolves after LATENCY_MS. */
const observeSlowQuery = () => {
  const queryClient = createQueryClient();
  const server = { version: 1 };
  const queryFn = jest.fn(
    () =>
      new Promise(resolve => setTimeout(resolve, LATENCY_MS, server.version)),
  );
  const observer = new QueryObserver(queryClient, {
    queryKey: [...ROOT_KEY, 'inbox'],
    queryFn,
  });
  observer.subscribe(() => {});
  const publishChange = () => {
    server.version += 1;
    scheduleInvalidation(queryClient, [ROOT_KEY]);
  };
  const getVersion = () => observer.getCurrentResult().data;
  return { queryFn, publishChange, getVersion };
};

it('refetches after a change that arrives during the first fetch', async () => {
  const { publishChange, getVersion } = observeSlowQuery();

  publishChange();
  await jest.advanceTimersByTimeAsync(3 * LATENCY_MS);

  expect(getVersion()).toBe(2);
});

it('refetches once for a burst of changes', async () => {
  const { publishChange, queryFn } = observeSlowQuery();
  await jest.advanceTimersByTimeAsync(LATENCY_MS);
  queryFn.mockClear();

  for (let index = 0; index < 20; index += 1) {
    publishChange();
    await jest.advanceTimersByTimeAsync(5);
  }
  await jest.advanceTimersByTimeAsync(3 * LATENCY_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('keeps showing new data while changes arrive faster than responses', async () => {
  const { publishChange, getVersion } = observeSlowQuery();

  for (let index = 0; index < 10; index += 1) {
    publishChange();
    await jest.advanceTimersByTimeAsync(LATENCY_MS / 2);
  }

  expect(getVersion()).toBeGreaterThan(5);
});
