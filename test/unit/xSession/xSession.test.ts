import {SAMPLE_POSTS} from '../../../dev/samples/samplePosts';
import {SAMPLE_AUTH_TOKEN} from '../../../dev/samples/sampleSession';
import {createStandInPostSource} from '../../../dev/standInServer/standInPostSource';
import {getHiddenWebViewStore} from '../../../lib/Services/hiddenWebViews';
import {retryPosts} from '../../../lib/Services/Posts/archivePosts';
import {getPost} from '../../../lib/Services/Posts/readPosts';
import {savePost} from '../../../lib/Services/Posts/savePost';
import {
  completeSignIn,
  disconnectX,
  getSignedInAccess,
  isXPageUrl,
} from '../../../lib/Services/XSession/xSession';
import {
  createTestDependencies,
  launchTestVault,
  saveTestPosts,
  waitUntil,
} from '../../support/testVault';

const {needsSignIn, valleyVideo} = SAMPLE_POSTS;
const X_URL = 'https://x.com/';

const createVault = async () => {
  const dependencies = await createTestDependencies();
  const postSource = createStandInPostSource(
    dependencies.server.origin,
    dependencies.clock,
  );
  return launchTestVault({...dependencies, postSource});
};

const signIn = async (vault, authToken = SAMPLE_AUTH_TOKEN) => {
  await vault.cookieStore.setCookies(X_URL, [
    {name: 'auth_token', value: authToken},
    {name: 'ct0', value: 'csrf'},
    {name: 'guest_id', value: 'tracking'},
  ]);
  await completeSignIn(vault);
  return vault;
};

const listHostsWithCookies = vault => [
  ...new Set(
    vault.server.requests
      .filter(request => request.cookie)
      .map(request => request.host),
  ),
];

test('sign-in is not complete before both session cookies exist', async () => {
  const vault = await createVault();
  await vault.cookieStore.setCookies(X_URL, [{name: 'ct0', value: 'csrf'}]);

  await completeSignIn(vault);

  expect(vault.settings.getState().xConnected).toBe(false);
});

test('after connecting, Retry archives a post that needs sign-in', async () => {
  const vault = await createVault();
  await saveTestPosts(vault, [needsSignIn.statusId]);
  await signIn(vault);

  await retryPosts(vault, [needsSignIn.statusId]);
  await vault.waitUntilIdle();

  expect(await getPost(vault, needsSignIn.statusId)).toMatchObject({
    state: 'archived',
  });
});

test('cookies reach x.com only', async () => {
  const vault = await signIn(await createVault());

  await saveTestPosts(vault, [needsSignIn.statusId, valleyVideo.statusId]);

  expect(listHostsWithCookies(vault)).toEqual(['x.com']);
});

test('a public post is read without cookies while connected', async () => {
  const vault = await signIn(await createVault());

  await saveTestPosts(vault, [valleyVideo.statusId]);

  expect(listHostsWithCookies(vault)).toEqual([]);
});

test('the session survives a relaunch in which the web view lost its cookies', async () => {
  const vault = await signIn(await createVault());
  await vault.cookieStore.clearAll();

  const access = await getSignedInAccess(await vault.relaunch());

  expect(access.cookieHeader).toBe('auth_token=sample-auth-token; ct0=csrf');
  expect(await vault.cookieStore.getCookies(X_URL)).toHaveLength(2);
});

test('a cookie that X replaced in the web view is used from then on', async () => {
  const vault = await signIn(await createVault());

  await vault.cookieStore.setCookies(X_URL, [{name: 'ct0', value: 'rotated'}]);

  expect((await getSignedInAccess(vault)).cookieHeader).toContain(
    'ct0=rotated',
  );
});

test('disconnecting clears every cookie store', async () => {
  const vault = await signIn(await createVault());

  await disconnectX(vault);

  expect(await vault.cookieStore.getCookies(X_URL)).toEqual([]);
  expect([...vault.secureStorage.items]).toEqual([]);
  expect(vault.settings.getState()).toMatchObject({
    xConnected: false,
    isXSessionExpired: false,
  });
});

test('a session that X rejects is marked as expired', async () => {
  const vault = await signIn(await createVault(), 'revoked-token');
  await savePost(vault, needsSignIn.url);
  const webViewStore = getHiddenWebViewStore(vault);
  await waitUntil(() => webViewStore.getState().webViews.length === 1);

  webViewStore
    .getState()
    .webViews[0].props.onUrlChange('https://x.com/i/flow/login');
  await vault.waitUntilIdle();

  expect(vault.settings.getState()).toMatchObject({
    xConnected: false,
    isXSessionExpired: true,
  });
});

test('a web view that fails to load does not end the session', async () => {
  // The request with this token gets a logged-out page, as one does on iOS after a redirect.
  const vault = await signIn(await createVault(), 'dropped-token');
  await savePost(vault, needsSignIn.url);
  const webViewStore = getHiddenWebViewStore(vault);
  await waitUntil(() => webViewStore.getState().webViews.length === 1);

  webViewStore.getState().webViews[0].props.onError();
  await vault.waitUntilIdle();

  expect(vault.settings.getState().xConnected).toBe(true);
});

test('a public post is saved while secure storage fails', async () => {
  const vault = await signIn(await createVault());
  vault.secureStorage.setItem = () =>
    Promise.reject(new Error('Keychain is locked'));

  await saveTestPosts(vault, [valleyVideo.statusId]);

  expect(await getPost(vault, valleyVideo.statusId)).toMatchObject({
    state: 'archived',
  });
  expect(vault.loggedErrors.splice(0)).toHaveLength(1);
});

test.each([
  ['https://x.com/i/flow/login', true],
  ['https://api.x.com/account', true],
  ['https://twitter.com', true],
  ['http://x.com/', false],
  ['https://x.com.example.test/', false],
  ['https://x.com@example.test/', false],
  ['https://notx.com/', false],
  ['x-safari-https://redirect.x.com/', false],
])('whether the web view may load %s', (url, isAllowed) => {
  expect(isXPageUrl(url)).toBe(isAllowed);
});
