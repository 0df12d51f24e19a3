import { createFakeDevice } from '../fakes/device';
import { decodeImage, serveBarcodeImage } from './camera';
import { downloadFile, pickDocument, pickPhoto } from './files';
import { installFontScale } from './fontScale';
import { installNetworkSwitch } from './networkSwitch';
import { startPushPolling } from './pushPolling';

/**
 * The simulated phone of this browser tab. Reloading the page restarts its app. The query parameter
 * `apiPort` selects a local API in place of the proxied one.
 */
export const createBrowserDevice = () => {
  const apiPort = Number(new URLSearchParams(location.search).get('apiPort'));
  const device = createFakeDevice({
    apiUrl: apiPort ? `http://127.0.0.1:${apiPort}` : `${location.origin}/api`,
    storage: sessionStorage,
  });
  installFontScale(device.store);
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
