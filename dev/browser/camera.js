import decodeQrCode from 'jsqr';

const BARCODE_SELECTOR = '[data-testid="checkin-barcode"] svg';
const REPLY_TIMEOUT_MS = 1500;

const channel = new BroadcastChannel('barcode');

/** Returns the text of the QR code in the image at `imageUrl`, or null when it has none. */
export const decodeImage = async imageUrl => {
  const image = Object.assign(new Image(), { src: imageUrl });
  await image.decode();
  const { width, height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const { data: pixels } = context.getImageData(0, 0, width, height);
  return (
    decodeQrCode(pixels, width, height, { inversionAttempts: 'dontInvert' })
      ?.data ?? null
  );
};

/** Answers other tabs' requests with an image of the barcode that this tab shows. */
export const serveBarcodeImage = () =>
  channel.addEventListener('message', ({ data }) => {
    const svg =
      data.type === 'request' && document.querySelector(BARCODE_SELECTOR);
    if (svg) {
      const markup = encodeURIComponent(
        new XMLSerializer().serializeToString(svg),
      );
      channel.postMessage({
        type: 'reply',
        imageUrl: `data:image/svg+xml,${markup}`,
      });
    }
  });

/** Resolves to the image URL of the barcode that another tab shows, or to null. */
export const requestBarcodeImage = () =>
  new Promise(resolve => {
    const signal = AbortSignal.timeout(REPLY_TIMEOUT_MS);
    signal.addEventListener('abort', () => resolve(null));
    channel.addEventListener(
      'message',
      ({ data }) => data.type === 'reply' && resolve(data.imageUrl),
      { signal },
    );
    channel.postMessage({ type: 'request' });
  });
