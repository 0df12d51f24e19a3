import { act } from '@testing-library/react-native';
import { renderScreen } from './renderScreen';
import { advanceTime } from './timers';

export const ARRIVAL = {
  appointmentId: null,
  patientName: 'Ada Q.',
  providerName: 'Dr. Maya Okafor',
  locationName: 'Haight Street Clinic',
  scheduledAt: '2027-01-11T15:30:00Z',
  isOtherDay: false,
  isOtherLocation: false,
};

/**
 * Renders a scanning screen whose scans get `scanResponse`. `showCode` reports one camera frame
 * and advances the fake timers by `frameDurationMs`.
 */
export const renderScanner = async (
  Screen,
  { scanResponse = ARRIVAL, ...options },
) => {
  const rendered = await renderScreen(Screen, {
    responses: { 'POST /checkin/scan': scanResponse },
    ...options,
  });
  // The first step reads the permission, and the second answers its prompt.
  await advanceTime(10);
  await advanceTime(10);

  const showCode = async (code, frameDurationMs = 10) => {
    await act(() => rendered.device.reportCode(code));
    await advanceTime(frameDurationMs);
  };
  const listScanRequests = () =>
    rendered.sendRequest.mock.calls
      .map(([request]) => request)
      .filter(request => request.url === '/checkin/scan');

  return { ...rendered, showCode, listScanRequests };
};
