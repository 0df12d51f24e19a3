import { Platform } from 'react-native';
import {
  getModel,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import { getTimeZone } from 'react-native-localize';

export const device = {
  /** @returns {import('../contracts').DeviceDetails} */
  getDetails: () => ({
    platform: Platform.OS,
    model: getModel(),
    osVersion: getSystemVersion(),
    appVersion: getVersion(),
  }),
  getTimeZone,
};
