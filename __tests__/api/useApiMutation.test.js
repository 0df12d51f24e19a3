import { act } from '@testing-library/react-native';
import { ApiError } from '../../src/api/errors';
import useApiMutation from '../../src/api/useApiMutation';
import { setSession } from '../../src/store/sessionStore';
import { enqueueToast, getCurrentToast } from '../../src/store/toastStore';
import { mockApi } from '../support/mockApi';
import { renderApiHook } from '../support/renderApiHook';
import { advanceTime } from '../support/timers';
import { STAFF_USER } from '../support/users';

const LATENCY_MS = 100;
const SUCCESS = { id: 'appointment-1' };
const TIMEOUT = new ApiError('timeout');
const REJECTION = new ApiError('rejected', {
  status: 409,
  message: 'That time was just taken.',
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each request gets the next of `outcomes`, a body or an ApiError, after LATENCY_MS. */
const renderMutation = async (outcomes, options) => {
  const pendingOutcomes = [...outcomes];
  const sendRequest = mockApi({
    'POST /appointments': () =>
      new Promise((resolve, reject) => {
        const outcome = pendingOutcomes.shift();
        setTimeout(
          outcome instanceof Error ? reject : resolve,
          LATENCY_MS,
          outcome,
        );
      }),
  });
  const { result, unmount } = await renderApiHook(() =>
    useApiMutation({
      buildRequest: data => ({ url: '/appointments', data }),
      ...options,
    }),
  );
  const startWrite = (reason = 'Check-up') =>
    act(() => result.current.mutate({ reason }));

  return {
    unmount,
    startWrite,
    withdrawRetry: result.current.withdrawRetry,
    completeWrite: async reason => {
      await startWrite(reason);
      await advanceTime(LATENCY_MS + 1);
    },
    listKeys: () =>
      sendRequest.mock.calls.map(([{ headers }]) => headers['Idempotency-Key']),
  };
};

describe('Idempotency-Key', () => {
  it.each(['timeout', 'server'])(
    'is reused by Retry after a %s failure',
    async kind => {
      const { completeWrite, listKeys } = await renderMutation([
        new ApiError(kind),
        SUCCESS,
      ]);
      await completeWrite();

      await act(() => getCurrentToast().action.onPress());

      const [firstKey] = listKeys();
      expect(listKeys()).toEqual([
        expect.stringMatching(/^[0-9a-f]{32}$/),
        firstKey,
      ]);
    },
  );

  it.each([
    ['reused after a timeout', TIMEOUT, 1],
    ['reused after a dropped connection', new ApiError('offline'), 1],
    ['new after a success', SUCCESS, 2],
    ['new after a rejection', REJECTION, 2],
  ])(
    'of the same write is %s',
    async (_description, firstOutcome, expectedKeyCount) => {
      const { completeWrite, listKeys } = await renderMutation([
        firstOutcome,
        SUCCESS,
      ]);

      await completeWrite();
      await completeWrite();

      expect(listKeys()).toHaveLength(2);
      expect(new Set(listKeys()).size).toBe(expectedKeyCount);
    },
  );

  it('is new for an edited body', async () => {
    const { completeWrite, listKeys } = await renderMutation([
      TIMEOUT,
      SUCCESS,
    ]);

    await completeWrite('Check-up');
    await completeWrite('Knee pain');

    expect(new Set(listKeys()).size).toBe(2);
  });

  it('is shared by the two requests of a double tap', async () => {
    const { startWrite, completeWrite, listKeys } = await renderMutation([
      SUCCESS,
      SUCCESS,
    ]);

    await startWrite();
    await completeWrite();

    const [firstKey] = listKeys();
    expect(listKeys()).toEqual([firstKey, firstKey]);
  });

  it('is reused after another write has succeeded in between', async () => {
    const { completeWrite, listKeys } = await renderMutation([
      TIMEOUT,
      SUCCESS,
      SUCCESS,
    ]);

    await completeWrite('Check-up');
    await completeWrite('Knee pain');
    await completeWrite('Check-up');

    const [firstKey, otherKey] = listKeys();
    expect(listKeys()).toEqual([firstKey, otherKey, firstKey]);
  });
});

describe('toast', () => {
  it('offers no Retry when offline', async () => {
    const { completeWrite } = await renderMutation([new ApiError('offline')]);

    await completeWrite();

    expect(getCurrentToast().message).toBe("You're offline");
    expect(getCurrentToast().action).toBeUndefined();
  });

  it('offers no Retry when the input was edited during the request', async () => {
    const { startWrite, withdrawRetry } = await renderMutation([TIMEOUT]);
    await startWrite();

    withdrawRetry();
    await advanceTime(LATENCY_MS + 1);

    expect(getCurrentToast().message).toBe(TIMEOUT.message);
    expect(getCurrentToast().action).toBeUndefined();
  });

  it('is not shown for a rejection, which the screen shows inline', async () => {
    const { completeWrite } = await renderMutation([REJECTION]);

    await completeWrite();

    expect(getCurrentToast()).toBeNull();
  });

  it('shows a rejection that arrives after the screen has closed', async () => {
    const { startWrite, unmount } = await renderMutation([REJECTION]);
    await startWrite();

    await unmount();
    await advanceTime(LATENCY_MS);

    expect(getCurrentToast().message).toBe(REJECTION.message);
  });

  it('closes with the screen whose write it would retry', async () => {
    const { completeWrite, unmount } = await renderMutation([TIMEOUT]);
    await completeWrite();

    await unmount();

    expect(getCurrentToast()).toBeNull();
  });

  it('of another component outlives the screen', async () => {
    const { completeWrite, unmount } = await renderMutation([TIMEOUT]);
    await completeWrite();
    enqueueToast({ message: 'Profile saved' });

    await unmount();

    expect(getCurrentToast().message).toBe('Profile saved');
  });
});

describe('after a change of session', () => {
  it('ignores a success', async () => {
    const onSuccess = jest.fn();
    const { startWrite } = await renderMutation([SUCCESS], { onSuccess });
    await startWrite();

    setSession({ token: 'next-token', user: STAFF_USER });
    await advanceTime(LATENCY_MS + 1);

    expect(onSuccess).not.toHaveBeenCalled();
  });

  it('offers no Retry', async () => {
    const { startWrite } = await renderMutation([TIMEOUT]);
    await startWrite();

    setSession({ token: 'next-token', user: STAFF_USER });
    await advanceTime(LATENCY_MS + 1);

    expect(getCurrentToast()).toBeNull();
  });
});
