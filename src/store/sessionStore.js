import { create } from 'zustand';

/**
 * @typedef {object} Session
 * @property {string} token
 * @property {import('../api/schema').UserResponse} user Its `role` selects the navigator.
 * @property {string} encryptionKey Hex key of the user's cache and drafts.
 * @property {boolean} isPushPromptPending The patient has yet to answer the notification screen.
 */

/**
 * `session` is a Session, or null while signed out. `expiredUser` is the user whose session the
 * server ended, and `isAccountDeleted` is set after a deletion, both until the next sign-in.
 */
export const useSessionStore = create(() => ({
  session: null,
  expiredUser: null,
  isAccountDeleted: false,
}));

export const getSession = () => useSessionStore.getState().session;

export const setSession = session =>
  useSessionStore.setState({
    session,
    expiredUser: null,
    isAccountDeleted: false,
  });

export const clearSession = () => setSession(null);

export const expireSession = () =>
  useSessionStore.setState(({ session }) => ({
    session: null,
    expiredUser: session.user,
  }));

export const markAccountDeleted = () =>
  useSessionStore.setState({ session: null, isAccountDeleted: true });

export const updateSessionUser = changes =>
  useSessionStore.setState(({ session }) => ({
    session: session && { ...session, user: { ...session.user, ...changes } },
  }));

export const completePushPrompt = () =>
  useSessionStore.setState(({ session }) => ({
    session: session && { ...session, isPushPromptPending: false },
  }));

export const useSessionUser = () =>
  useSessionStore(state => state.session?.user);
