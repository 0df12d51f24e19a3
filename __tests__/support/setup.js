import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import '../../src/i18n';
import { useConnectionStore } from '../../src/store/connectionStore';
import { useLockStore } from '../../src/store/lockStore';
import { useSessionStore } from '../../src/store/sessionStore';
import { useToastStore } from '../../src/store/toastStore';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./MockModal'));
jest.mock('../../src/hooks/useReducedMotion', () => () => true);

configure({ asyncUtilTimeout: 10000 });

// react-query's garbage collection timers last minutes, and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: timer => clearInterval(timer),
});

beforeEach(() => {
  for (const store of [
    useConnectionStore,
    useLockStore,
    useSessionStore,
    useToastStore,
  ]) {
    store.setState(store.getInitialState());
  }
});
