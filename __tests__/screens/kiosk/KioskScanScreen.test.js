import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import KioskScanScreen from '../../../src/screens/kiosk/KioskScanScreen';
import { ARRIVAL, renderScanner } from '../../support/scanner';
import { advanceTime } from '../../support/timers';
import { KIOSK_USER } from '../../support/users';

jest.useFakeTimers();

const INVALID_CODE_ERROR = new ApiError('rejected', {
  status: 422,
  message: '',
});

const renderKiosk = options =>
  renderScanner(KioskScanScreen, { user: KIOSK_USER, ...options });

const listIdempotencyKeys = requests =>
  requests.map(request => request.headers['Idempotency-Key']);

describe('results', () => {
  it('shows the patient, time and provider of an arrival', async () => {
    const { showCode } = await renderKiosk();

    await showCode('code');

    for (const text of ['Arrived', 'Ada Q.', /^10:30 AM/, 'Dr. Maya Okafor']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    [{ isOtherDay: true }, 'This visit is on Monday, Jan 11.'],
    [
      { isOtherLocation: true },
      'This visit is at Haight Street Clinic, not here.',
    ],
    [
      { isOtherDay: true, isOtherLocation: true },
      'This visit is on Monday, Jan 11, at Haight Street Clinic.',
    ],
  ])('sends the patient to the desk for %j', async (mismatch, expectedText) => {
    const { showCode } = await renderKiosk({
      scanResponse: { ...ARRIVAL, ...mismatch },
    });

    await showCode('code');

    expect(screen.getByText('Please see the front desk')).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Code not valid — see front desk', INVALID_CODE_ERROR],
    ["You're offline", new ApiError('offline')],
    ['That took too long', new ApiError('timeout')],
    ["We couldn't check that code", new ApiError('server')],
  ])('shows "%s" for its failure', async (name, scanResponse) => {
    const { showCode } = await renderKiosk({ scanResponse });

    await showCode('code');

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it.each([
    ['success', ARRIVAL],
    ['error', INVALID_CODE_ERROR],
  ])('triggers the %s haptic', async (expectedType, scanResponse) => {
    const { device, showCode } = await renderKiosk({ scanResponse });

    await showCode('code');

    expect(device.store.getState().haptics).toEqual([expectedType]);
  });

  it('clears a result after five seconds', async () => {
    const { showCode } = await renderKiosk();
    await showCode('code');

    await advanceTime(4900);
    expect(screen.getByText('Ada Q.')).toBeOnTheScreen();
    await advanceTime(200);

    expect(screen.queryByText('Ada Q.')).toBeNull();
  });
});

describe('repeated frames', () => {
  it('sends one request for a code that stays in view after its result clears', async () => {
    const { showCode, listScanRequests } = await renderKiosk();

    for (let frameIndex = 0; frameIndex < 24; frameIndex += 1) {
      await showCode('code', 500);
    }

    expect(listScanRequests()).toHaveLength(1);
  });

  it('sends a code again when it returns to the view', async () => {
    const { showCode, listScanRequests } = await renderKiosk();
    await showCode('code');
    await advanceTime(10000);

    await showCode('code');

    expect(listScanRequests()).toHaveLength(2);
  });

  it('sends each of two codes in view once', async () => {
    const { showCode, listScanRequests } = await renderKiosk();

    for (const code of ['first', 'second', 'first', 'second']) {
      await showCode(code);
    }

    const tokens = listScanRequests().map(request => request.data.token);
    expect(tokens).toEqual(['first', 'second']);
  });

  it('retries a code that got no answer and is still in view', async () => {
    const { showCode, listScanRequests } = await renderKiosk({
      scanResponse: new ApiError('timeout'),
    });

    for (let frameIndex = 0; frameIndex < 14; frameIndex += 1) {
      await showCode('code', 500);
    }

    expect(listScanRequests()).toHaveLength(2);
  });

  it('keeps the idempotency key of an unanswered code while another is scanned', async () => {
    const { showCode, listScanRequests } = await renderKiosk({
      scanResponse: new ApiError('timeout'),
    });
    await showCode('first');
    await showCode('second');
    await advanceTime(10000);

    await showCode('first');

    const [firstKey, secondKey, retryKey] =
      listIdempotencyKeys(listScanRequests());
    expect(retryKey).toBe(firstKey);
    expect(secondKey).not.toBe(firstKey);
  });

  it.each([
    ['an arrival', ARRIVAL, 0],
    ['15 minutes without an answer', new ApiError('timeout'), 15 * 60 * 1000],
  ])(
    'uses a new idempotency key after %s',
    async (_description, scanResponse, elapsedMs) => {
      const { showCode, listScanRequests } = await renderKiosk({
        scanResponse,
      });
      await showCode('code');
      await advanceTime(10000);
      jest.setSystemTime(Date.now() + elapsedMs);

      await showCode('code');

      expect(new Set(listIdempotencyKeys(listScanRequests())).size).toBe(2);
    },
  );

  it('checks a patient in when its storage is full', async () => {
    const { device, showCode } = await renderKiosk();
    jest
      .spyOn(device.platform.cacheStorage, 'setItem')
      .mockRejectedValue(new Error('SQLITE_FULL'));

    await showCode('code');

    expect(screen.getByText('Arrived')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('links to settings when access is denied', async () => {
    const { device } = await renderKiosk({
      deviceState: { permissionAnswer: 'denied' },
    });

    await userEvent.press(
      screen.getByRole('button', { name: 'Open settings' }),
    );

    expect(device.store.getState().openedLinks).toEqual(['app-settings:']);
  });

  it('waits for a tap before it asks again after a refusal on Android', async () => {
    const { device } = await renderKiosk({
      deviceState: { permissionAnswer: 'denied' },
    });

    device.store.setState({ cameraPermission: 'undetermined' });
    focusManager.onFocus();
    await advanceTime(10);
    await advanceTime(10);

    expect(
      screen.getByRole('button', { name: 'Allow camera' }),
    ).toBeOnTheScreen();
  });

  it('says so when the device has no camera', async () => {
    await renderKiosk({ deviceState: { hasCamera: false } });

    expect(screen.getByText("The camera isn't available")).toBeOnTheScreen();
  });

  it('restarts by itself after a failure', async () => {
    const { device } = await renderKiosk({ deviceState: { hasCamera: false } });

    device.store.setState({ hasCamera: true });
    await advanceTime(30000);

    expect(screen.getByText('Ready to scan')).toBeOnTheScreen();
  });

  it('stops in the background', async () => {
    const { device } = await renderKiosk();
    expect(device.store.getState().isCameraActive).toBe(true);

    await act(() => device.store.setState({ appState: 'background' }));

    expect(device.store.getState().isCameraActive).toBe(false);
  });
});
