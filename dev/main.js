import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../src/App';
import { resetAppStores } from './browser/appStores';
import { createBrowserDevice } from './browser/device';
import PreviewShell from './panel/PreviewShell';

const MIN_SHELL_WIDTH = 800;

// The shell shows this page again, with `?device`, in a frame of the phone's size.
const isDevicePage =
  new URLSearchParams(location.search).has('device') ||
  window.innerWidth < MIN_SHELL_WIDTH;
const root = createRoot(document.getElementById('root'));

const mountApp = () => root.render(<App platform={window.device.platform} />);

/** Starts the app again on a reset phone with `deviceState`, several times faster than a reload. */
const remountApp = deviceState => {
  const { store } = window.device;
  flushSync(() => root.render(null));
  resetAppStores();
  store.setState({ ...store.getInitialState(), ...deviceState });
  mountApp();
};

if (isDevicePage) {
  // Hides the unselected tabs' screens, as on a phone.
  enableScreens();
  // The side panel and the end-to-end tests operate the phone through this global.
  window.device = { ...createBrowserDevice(), remountApp };
  mountApp();
} else {
  root.render(<PreviewShell />);
}
