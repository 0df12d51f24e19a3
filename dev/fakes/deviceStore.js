import { createStore } from 'zustand';
import {
  createJSONStorage,
  persist,
  subscribeWithSelector,
} from 'zustand/middleware';

/** The state that a restart of the app leaves unchanged. */
const PERSISTENT_STATE = {
  isOnline: true,
  fontScale: 1,
  secureItems: {},
  cacheItems: {},
  pushPermission: 'undetermined',
  cameraPermission: 'undetermined',
  hasCamera: true,
  // What the user chooses in a system permission prompt.
  permissionAnswer: 'granted',
  // 'success', 'failure' or 'unavailable'.
  biometricResult: 'success',
  pushToken: null,
  notifications: [],
  // The notification tap that launches the app.
  launchEvent: null,
  badgeCount: 0,
};

const VOLATILE_STATE = {
  appState: 'active',
  isSplashVisible: true,
  isBrightnessMaximized: false,
  isKeptAwake: false,
  isCameraActive: false,
  haptics: [],
  openedLinks: [],
  sharedItems: [],
};

const selectPersistentState = state =>
  Object.fromEntries(
    Object.keys(PERSISTENT_STATE).map(key => [key, state[key]]),
  );

/** The state of one simulated phone. With a Web Storage `storage`, it survives a page reload. */
export const createDeviceStore = ({ initialState, storage }) => {
  const createState = () => ({
    ...PERSISTENT_STATE,
    ...VOLATILE_STATE,
    ...initialState,
  });
  const initializer = storage
    ? persist(createState, {
        name: 'device',
        storage: createJSONStorage(() => storage),
        partialize: selectPersistentState,
      })
    : createState;
  return createStore(subscribeWithSelector(initializer));
};

export const appendToList = (store, listName, item) => {
  store.setState(state => ({ [listName]: [...state[listName], item] }));
};
