import { render, renderHook } from '@testing-library/react-native';
import {
  Camera,
  useObjectOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { codeScanner } from '../../../src/platform/native/scanner/codeScanner';
import { useQrCodeOutput as useAndroidQrCodeOutput } from '../../../src/platform/native/scanner/useQrCodeOutput.android';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  isScannedCode: object => 'value' in object,
  useObjectOutput: jest.fn(() => 'object output'),
  VisionCamera: {
    createDeviceFactory: jest.fn(),
    requestCameraPermission: jest.fn(),
  },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const BACK_CAMERA = { position: 'back' };
const FRONT_CAMERA = { position: 'front' };

const onCode = jest.fn();
const onError = jest.fn();

const renderScanner = ({
  cameraDevices = [BACK_CAMERA, FRONT_CAMERA],
  isActive = true,
} = {}) => {
  VisionCamera.createDeviceFactory.mockResolvedValue({
    cameraDevices,
    getDefaultCamera: position =>
      cameraDevices.find(camera => camera.position === position),
  });
  return render(
    <codeScanner.ScannerView
      facing="front"
      isActive={isActive}
      onCode={onCode}
      onError={onError}
    />,
  );
};

const getCameraProps = () => Camera.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

it.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps the permission status %s to %s', async (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(await codeScanner.getPermissionStatus()).toBe(expected);
});

it.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps the permission result %s to %s', async (isGranted, expected) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

  expect(await codeScanner.requestPermission()).toBe(expected);
});

it('scans with the preferred camera', async () => {
  await renderScanner();

  expect(getCameraProps()).toMatchObject({
    device: FRONT_CAMERA,
    outputs: ['object output'],
  });
});

it('uses another camera when the preferred one is absent', async () => {
  await renderScanner({ cameraDevices: [BACK_CAMERA] });

  expect(getCameraProps().device).toBe(BACK_CAMERA);
});

it('reports an error when the device has no camera', async () => {
  await renderScanner({ cameraDevices: [] });

  expect(onError).toHaveBeenCalledWith(new Error('The device has no camera.'));
});

it('stops the camera while inactive', async () => {
  await renderScanner({ isActive: false });

  expect(getCameraProps().isActive).toBe(false);
});

it('reports only readable codes on iOS', async () => {
  await renderScanner();
  const [{ onObjectsScanned }] = useObjectOutput.mock.lastCall;

  onObjectsScanned([{ faceID: 1 }, { value: undefined }, { value: 'token' }]);

  expect(onCode.mock.calls).toEqual([['token']]);
});

it('reports only readable codes on Android', async () => {
  await renderHook(() => useAndroidQrCodeOutput({ onCode, onError }));
  const [{ onBarcodeScanned }] = useBarcodeScannerOutput.mock.lastCall;

  onBarcodeScanned([{ rawValue: undefined }, { rawValue: 'token' }]);

  expect(onCode.mock.calls).toEqual([['token']]);
});
