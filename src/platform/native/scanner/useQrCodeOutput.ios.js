import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';

// The camera session is reconfigured whenever this array's identity changes.
const OBJECT_TYPES = ['qr'];

/** Returns a camera output that calls `onCode` with the text of each QR code in view. */
export const useQrCodeOutput = ({ onCode }) =>
  useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      objects
        .filter(object => isScannedCode(object) && object.value)
        .forEach(code => onCode(code.value)),
  });
