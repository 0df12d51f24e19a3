import { apiUrl } from '../../config/apiUrl';
import { appState } from './appState';
import { backButton } from './backButton';
import { biometrics } from './biometrics';
import { createBrightness } from './brightness';
import { cacheStorage } from './cacheStorage';
import DatePicker from './datePicker/DatePicker';
import { device } from './device';
import { documentPicker } from './documentPicker';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { network } from './network';
import { photoPicker } from './photoPicker';
import { createPushService } from './push/pushService';
import { codeScanner } from './scanner/codeScanner';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import SignaturePad from './SignaturePad';
import { splash } from './splash';

/** @returns {import('../contracts').Platform} */
export const createNativePlatform = () => ({
  apiUrl,
  appState,
  backButton,
  biometrics,
  brightness: createBrightness(),
  cacheStorage,
  codeScanner,
  DatePicker,
  device,
  documentPicker,
  haptics,
  hasNativeAnimationDriver: true,
  keepAwake,
  links,
  network,
  photoPicker,
  push: createPushService(),
  secureStorage,
  sharing,
  SignaturePad,
  splash,
});
