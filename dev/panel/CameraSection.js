import { useState } from 'react';
import { requestBarcodeImage } from '../browser/camera';
import { pickPhoto } from '../browser/files';

const CameraSection = ({ device }) => {
  const [status, setStatus] = useState('');

  const scanImage = async imageUrl => {
    if (!device.store.getState().isCameraActive) {
      setStatus('Start the kiosk or the staff scanner on this device first.');
    } else if (!imageUrl) {
      setStatus('Show a barcode in another tab, or choose an image.');
    } else {
      const hasCode = await device.showImageToCamera(imageUrl);
      setStatus(hasCode ? '' : 'That image has no QR code.');
    }
  };

  return (
    <section>
      <h2>Camera</h2>
      <div className="buttons">
        <button onClick={async () => scanImage(await requestBarcodeImage())}>
          Scan the other tab
        </button>
        <button onClick={async () => scanImage((await pickPhoto())?.uri)}>
          Scan a file
        </button>
      </div>
      {status && <p>{status}</p>}
    </section>
  );
};

export default CameraSection;
