import {archivePosts} from '../../../lib/Services/Posts/archivePosts';
import {
  deletePosts,
  undoDeletion,
} from '../../../lib/Services/Posts/deletePosts';
import {getPost} from '../../../lib/Services/Posts/readPosts';
import {getNoticeStore} from '../../../lib/Services/notices';
import {updateSettings} from '../../../lib/Services/settings';
import {advanceTime, waitUntil} from '../../support/testVault';
import {
  createDownloadScenario,
  sendHalfAndStall,
  sendStatus,
  sendVideo,
} from './downloadScenario';

const createStalledScenario = async (laterResponders = []) => {
  const scenario = await createDownloadScenario([
    sendHalfAndStall,
    ...laterResponders,
  ]);
  await scenario.saveVideoPost('1', ['a.mp4']);
  await waitUntil(() => scenario.requestedNames.length === 1);
  return scenario;
};

const createLowStorageScenario = async () => {
  const scenario = await createDownloadScenario();
  await updateSettings(scenario.vault, {autoArchive: false});
  await scenario.saveVideoPost('1', ['a.mp4']);
  await scenario.saveVideoPost('2', ['b.mp4']);
  await scenario.vault.waitUntilIdle();
  scenario.vault.fileSystem.getFreeBytes = async () => 100_000_000;
  await archivePosts(scenario.vault, ['1', '2']);
  await scenario.vault.waitUntilIdle();
  return scenario;
};

test('a post is archiving while its download runs', async () => {
  const {getState} = await createStalledScenario();

  expect(await getState('1')).toBe('archiving');
});

test('a third download starts only when one of two has ended', async () => {
  const heldResponses = [];
  const holdResponse = response => heldResponses.push(response);
  const {vault, requestedNames, saveVideoPost} = await createDownloadScenario(
    Array(4).fill(holdResponse),
  );
  await saveVideoPost('1', ['a.mp4', 'b.mp4', 'c.mp4', 'd.mp4']);
  await waitUntil(() => requestedNames.length >= 2);

  sendVideo(heldResponses[0]);
  await waitUntil(() => requestedNames.length >= 3);

  const {media} = await getPost(vault, '1');
  expect(media.map(item => item.status).sort()).toEqual([
    'done',
    'downloading',
    'downloading',
    'pending',
  ]);
});

test('thumbnails are downloaded before media', async () => {
  const {requestedNames, saveVideoPost} = await createDownloadScenario([
    sendHalfAndStall,
    sendHalfAndStall,
  ]);

  await saveVideoPost('1', ['a.mp4', 'b.mp4'], {
    thumbnailUrl: 'https://example.test/poster.jpg',
  });
  await waitUntil(() => requestedNames.length === 2);

  expect(requestedNames).toEqual(['poster.jpg', 'poster.jpg']);
});

test('with Wi-Fi only, downloads wait on cellular', async () => {
  const {vault, requestedNames, saveVideoPost} = await createDownloadScenario();
  await updateSettings(vault, {wifiOnly: true});
  vault.networkMonitor.setNetworkType('cellular');

  await saveVideoPost('1', ['a.mp4']);
  await vault.waitUntilIdle();

  expect(await getPost(vault, '1')).toMatchObject({
    state: 'saved',
    queuedDownloads: 'any_network',
  });
  expect(requestedNames).toEqual([]);
});

test('with Wi-Fi only, leaving Wi-Fi stops a running download', async () => {
  const {vault, getState} = await createStalledScenario();
  await updateSettings(vault, {wifiOnly: true});

  vault.networkMonitor.setNetworkType('cellular');
  await vault.waitUntilIdle();

  expect(await getState('1')).toBe('saved');
});

test('a lost connection pauses a download and spends no retry', async () => {
  const {vault, getState} = await createStalledScenario(
    Array(3).fill(sendStatus(503)),
  );
  vault.networkMonitor.setNetworkType('none');
  await vault.waitUntilIdle();

  vault.networkMonitor.setNetworkType('wifi');
  for (const delayMs of [0, 2000, 4000, 8000]) {
    await advanceTime(vault, delayMs);
  }

  expect(await getState('1')).toBe('archived');
});

test('failures in the background spend no retry', async () => {
  const {vault, saveVideoPost, getState} = await createDownloadScenario(
    Array(5).fill(sendStatus(503)),
  );
  vault.appLifecycle.setInForeground(false);
  await saveVideoPost('1', ['a.mp4']);

  for (const delayMs of [0, 8000, 8000, 8000, 8000, 8000]) {
    await advanceTime(vault, delayMs);
  }

  expect(await getState('1')).toBe('archived');
});

test('an unfinished download resumes at the next launch', async () => {
  const {vault} = await createStalledScenario();

  const relaunched = await vault.relaunch();
  await relaunched.waitUntilIdle();

  expect(await getPost(relaunched, '1')).toMatchObject({state: 'archived'});
});

test('deleting a post cancels its download', async () => {
  const {vault} = await createStalledScenario();

  await deletePosts(vault, ['1'], {shouldKeepMedia: false});
  await vault.waitUntilIdle();

  expect(await vault.fileSystem.listNames(vault.directories.temporary)).toEqual(
    [],
  );
  expect(await vault.fileSystem.listNames(vault.directories.media)).toEqual([]);
});

test('undoing a delete resumes the cancelled download', async () => {
  const {vault, getState} = await createStalledScenario();
  const deletion = await deletePosts(vault, ['1'], {shouldKeepMedia: false});
  await vault.waitUntilIdle();

  await undoDeletion(vault, deletion);
  await vault.waitUntilIdle();

  expect(await getState('1')).toBe('archived');
});

test('bulk downloads pause with a notice when little space is free', async () => {
  const {vault, requestedNames} = await createLowStorageScenario();

  expect(requestedNames).toEqual([]);
  expect(getNoticeStore(vault).getState().notices).toMatchObject([
    {title: 'Downloads paused'},
  ]);
});

test('paused bulk downloads continue when space is free again', async () => {
  const {vault, getState} = await createLowStorageScenario();
  vault.fileSystem.getFreeBytes = async () => 5_000_000_000;

  await advanceTime(vault, 30_000);

  expect([await getState('1'), await getState('2')]).toEqual([
    'archived',
    'archived',
  ]);
  expect(getNoticeStore(vault).getState().notices).toEqual([]);
});
