import { VisionCamera } from 'react-native-vision-camera';

const PERMISSION_STATUSES = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export const getCameraPermissionStatus = async () =>
  PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus];

export const requestCameraPermission = async () =>
  (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
