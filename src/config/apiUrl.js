import { API_URL } from '@env';
import { Platform } from 'react-native';

// The development machine, as the Android emulator and the iOS simulator address it.
const DEVELOPMENT_API_URL = Platform.select({
  android: 'http://10.0.2.2:8000',
  ios: 'http://localhost:8000',
});

/** babel.config.js fails a release bundle unless the `API_URL` setting is an https URL. */
export const apiUrl = (API_URL || DEVELOPMENT_API_URL).replace(/\/+$/, '');
