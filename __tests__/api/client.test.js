import { startStubApi } from '../../dev/stubApi';
import { sendRequest, setApiUrl } from '../../src/api/client';
import { useConnectionStore } from '../../src/store/connectionStore';
import { getSession, setSession } from '../../src/store/sessionStore';
import { PATIENT_USER } from '../support/users';

const PROXY_PAGE = '<html>Back soon</html>';

let stubApi;

beforeEach(async () => {
  stubApi = await startStubApi();
  setApiUrl(stubApi.url);
  setSession({ token: 'first-token', user: PATIENT_USER });
});

afterEach(() => stubApi.stop());

const readProfile = config => sendRequest({ url: '/profile', ...config });

const isServerReachable = () => useConnectionStore.getState().isServerReachable;

it("sends the session's token as a bearer header", async () => {
  await readProfile();

  const [{ headers }] = stubApi.listRequests('GET /profile');
  expect(headers.authorization).toBe('Bearer first-token');
});

it.each([
  ['rejected', { status: 403 }],
  ['server', { status: 500 }],
  ['server', { status: 503 }],
  ['server', { status: 200, rawBody: PROXY_PAGE }],
  ['server', { status: 404, rawBody: PROXY_PAGE }],
  ['offline', { status: 502, rawBody: PROXY_PAGE }],
  ['offline', { status: 503, rawBody: PROXY_PAGE }],
  ['timeout', { status: 504, rawBody: PROXY_PAGE }],
])('rejects with kind %s for %j', async (kind, fault) => {
  stubApi.setFault(fault);

  await expect(readProfile()).rejects.toMatchObject({ kind });
});

it('sends no write while the device is offline', async () => {
  useConnectionStore.setState({ isDeviceOnline: false });

  await expect(sendRequest({ method: 'PUT', url: '/profile' })).rejects.toThrow(
    "You're offline",
  );

  expect(stubApi.listRequests('PUT /profile')).toEqual([]);
});

it.each([true, false])(
  'sets isOutcomeUnknown of a failed write to isDeviceOnline=%s',
  async isDeviceOnline => {
    useConnectionStore.setState({ isDeviceOnline });
    await stubApi.stop();

    await expect(
      sendRequest({ method: 'PUT', url: '/profile' }),
    ).rejects.toMatchObject({ isOutcomeUnknown: isDeviceOnline });
  },
);

it('marks the server unreachable when the connection fails', async () => {
  await stubApi.stop();

  await expect(readProfile()).rejects.toMatchObject({ kind: 'offline' });

  expect(isServerReachable()).toBe(false);
});

it.each([true, false])(
  'leaves isServerReachable %s after a timeout',
  async initialValue => {
    useConnectionStore.setState({ isServerReachable: initialValue });
    stubApi.setFault({ delayMs: 60000 });

    await expect(readProfile({ timeout: 50 })).rejects.toMatchObject({
      kind: 'timeout',
    });

    expect(isServerReachable()).toBe(initialValue);
  },
);

it('ends the session on a 401', async () => {
  stubApi.setFault({ status: 401 });

  await expect(readProfile()).rejects.toMatchObject({ status: 401 });

  expect(getSession()).toBeNull();
});

it("keeps the session on a 401 for an earlier session's request", async () => {
  stubApi.setFault({ status: 401 });
  const request = readProfile();
  setSession({ token: 'second-token', user: PATIENT_USER });

  await expect(request).rejects.toMatchObject({ status: 401 });

  expect(getSession().token).toBe('second-token');
});
