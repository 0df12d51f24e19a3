import { createFakeCodeScanner } from './codeScanner';
import { appendToList, createDeviceStore } from './deviceStore';
import FakeDatePicker from './FakeDatePicker';
import FakeSignaturePad from './FakeSignaturePad';
import { createListenerSet } from './listeners';
import { createFakePushService } from './pushService';
import { createFakeStorage } from './storage';

const DEVICE_DETAILS = {
  platform: 'ios',
  model: 'Preview',
  osVersion: '1',
  appVersion: '1.0.0',
};

/**
 * A simulated phone. `platform` goes to the app, `store` holds the phone's state, and the other
 * members act as the user or the system.
 */
export const createFakeDevice = ({
  apiUrl,
  initialState,
  storage,
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
}) => {
  const store = createDeviceStore({ initialState, storage });
  const {
    service: push,
    deliverPush,
    tapNotification,
  } = createFakePushService(store);
  const { service: codeScanner, reportCode } = createFakeCodeScanner(store);
  const backHandlers = createListenerSet();
  const createSetter = state => async () => {
    store.setState(state);
  };

  /** @type {import('../../src/platform/contracts').Platform} */
  const platform = {
    apiUrl,
    hasNativeAnimationDriver: false,
    push,
    codeScanner,
    secureStorage: createFakeStorage(store, 'secureItems'),
    cacheStorage: createFakeStorage(store, 'cacheItems'),
    network: {
      subscribe: listener =>
        store.subscribe(state => state.isOnline, listener, {
          fireImmediately: true,
        }),
    },
    appState: {
      subscribe: listener =>
        store.subscribe(
          state => state.appState,
          appState => listener(appState),
        ),
    },
    backButton: { subscribe: backHandlers.subscribe },
    SignaturePad: FakeSignaturePad,
    DatePicker: FakeDatePicker,
    photoPicker: { pickPhoto: async () => null },
    documentPicker: { pickDocument: async () => null },
    sharing: {
      shareFile: async file => appendToList(store, 'sharedItems', file),
      shareText: async text => appendToList(store, 'sharedItems', { text }),
    },
    biometrics: {
      checkAvailability: async () =>
        store.getState().biometricResult !== 'unavailable',
      authenticate: async () => store.getState().biometricResult === 'success',
    },
    haptics: { trigger: type => appendToList(store, 'haptics', type) },
    brightness: {
      maximize: createSetter({ isBrightnessMaximized: true }),
      restore: createSetter({ isBrightnessMaximized: false }),
    },
    keepAwake: {
      activate: createSetter({ isKeptAwake: true }),
      deactivate: createSetter({ isKeptAwake: false }),
    },
    links: {
      openSettings: async () =>
        appendToList(store, 'openedLinks', 'app-settings:'),
      openMaps: async ({ lat, lng }) =>
        appendToList(store, 'openedLinks', `geo:${lat},${lng}`),
      callPhone: async phone =>
        appendToList(store, 'openedLinks', `tel:${phone}`),
    },
    splash: { hide: createSetter({ isSplashVisible: false }) },
    device: { getDetails: () => DEVICE_DETAILS, getTimeZone: () => timeZone },
  };

  return {
    platform,
    store,
    deliverPush,
    tapNotification,
    reportCode,
    pressBackButton: backHandlers.emitUntilHandled,
  };
};
