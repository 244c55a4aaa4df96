import {SAMPLE_POSTS} from '../../../dev/samples/samplePosts';
import {retryPosts} from '../../../lib/Services/Posts/archivePosts';
import {getPost} from '../../../lib/Services/Posts/readPosts';
import {getDownloadStatusStore} from '../../../lib/Services/Queues/downloadStatus';
import {advanceTime, createTestVault, waitUntil} from '../../support/testVault';
import {
  createDownloadScenario,
  sendHalfAndDisconnect,
  sendHalfAndStall,
  sendStatus,
} from './downloadScenario';

const sendErrorPage = response =>
  response
    .writeHead(200, {'Content-Type': 'text/html'})
    .end('<h1>Blocked</h1>');
const sendEmptyVideo = response =>
  response.writeHead(200, {'Content-Type': 'video/mp4'}).end();

const exhaustRetries = async vault => {
  await vault.waitUntilIdle();
  for (const delayMs of [2000, 4000, 8000]) {
    await advanceTime(vault, delayMs);
  }
};

test('a failing download is retried after 2, 4 and 8 seconds', async () => {
  const {vault, requestedNames, saveVideoPost} = await createDownloadScenario(
    Array(9).fill(sendStatus(503)),
  );
  await saveVideoPost('1', ['a.mp4']);
  await vault.waitUntilIdle();

  const requestCounts = [];
  for (const durationMs of [1999, 1, 3999, 1, 7999, 1, 60_000]) {
    await advanceTime(vault, durationMs);
    requestCounts.push(requestedNames.length);
  }

  expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
});

test.each([
  ['a server error', sendStatus(503)],
  ['an error page served as media', sendErrorPage],
  ['an empty file', sendEmptyVideo],
  ['a cut-off download', sendHalfAndDisconnect],
])('%s ends in failed and leaves no file', async (_, responder) => {
  const {vault, saveVideoPost} = await createDownloadScenario(
    Array(4).fill(responder),
  );
  await saveVideoPost('1', ['a.mp4']);

  await exhaustRetries(vault);

  expect(await getPost(vault, '1')).toMatchObject({
    state: 'failed',
    failReason: 'network',
  });
  expect(await vault.fileSystem.listNames(vault.directories.media)).toEqual([]);
  expect(await vault.fileSystem.listNames(vault.directories.temporary)).toEqual(
    [],
  );
});

test('a file shorter than its Content-Length is not stored', async () => {
  const {vault, saveVideoPost, getState} = await createDownloadScenario();
  const {download} = vault.fileSystem;
  vault.fileSystem.download = async request => ({
    ...(await download(request)),
    contentLength: 11,
  });
  await saveVideoPost('1', ['a.mp4']);

  await exhaustRetries(vault);

  expect(await getState('1')).toBe('failed');
});

test('a stalled download is aborted and retried', async () => {
  const {vault, saveVideoPost, getState} = await createDownloadScenario([
    sendHalfAndStall,
  ]);
  await saveVideoPost('1', ['a.mp4']);
  await waitUntil(() =>
    Object.values(
      getDownloadStatusStore(vault).getState().progressByMediaId,
    ).includes(0.5),
  );

  await advanceTime(vault, 30_000);
  await advanceTime(vault, 2000);

  expect(await getState('1')).toBe('archived');
});

test.each([403, 404])('status %i is final', async statusCode => {
  const {vault, requestedNames, saveVideoPost} = await createDownloadScenario([
    sendStatus(statusCode),
  ]);
  await saveVideoPost('1', ['a.mp4']);

  await exhaustRetries(vault);

  expect(await getPost(vault, '1')).toMatchObject({
    state: 'failed',
    failReason: 'not_found',
  });
  expect(requestedNames).toEqual(['a.mp4']);
});

test('a photo without an original falls back to a smaller size', async () => {
  const {statusId} = SAMPLE_POSTS.noOriginalSize;

  const vault = await createTestVault({postIds: [statusId]});

  expect(await getPost(vault, statusId)).toMatchObject({state: 'archived'});
});

test('a post with one failing file is degraded', async () => {
  const {statusId} = SAMPLE_POSTS.oneFailingFile;

  const vault = await createTestVault({postIds: [statusId]});

  expect(await getPost(vault, statusId)).toMatchObject({
    state: 'degraded',
    failReason: 'not_found',
  });
});

test('retrying a failed post downloads its media', async () => {
  const {vault, saveVideoPost, getState} = await createDownloadScenario([
    sendStatus(404),
  ]);
  await saveVideoPost('1', ['a.mp4']);
  await vault.waitUntilIdle();

  await retryPosts(vault, ['1']);
  await vault.waitUntilIdle();

  expect(await getState('1')).toBe('archived');
});

test('a full disk ends in failed with that cause', async () => {
  const {vault, saveVideoPost} = await createDownloadScenario();
  vault.fileSystem.getFreeBytes = async () => 0;
  vault.fileSystem.download = () => Promise.reject(new Error('ENOSPC'));

  await saveVideoPost('1', ['a.mp4']);
  await vault.waitUntilIdle();

  expect(await getPost(vault, '1')).toMatchObject({
    state: 'failed',
    media: [{errorCode: 'storage_full'}],
  });
});

test('a media URL on another host is never requested', async () => {
  const {vault, saveVideoPost, getState} = await createDownloadScenario();
  vault.fileSystem.download = jest.fn();

  await saveVideoPost('1', ['a.mp4'], {remoteUrl: 'https://other.test/a.mp4'});
  await vault.waitUntilIdle();

  expect(vault.fileSystem.download).not.toHaveBeenCalled();
  expect(await getState('1')).toBe('failed');
});

test('a download that waits for its retry does not hold up the queue', async () => {
  const {vault, saveVideoPost, getState} = await createDownloadScenario([
    sendStatus(503),
    sendStatus(503),
  ]);
  await saveVideoPost('1', ['a.mp4', 'b.mp4']);
  await vault.waitUntilIdle();

  await saveVideoPost('2', ['c.mp4']);
  await vault.waitUntilIdle();

  expect(await getState('2')).toBe('archived');
});
