import type {Cookie, CookieStore} from '../../../types/device';

const MAX_AGE_SEC = 365 * 24 * 60 * 60;

const readCookies = (): Cookie[] =>
  document.cookie
    .split('; ')
    .filter(Boolean)
    .map(pair => {
      const [name, ...valueParts] = pair.split('=');
      return {name, value: valueParts.join('=')};
    });

const writeCookie = ({name, value}: Cookie, maxAgeSec: number): void => {
  document.cookie = `${name}=${value}; Path=/; Max-Age=${maxAgeSec}`;
};

/** The stand-in's pages share the preview's origin, so the page's cookies are the web view's. */
export const documentCookieStore: CookieStore = {
  getCookies: async () => readCookies(),
  setCookies: async (_url, cookies) =>
    cookies.forEach(cookie => writeCookie(cookie, MAX_AGE_SEC)),
  clearAll: async () => readCookies().forEach(cookie => writeCookie(cookie, 0)),
};
