import { useStore } from 'zustand';
import LabelledSelect from './LabelledSelect';

const FONT_SCALES = [1, 1.3, 2];
const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'];

const SETTINGS = [
  {
    key: 'appState',
    label: 'App state',
    options: ['active', 'inactive', 'background'],
  },
  {
    key: 'pushPermission',
    label: 'Notifications',
    options: PERMISSION_STATUSES,
  },
  { key: 'cameraPermission', label: 'Camera', options: PERMISSION_STATUSES },
  {
    key: 'permissionAnswer',
    label: 'Answer to prompts',
    options: ['granted', 'denied'],
  },
  {
    key: 'biometricResult',
    label: 'Biometrics',
    options: ['success', 'failure', 'unavailable'],
  },
];

/** On a phone, a permission changes only while the app is in the background. */
const changeSetting = (store, key, value) => {
  if (key.endsWith('Permission')) {
    store.setState({ [key]: value, appState: 'background' });
    store.setState({ appState: 'active' });
  } else {
    store.setState({ [key]: value });
  }
};

const DeviceSection = ({ device: { store }, restartApp, children }) => {
  const state = useStore(store);
  const lastLink = state.openedLinks.at(-1);
  const lastSharedText = state.sharedItems.at(-1)?.text;

  return (
    <section>
      <h2>This device</h2>
      <label>
        Network
        <input
          type="checkbox"
          checked={state.isOnline}
          onChange={event => store.setState({ isOnline: event.target.checked })}
        />
      </label>
      {children}
      <LabelledSelect
        label="Text scale"
        options={FONT_SCALES}
        value={state.fontScale}
        onChange={value => store.setState({ fontScale: Number(value) })}
      />
      {SETTINGS.map(({ key, ...setting }) => (
        <LabelledSelect
          key={key}
          {...setting}
          value={state[key]}
          onChange={value => changeSetting(store, key, value)}
        />
      ))}
      <button onClick={restartApp}>Restart the app</button>
      {state.isBrightnessMaximized && <p>Brightness is at maximum.</p>}
      {state.isKeptAwake && <p>The screen is kept awake.</p>}
      {lastLink && <p>Opened {lastLink}</p>}
      {lastSharedText && <p>Shared: {lastSharedText}</p>}
    </section>
  );
};

export default DeviceSection;
