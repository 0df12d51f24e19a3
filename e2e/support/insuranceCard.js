import { PNG } from 'pngjs';
import { pressButton } from './app';

/** A file for a file chooser: a card-shaped PNG whose bytes all equal `grayLevel`. */
export const buildCardPhoto = (grayLevel = 200) => {
  const image = new PNG({ width: 640, height: 400 });
  image.data.fill(grayLevel);
  return {
    name: 'card.png',
    mimeType: 'image/png',
    buffer: PNG.sync.write(image),
  };
};

/** Presses `buttonName` in the open card sheet, and picks `file`. */
export const pickPhoto = async (page, buttonName, file) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
};
