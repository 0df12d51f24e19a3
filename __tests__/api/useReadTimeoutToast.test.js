import { useQuery } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { ApiError } from '../../src/api/errors';
import { enqueueRetryToast } from '../../src/api/retryToast';
import useReadTimeoutToast from '../../src/api/useReadTimeoutToast';
import { getCurrentToast } from '../../src/store/toastStore';
import { renderApiHook } from '../support/renderApiHook';
import { advanceTime } from '../support/timers';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Only the first fetch fails. Returns the query. */
const renderFailedRead = async (kind, queryOptions) => {
  const queryFn = jest
    .fn()
    .mockRejectedValueOnce(new ApiError(kind))
    .mockResolvedValue({});
  const { result } = await renderApiHook(() => {
    useReadTimeoutToast();
    return useQuery({ queryKey: ['profile'], queryFn, ...queryOptions });
  });
  await advanceTime(1);
  return result.current;
};

it('offers Retry for a read that times out', async () => {
  await renderFailedRead('timeout');

  expect(getCurrentToast()).toMatchObject({
    message: 'That took too long to answer.',
    action: { label: 'Retry' },
  });
});

it.each([
  ['an offline read', 'offline', {}],
  ['a silent query', 'timeout', { meta: { isSilent: true } }],
])('shows nothing for %s', async (_description, kind, queryOptions) => {
  await renderFailedRead(kind, queryOptions);

  expect(getCurrentToast()).toBeNull();
});

it("leaves a write's Retry in place", async () => {
  const toastId = enqueueRetryToast({ message: 'Failed', onRetry: jest.fn() });

  await renderFailedRead('timeout');

  expect(getCurrentToast().id).toBe(toastId);
});

it('closes when the read succeeds by other means', async () => {
  const query = await renderFailedRead('timeout');

  await act(() => query.refetch());

  expect(getCurrentToast()).toBeNull();
});
