import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { requestCameraPermission } from './scanner/cameraPermission';

const MAXIMUM_SIDE_PIXELS = 2048;

// With a quality below 1, the library re-encodes HEIC as JPEG on both systems. It writes the
// result to the app's private cache and nothing to the photo library.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: MAXIMUM_SIDE_PIXELS,
  maxHeight: MAXIMUM_SIDE_PIXELS,
  assetRepresentationMode: 'compatible',
  saveToPhotos: false,
};

const createPickerError = (code, message) =>
  Object.assign(new Error(message), { code });

const capturePhoto = async () => {
  // The library does not request the camera permission itself.
  const status = await requestCameraPermission();
  if (status !== 'granted') {
    throw createPickerError('permission', `Camera permission is ${status}.`);
  }
  return launchCamera({ ...PICKER_OPTIONS, presentationStyle: 'fullScreen' });
};

// A PNG stays a PNG. For other images `type` can name the format before re-encoding.
const buildFormFile = ({ uri, type }) =>
  type === 'image/png'
    ? { uri, type, name: 'photo.png' }
    : { uri, type: 'image/jpeg', name: 'photo.jpg' };

/** @type {import('../contracts').PhotoPicker} */
export const photoPicker = {
  pickPhoto: async source => {
    const { assets, didCancel, errorCode } =
      source === 'camera'
        ? await capturePhoto()
        : await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    if (errorCode) {
      throw createPickerError(
        errorCode === 'permission' ? 'permission' : 'unavailable',
        `Image picker failed with errorCode=${errorCode}.`,
      );
    }
    const [asset] = assets;
    return { uri: asset.uri, file: buildFormFile(asset) };
  },
};
