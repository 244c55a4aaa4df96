import {getNoticeStore} from '../../../lib/Services/notices';
import {getPost} from '../../../lib/Services/Posts/readPosts';
import {updateSettings} from '../../../lib/Services/settings';
import {drainShareQueue} from '../../../lib/Services/shareQueue';
import {createTestVault, listPostIds} from '../../support/testVault';

const writeQueueFile = async (vault, name, text) =>
  vault.fileSystem.writeText(
    `${await vault.fileSystem.getShareQueueDirectory()}/${name}`,
    text,
  );

const enqueueShare = (vault, id, postId, createdAt = '2027-01-10T08:00:00Z') =>
  writeQueueFile(
    vault,
    `${id}.json`,
    JSON.stringify({
      id,
      url: `https://x.com/demo/status/${postId}`,
      source: 'share',
      createdAt,
    }),
  );

const listQueueNames = async vault =>
  vault.fileSystem.listNames(await vault.fileSystem.getShareQueueDirectory());

const getNotices = vault => getNoticeStore(vault).getState().notices;

test('queued links are saved at launch in the order of sharing', async () => {
  const vault = await createTestVault();
  await enqueueShare(vault, 'a', '2', '2027-01-10T09:00:00Z');
  await enqueueShare(vault, 'b', '1', '2027-01-10T08:00:00Z');

  const relaunched = await vault.relaunch();
  await relaunched.waitUntilIdle();

  expect(await listPostIds(relaunched)).toEqual(['2', '1']);
  expect(await listQueueNames(relaunched)).toEqual([]);
});

test('the queue is drained on a return to the foreground', async () => {
  const vault = await createTestVault();
  vault.appLifecycle.setInForeground(false);
  await enqueueShare(vault, 'a', '1');

  vault.appLifecycle.setInForeground(true);
  await vault.waitUntilIdle();

  expect(await listPostIds(vault)).toEqual(['1']);
});

test('a shared link follows the auto-archive setting', async () => {
  const vault = await createTestVault();
  await updateSettings(vault, {autoArchive: false});
  await enqueueShare(vault, 'a', '1');

  await drainShareQueue(vault);

  expect(await getPost(vault, '1')).toMatchObject({isArchiveRequested: false});
});

test('a corrupt item is reported and the other items are saved', async () => {
  const vault = await createTestVault();
  await writeQueueFile(
    vault,
    'a.json',
    '{"url": "https://x.com/demo/status/17',
  );
  await enqueueShare(vault, 'b', '2');

  await drainShareQueue(vault);

  expect(await listPostIds(vault)).toEqual(['2']);
  expect(getNotices(vault).map(notice => notice.title)).toContain(
    "Couldn't read 1 shared link",
  );
});

test('a file that a share target is still writing is left alone', async () => {
  const vault = await createTestVault();
  await writeQueueFile(vault, 'a.tmp', '{"url":');

  await drainShareQueue(vault);

  expect(await listQueueNames(vault)).toEqual(['a.tmp']);
});

test('with permission, a drain posts a notification', async () => {
  const vault = await createTestVault();
  vault.notifications.permission = 'granted';
  await enqueueShare(vault, 'a', '1');
  await enqueueShare(vault, 'b', '2');

  await drainShareQueue(vault);

  expect(vault.notifications.shownNotifications).toEqual([
    {title: 'Saved 2 shared posts', body: "They're in your vault."},
  ]);
});

test('permission is requested only from the notice of a drain', async () => {
  const vault = await createTestVault();
  await enqueueShare(vault, 'a', '1');
  await drainShareQueue(vault);
  expect(vault.notifications.permission).toBe('undetermined');

  await getNotices(vault)[0].action.run();

  expect(vault.notifications.permission).toBe('granted');
});

test('after a refusal, a drain leaves a notice in the app', async () => {
  const vault = await createTestVault();
  vault.notifications.permission = 'denied';
  await enqueueShare(vault, 'a', '1');

  await drainShareQueue(vault);

  expect(getNotices(vault)).toEqual([
    {
      id: 'share-queue-saved',
      tone: 'success',
      title: 'Saved 1 shared post',
      message: "It's in your vault.",
    },
  ]);
});
