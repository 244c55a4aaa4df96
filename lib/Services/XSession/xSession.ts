import {Mutex} from 'async-mutex';
import {z} from 'zod';
import type {Cookie} from '../../../types/device';
import type {SignedInAccess} from '../../../types/postSource';
import {X_URL} from '../../Apis/xWebPages';
import {selectSignInPostIds} from '../../Database/signInPosts';
import {parseJson} from '../../Helpers/json';
import {dismissNotice, showNotice} from '../notices';
import {updateSettings} from '../settings';
import {memoizePerVault, type Vault} from '../Vault/vault';
import {readPostInWebView} from './readPostInWebView';

export {isXPageUrl, SIGN_IN_URL} from '../../Apis/xWebPages';

const STORAGE_KEY = 'x-session-cookies';
const EXPIRY_NOTICE_ID = 'x-session-expired';

/** The session consists of these. No other cookie is stored or sent. */
const SESSION_COOKIE_NAMES = ['auth_token', 'ct0'];

const storedCookiesSchema = z.array(
  z.object({name: z.string(), value: z.string()}),
);

/** Keeps a fetch from storing cookies again in the middle of a disconnect. */
const getSessionMutex = memoizePerVault(() => new Mutex());

/** Null unless `cookies` hold a whole session. */
const selectSessionCookies = (cookies: readonly Cookie[]): Cookie[] | null => {
  const sessionCookies = SESSION_COOKIE_NAMES.flatMap(
    name =>
      cookies.find(cookie => cookie.name === name && cookie.value !== '') ?? [],
  );
  return sessionCookies.length === SESSION_COOKIE_NAMES.length
    ? sessionCookies
    : null;
};

const storeWebViewCookies = async (vault: Vault): Promise<Cookie[] | null> => {
  const cookies = selectSessionCookies(
    await vault.cookieStore.getCookies(X_URL),
  );
  if (cookies) {
    await vault.secureStorage.setItem(STORAGE_KEY, JSON.stringify(cookies));
  }
  return cookies;
};

const restoreWebViewCookies = async (
  vault: Vault,
): Promise<Cookie[] | null> => {
  const json = (await vault.secureStorage.getItem(STORAGE_KEY)) ?? '';
  const cookies = selectSessionCookies(
    storedCookiesSchema.catch([]).parse(parseJson(json)),
  );
  if (cookies) {
    await vault.cookieStore.setCookies(X_URL, cookies);
  }
  return cookies;
};

const endSession = async (
  vault: Vault,
  isXSessionExpired: boolean,
): Promise<void> => {
  await vault.cookieStore.clearAll();
  await vault.secureStorage.removeItem(STORAGE_KEY);
  await updateSettings(vault, {xConnected: false, isXSessionExpired});
  if (isXSessionExpired) {
    showNotice(vault, {
      id: EXPIRY_NOTICE_ID,
      tone: 'warning',
      title: 'Your X sign-in expired',
      message: 'Sign in again to save posts that need an account.',
      action: {label: 'Sign in', route: 'ConnectX'},
    });
  } else {
    dismissNotice(vault, EXPIRY_NOTICE_ID);
  }
};

export const disconnectX = (vault: Vault): Promise<void> =>
  getSessionMutex(vault).runExclusive(() => endSession(vault, false));

export const expireXSession = (vault: Vault): Promise<void> =>
  getSessionMutex(vault).runExclusive(async () => {
    if (vault.settings.getState().xConnected) {
      await endSession(vault, true);
    }
  });

/** Removes what an unfinished sign-in left in the web view, unless the user is connected. */
export const discardSignIn = (vault: Vault): Promise<void> =>
  getSessionMutex(vault).runExclusive(async () => {
    if (!vault.settings.getState().xConnected) {
      await vault.cookieStore.clearAll();
    }
  });

/** Connects once the web view holds a session. The page's URL is no proof: `/home` can precede it. */
export const completeSignIn = (vault: Vault): Promise<void> =>
  getSessionMutex(vault).runExclusive(async () => {
    if (await storeWebViewCookies(vault)) {
      await updateSettings(vault, {xConnected: true, isXSessionExpired: false});
      dismissNotice(vault, EXPIRY_NOTICE_ID);
    }
  });

/**
 * Puts the session in both the web view and secure storage; null when not connected. The web view's
 * copy wins, because X replaces `ct0`.
 */
export const loadXSession = (vault: Vault): Promise<Cookie[] | null> =>
  getSessionMutex(vault).runExclusive(async () => {
    if (!vault.settings.getState().xConnected) {
      return null;
    }
    const cookies =
      (await storeWebViewCookies(vault)) ??
      (await restoreWebViewCookies(vault));
    if (!cookies) {
      await endSession(vault, true);
    }
    return cookies;
  });

/** Never rejects: without the session, as while the keychain is locked, the post is read logged out. */
export const getSignedInAccess = async (
  vault: Vault,
): Promise<SignedInAccess | null> => {
  const cookies = await loadXSession(vault).catch(vault.logError);
  if (!cookies) {
    return null;
  }
  return {
    cookieHeader: cookies.map(({name, value}) => `${name}=${value}`).join('; '),
    readPageInWebView: statusId => readPostInWebView(vault, statusId),
    reportExpiredSession: () => {
      expireXSession(vault).catch(vault.logError);
    },
  };
};

export const listSignInPostIds = (vault: Vault): Promise<string[]> =>
  selectSignInPostIds(vault.database);
