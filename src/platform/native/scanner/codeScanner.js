import {
  getCameraPermissionStatus,
  requestCameraPermission,
} from './cameraPermission';
import ScannerView from './ScannerView';

/** @type {import('../../contracts').CodeScanner} */
export const codeScanner = {
  getPermissionStatus: getCameraPermissionStatus,
  requestPermission: requestCameraPermission,
  ScannerView,
};
