import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import { photoPicker } from '../../../src/platform/native/photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

const uri = 'file:///cache/photo';

beforeEach(() => {
  jest.resetAllMocks();
  VisionCamera.requestCameraPermission.mockResolvedValue(true);
  launchCamera.mockResolvedValue({ assets: [{ uri, type: 'image/jpeg' }] });
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri, type: 'image/jpeg' }],
  });
});

it.each([
  ['image/jpg', { type: 'image/jpeg', name: 'photo.jpg' }],
  ['image/heic', { type: 'image/jpeg', name: 'photo.jpg' }],
  ['image/png', { type: 'image/png', name: 'photo.png' }],
])('describes an asset reported as %s as %j', async (type, expectedFile) => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri, type }] });

  expect(await photoPicker.pickPhoto('library')).toEqual({
    uri,
    file: { uri, ...expectedFile },
  });
});

it('requests a quality at which the library re-encodes HEIC', async () => {
  await photoPicker.pickPhoto('library');

  const [options] = launchImageLibrary.mock.lastCall;
  expect(options.quality).toBeLessThan(1);
});

it('keeps a captured photo out of the photo library', async () => {
  await photoPicker.pickPhoto('camera');

  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ saveToPhotos: false }),
  );
});

it('opens the library without the camera permission', async () => {
  await photoPicker.pickPhoto('library');

  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

it('resolves to null when the user cancels', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await photoPicker.pickPhoto('camera')).toBeNull();
});

it('rejects when the camera permission is denied', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  await expect(photoPicker.pickPhoto('camera')).rejects.toMatchObject({
    code: 'permission',
  });
});

it.each([
  ['permission', 'permission'],
  ['camera_unavailable', 'unavailable'],
  ['others', 'unavailable'],
])('maps the library error %s to %s', async (errorCode, code) => {
  launchCamera.mockResolvedValue({ errorCode });

  await expect(photoPicker.pickPhoto('camera')).rejects.toMatchObject({ code });
});
