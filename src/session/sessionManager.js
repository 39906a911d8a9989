import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { Image } from 'expo-image';

import { revokeToken, verifyCode } from '../api/auth';
import { setAuthentication } from '../api/client';
import { createPersistOptions } from '../storage/queryPersistence';
import { eraseUserStores, openUserStore } from '../storage/userStore';

export const CREDENTIALS_KEY = 'credentials';
const PENDING_LOGOUT_TOKEN_KEY = 'pendingLogoutToken';

/** Owns the session, `{token, user, userStore}` or null, and the data that ends with it. */
export function createSessionManager({ secureStore, queryClient }) {
  const listeners = new Set();
  let session = null;
  let stopPersistingQueries = null;
  let logoutRequest = null;

  function setSession(nextSession) {
    session = nextSession;
    setAuthentication(session && { token: session.token, onRejected: clearSession });
    listeners.forEach((listener) => listener());
  }

  async function startSession(nextSession) {
    const persistOptions = createPersistOptions(queryClient, nextSession.userStore);
    await persistQueryClientRestore(persistOptions);
    stopPersistingQueries = persistQueryClientSubscribe(persistOptions);
    setSession(nextSession);
  }

  async function restoreSession() {
    const credentials = JSON.parse(await secureStore.getItem(CREDENTIALS_KEY));
    if (!credentials) {
      return;
    }
    const userStore = await openUserStore(credentials.userId);
    const user = userStore.getValue('currentUser');
    // The iOS keychain outlives an uninstall; without its user data the token is not resumed.
    if (user) {
      await startSession({ token: credentials.token, user, userStore });
    }
  }

  async function signIn({ phone, code }) {
    // A user has one token, so a logout sent after this sign-in would revoke the new session.
    await sendPendingLogout();
    const { token, user } = await verifyCode({ phone, code });

    queryClient.getQueryCache().clear();
    await eraseUserStores();
    const userStore = await openUserStore(user.id);
    await userStore.setValue('currentUser', user);
    await secureStore.setItem(CREDENTIALS_KEY, JSON.stringify({ token, userId: user.id }));
    await startSession({ token, user, userStore });
  }

  /** Ignores a response that arrives after its user's session has ended. */
  async function setCurrentUser(user) {
    if (session?.user.id === user.id) {
      setSession({ ...session, user });
      await session.userStore.setValue('currentUser', user);
    }
  }

  /** Ends the session on this device only, for a token that the server has already revoked. */
  async function clearSession() {
    if (!session) {
      return;
    }
    stopPersistingQueries();
    session.userStore.close();
    setSession(null);
    queryClient.clear();
    await secureStore.deleteItem(CREDENTIALS_KEY);
    await eraseUserStores();
    await Image.clearDiskCache();
  }

  async function signOut() {
    await secureStore.setItem(PENDING_LOGOUT_TOKEN_KEY, session.token);
    await clearSession();
    retryPendingLogout();
  }

  async function revokePendingToken() {
    const token = await secureStore.getItem(PENDING_LOGOUT_TOKEN_KEY);
    if (!token) {
      return;
    }
    try {
      await revokeToken(token);
    } catch (error) {
      if (error.code !== 'not_authenticated') {
        throw error;
      }
    }
    await secureStore.deleteItem(PENDING_LOGOUT_TOKEN_KEY);
  }

  function sendPendingLogout() {
    logoutRequest ??= revokePendingToken().finally(() => {
      logoutRequest = null;
    });
    return logoutRequest;
  }

  function retryPendingLogout() {
    // After a failure the token stays stored for the next reconnect or sign-in.
    sendPendingLogout().catch(() => {});
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getSession: () => session,
    subscribe,
    restoreSession,
    signIn,
    signOut,
    clearSession,
    setCurrentUser,
    retryPendingLogout,
  };
}
