import {
  dismissCopiedLink,
  watchCopiedLink,
} from '../../../lib/Services/clipboardOffer';
import {savePost} from '../../../lib/Services/Posts/savePost';
import {
  createTestVault,
  registerCleanup,
  waitUntil,
} from '../../support/testVault';

const LINK = {statusId: '20', url: 'https://x.com/demo/status/20'};

/** Resolves after the first report. `reports` collects every report. */
const startWatching = async vault => {
  const reports = [];
  const stopWatching = watchCopiedLink(vault, link => reports.push(link));
  registerCleanup(stopWatching);
  await waitUntil(() => reports.length > 0);
  return {reports, stopWatching};
};

const returnFromBackground = vault => {
  vault.appLifecycle.setInForeground(false);
  vault.appLifecycle.setInForeground(true);
};

test('offers a post link inside the copied text', async () => {
  const vault = await createTestVault();
  vault.clipboard.text = 'Look: https://twitter.com/demo/status/20?s=20';

  const {reports} = await startWatching(vault);

  expect(reports).toEqual([LINK]);
});

test.each([
  ['another link', 'https://example.com/a'],
  ['text over 1 MB', `${LINK.url} ${'a'.repeat(1024 * 1024)}`],
])('offers nothing for %s', async (_name, text) => {
  const vault = await createTestVault();
  vault.clipboard.text = text;

  const {reports} = await startWatching(vault);

  expect(reports).toEqual([null]);
});

test('does not read a clipboard that holds no URL', async () => {
  const vault = await createTestVault();
  vault.clipboard.text = 'a password';

  await startWatching(vault);

  expect(vault.clipboard.readCount).toBe(0);
});

test('does not offer a saved post', async () => {
  const vault = await createTestVault({postIds: ['20']});
  vault.clipboard.text = LINK.url;

  const {reports} = await startWatching(vault);

  expect(reports).toEqual([null]);
});

test('does not offer a dismissed link after a relaunch', async () => {
  const vault = await createTestVault();
  vault.clipboard.text = LINK.url;
  await dismissCopiedLink(vault, LINK);

  const {reports} = await startWatching(await vault.relaunch());

  expect(reports).toEqual([null]);
});

test('offers another link after a dismissal', async () => {
  const vault = await createTestVault();
  await dismissCopiedLink(vault, {
    statusId: '2',
    url: 'https://x.com/demo/status/2',
  });
  vault.clipboard.text = LINK.url;

  const {reports} = await startWatching(vault);

  expect(reports).toEqual([LINK]);
});

test('withdraws the offer when the post is saved, without another read', async () => {
  const vault = await createTestVault();
  vault.clipboard.text = LINK.url;
  const {reports} = await startWatching(vault);

  await savePost(vault, LINK.url);
  await waitUntil(() => reports.length > 1);

  expect(reports[1]).toBeNull();
  expect(vault.clipboard.readCount).toBe(1);
});

test('offers a link that was copied while the app was in the background', async () => {
  const vault = await createTestVault();
  const {reports} = await startWatching(vault);
  vault.clipboard.text = LINK.url;

  returnFromBackground(vault);
  await waitUntil(() => reports.length > 1);

  expect(reports).toEqual([null, LINK]);
});

test('reads nothing once stopped, even with a check in progress', async () => {
  const vault = await createTestVault();
  const {stopWatching} = await startWatching(vault);
  vault.clipboard.text = LINK.url;

  returnFromBackground(vault);
  stopWatching();
  returnFromBackground(vault);
  await vault.waitUntilIdle();

  expect(vault.clipboard.readCount).toBe(0);
});
