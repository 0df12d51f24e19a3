import { errorCodes, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';

// Android 9 and earlier report a .json file as application/octet-stream.
const JSON_TYPES = Platform.select({
  android: [types.json, 'application/octet-stream'],
  ios: [types.json],
});

export const documentPicker = {
  pickDocument: async () => {
    try {
      const [{ name, uri }] = await pick({ type: JSON_TYPES });
      const response = await fetch(uri);
      return { name, content: await response.blob() };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
