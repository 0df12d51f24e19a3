import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// The camera session is reconfigured whenever this array's identity changes.
const BARCODE_FORMATS = ['qr-code'];

/** Returns a camera output that calls `onCode` with the text of each QR code in view. */
export const useQrCodeOutput = ({ onCode, onError }) =>
  useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      barcodes
        .filter(barcode => barcode.rawValue)
        .forEach(barcode => onCode(barcode.rawValue)),
    onError,
  });
