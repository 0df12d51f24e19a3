import { createFakeDevice } from '../fakes/device';
import { decodeImage, serveBarcodeImage } from './camera';
import { downloadFile, pickDocument, pickPhoto } from './files';
import { installNetworkSwitch } from './networkSwitch';
import { startPushPolling } from './pushPolling';

/** The simulated phone of this browser tab. Reloading the page restarts its app. */
export const createBrowserDevice = () => {
  const device = createFakeDevice({
    apiUrl: `${location.origin}/api`,
    storage: sessionStorage,
  });
  installNetworkSwitch(device.store);
  startPushPolling(device);
  serveBarcodeImage();

  /** Returns whether the image at `imageUrl` holds a QR code. */
  const showImageToCamera = async imageUrl => {
    const code = await decodeImage(imageUrl);
    if (code) {
      device.reportCode(code);
    }
    return Boolean(code);
  };

  return {
    ...device,
    showImageToCamera,
    platform: {
      ...device.platform,
      photoPicker: { pickPhoto },
      documentPicker: { pickDocument },
      sharing: { ...device.platform.sharing, shareFile: downloadFile },
    },
  };
};
