import {createCookieStore} from '../../lib/Platform/cookieStore';
import {createSecureStorage} from '../../lib/Platform/secureStorage';
import {createNativeError, createStorage} from './fakes/device';

describe('secure storage', () => {
  /** react-native-encrypted-storage on iOS. */
  const createKeychain = (entries = {}) => {
    const {values, setItem} = createStorage(entries);
    return {
      setItem,
      getItem: async key => values.get(key),
      clear: jest.fn(async () => values.clear()),
      removeItem: async key => {
        if (!values.delete(key)) {
          throw createNativeError('-25300');
        }
      },
    };
  };

  test('drops the session of an uninstalled app', async () => {
    const keychain = createKeychain({session: 'old'});
    const storage = createSecureStorage(keychain, createStorage());

    expect(await storage.getItem('session')).toBeNull();
  });

  test('keeps an item across launches', async () => {
    const keychain = createKeychain();
    const settings = createStorage();
    await createSecureStorage(keychain, settings).setItem('session', 'new');

    const relaunched = createSecureStorage(keychain, settings);

    expect(await relaunched.getItem('session')).toBe('new');
  });

  test('works again after a failed first call', async () => {
    const keychain = createKeychain();
    keychain.clear.mockRejectedValueOnce(new Error('Locked'));
    const storage = createSecureStorage(keychain, createStorage());
    await storage.getItem('session').catch(() => {});

    await storage.setItem('session', 'new');

    expect(await storage.getItem('session')).toBe('new');
  });

  test('removes an absent item without an error', async () => {
    const storage = createSecureStorage(createKeychain(), createStorage());

    await expect(storage.removeItem('session')).resolves.toBeUndefined();
  });

  test('rejects when an item cannot be removed', async () => {
    const removeItem = () => Promise.reject(createNativeError('-25308'));
    const storage = createSecureStorage({removeItem}, createStorage());

    await expect(storage.removeItem('session')).rejects.toThrow('-25308');
  });
});

describe('the cookie store', () => {
  const COOKIE = {name: 'auth_token', value: 'invented'};

  test("reads the web view's store, which is not the default on iOS", async () => {
    const stores = {
      webKit: {auth_token: {...COOKIE, path: '/'}},
      foundation: {},
    };
    const get = async (_url, {iosCookieStore = 'foundation'} = {}) =>
      stores[iosCookieStore];

    const cookies = await createCookieStore({get}).getCookies('https://x.com');

    expect(cookies).toEqual([COOKIE]);
  });

  test('sets secure, persistent cookies for the host and its subdomains', async () => {
    const set = jest.fn(async () => true);

    await createCookieStore({set}).setCookies('https://x.com/', [COOKIE]);

    expect(set).toHaveBeenCalledWith(
      'https://x.com/',
      {...COOKIE, domain: '.x.com', path: '/', secure: true, maxAge: 31536000},
      {iosCookieStore: 'webKit'},
    );
  });

  test('rejects when Android refuses a cookie', async () => {
    const store = createCookieStore({set: async () => false});

    await expect(store.setCookies('https://x.com', [COOKIE])).rejects.toThrow(
      'Cookie was refused',
    );
  });

  test('sets no cookie for a URL with a user name', async () => {
    const store = createCookieStore({set: async () => true});

    await expect(
      store.setCookies('https://x.com@example.test/', [COOKIE]),
    ).rejects.toThrow('must be an https URL');
  });
});
