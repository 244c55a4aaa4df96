import type CookieManager from '@preeternal/react-native-cookie-manager';
import type {CookieStore} from '../../types/device';

// The default on iOS is the Foundation store, which the web view does not use.
const WEB_VIEW_STORE = {iosCookieStore: 'webKit'} as const;
const COOKIE_MAX_AGE_SEC = 365 * 24 * 60 * 60;

const getHost = (url: string): string => {
  const host = /^https:\/\/([a-z0-9.-]+)(?:\/|$)/i.exec(url)?.[1];
  if (!host) {
    throw new Error(`Cookie URL must be an https URL: url=${url}`);
  }
  return host;
};

export const createCookieStore = (
  cookieManager: typeof CookieManager,
): CookieStore => ({
  getCookies: async url => {
    const cookies = await cookieManager.get(url, WEB_VIEW_STORE);
    return Object.values(cookies).map(({name, value}) => ({name, value}));
  },
  setCookies: async (url, cookies) => {
    const attributes = {
      domain: `.${getHost(url)}`,
      path: '/',
      secure: true,
      maxAge: COOKIE_MAX_AGE_SEC,
    };
    for (const {name, value} of cookies) {
      const cookie = {name, value, ...attributes};
      // Android resolves with false when the web view refuses a cookie.
      if (!(await cookieManager.set(url, cookie, WEB_VIEW_STORE))) {
        throw new Error(`Cookie was refused: url=${url}, name=${name}`);
      }
    }
  },
  // With the patch in patches/, this also clears the web view's local storage.
  clearAll: async () => {
    await cookieManager.clearAllStores();
  },
});
