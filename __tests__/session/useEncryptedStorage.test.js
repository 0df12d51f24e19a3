import { act } from '@testing-library/react-native';
import { generateEncryptionKey } from '../../src/session/encryptedStorage';
import useEncryptedStorage from '../../src/session/useEncryptedStorage';
import {
  clearSession,
  expireSession,
  setSession,
} from '../../src/store/sessionStore';
import { renderApiHook } from '../support/renderApiHook';
import { PATIENT_USER } from '../support/users';

it.each([
  ['drops a pending write at sign-out', clearSession, []],
  ['completes a pending write after a 401', expireSession, ['draft']],
])('%s', async (_description, leaveSession, expectedKeys) => {
  setSession({
    token: 'token',
    user: PATIENT_USER,
    encryptionKey: generateEncryptionKey(),
  });
  const { result, device } = await renderApiHook(useEncryptedStorage);

  await act(() => {
    const write = result.current.setItem('draft', 'Metformin');
    leaveSession();
    return write;
  });

  expect(Object.keys(device.store.getState().cacheItems)).toEqual(expectedKeys);
});
