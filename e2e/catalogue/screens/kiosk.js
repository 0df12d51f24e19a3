import { setDeviceState } from '../../support/app';
import {
  INVALID_CODE_TEXT,
  expectScanning,
  showCode,
} from '../../support/kiosk';
import { openSheet, tapButton, waitForText } from '../steps';
import { KIOSK, NEW_KIOSK, STAFF } from '../users';

const showUnknownCode = page => showCode(page, 'unknown');

export const kioskScreens = [
  {
    name: 'kiosk-start-sheet',
    route: 'Today',
    user: STAFF,
    steps: [openSheet('Kiosk')],
  },
  { name: 'kiosk-scanning', steps: [expectScanning] },
  {
    name: 'kiosk-arrived',
    user: NEW_KIOSK,
    steps: [
      expectScanning,
      (page, { code }) => showCode(page, code),
      waitForText('Arrived'),
    ],
  },
  {
    name: 'kiosk-invalid-code',
    steps: [expectScanning, showUnknownCode, waitForText(INVALID_CODE_TEXT)],
  },
  {
    name: 'kiosk-scan-failed',
    steps: [
      expectScanning,
      page => setDeviceState(page, { isOnline: false }),
      showUnknownCode,
      waitForText('Please scan your code again'),
    ],
  },
  {
    name: 'kiosk-camera-denied',
    deviceState: { cameraPermission: 'denied' },
    steps: [waitForText('Camera access is off')],
  },
  {
    name: 'kiosk-camera-missing',
    deviceState: { hasCamera: false },
    steps: [waitForText("The camera isn't available")],
  },
  {
    name: 'kiosk-unlock',
    route: 'KioskUnlock',
    steps: [tapButton('Leave kiosk mode')],
  },
].map(screen => ({ route: 'KioskScan', user: KIOSK, ...screen }));
