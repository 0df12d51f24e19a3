import Share from 'react-native-share';
import { readDataUri } from '../../utils/dataUri';

const readAsBase64 = async blob =>
  (await readDataUri(blob)).split(';base64,')[1];

/** @type {import('../contracts').Sharing} */
export const sharing = {
  shareFile: async ({ fileName, mimeType, content }) => {
    await Share.open({
      // With the singular `url` and `filename`, Android appends its own extension, which is
      // ".null" for a MIME type that it does not know.
      urls: [`data:${mimeType};base64,${await readAsBase64(content)}`],
      filenames: [fileName],
      type: mimeType,
      // Android's default is the external cache, which other apps can read before Android 11.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },

  shareText: async text => {
    await Share.open({ message: text, failOnCancel: false });
  },
};
