import {SAMPLE_POSTS} from '../../../dev/samples/samplePosts';
import {getImportStatus} from '../../../lib/Helpers/importStatus';
import {
  dismissImport,
  getImportCounts,
  setImportPaused,
} from '../../../lib/Services/Import/importProgress';
import {getPost} from '../../../lib/Services/Posts/readPosts';
import {savePost} from '../../../lib/Services/Posts/savePost';
import {FETCH_INTERVAL_MS} from '../../../lib/Services/Queues/fetchQueue';
import {advanceTime, createTestVault} from '../../support/testVault';
import {
  createScriptedVault,
  importComplete,
  importLinks,
} from './importScenario';

const {allFilesFailing, onePhoto, textOnly, timeout} = SAMPLE_POSTS;

const connectWifi = async vault => {
  vault.networkMonitor.setNetworkType('wifi');
  await vault.waitUntilIdle();
};

test('posts load from the top of the list, one per interval', async () => {
  const vault = await createScriptedVault('wifi');

  await importLinks(vault, ['23', '21', '22']);
  await advanceTime(vault, FETCH_INTERVAL_MS);

  expect(vault.postSource.requestedIds).toEqual(['23', '21']);
});

test('a save by the user goes before the import', async () => {
  const vault = await createScriptedVault();
  await importLinks(vault, ['21', '22']);
  await savePost(vault, 'x.com/a/status/23');

  await connectWifi(vault);

  expect(vault.postSource.requestedIds).toEqual(['23']);
});

test('a pause lasts across a relaunch', async () => {
  const vault = await createScriptedVault();
  await importLinks(vault, ['21']);
  await setImportPaused(vault, true);

  await connectWifi(await vault.relaunch());

  expect(vault.postSource.requestedIds).toEqual([]);
});

test('a new import ends a pause', async () => {
  const vault = await createScriptedVault();
  await importLinks(vault, ['22']);
  await setImportPaused(vault, true);
  await connectWifi(vault);

  await importLinks(vault, ['21']);
  await advanceTime(vault, FETCH_INTERVAL_MS);

  expect(vault.postSource.requestedIds.sort()).toEqual(['21', '22']);
});

test('a complete post cancels the fetch of an earlier import and needs none', async () => {
  const vault = await createScriptedVault();
  await importLinks(vault, [textOnly.statusId]);
  await importComplete(vault, [textOnly]);

  await connectWifi(vault);

  expect(vault.postSource.requestedIds).toEqual([]);
});

test('a complete post is archived and gets its post file', async () => {
  const vault = await createTestVault();
  const content = await vault.postSource.fetchPost(onePhoto.statusId);

  await importComplete(vault, [content]);

  expect((await getPost(vault, onePhoto.statusId)).state).toBe('archived');
  expect(await vault.fileSystem.listNames(vault.directories.posts)).toEqual([
    `${onePhoto.statusId}.json`,
  ]);
});

test('media waits for Wi-Fi', async () => {
  const vault = await createScriptedVault('cellular');

  await importComplete(vault, [onePhoto]);

  expect(await getImportCounts(vault)).toMatchObject({
    downloadCount: 1,
    areDownloadsWifiOnly: true,
  });
});

test('no media is queued when archiving is off', async () => {
  const vault = await createScriptedVault();

  await importComplete(vault, [onePhoto], {shouldArchive: false});

  expect((await getImportCounts(vault)).downloadCount).toBe(0);
});

test('the counts follow the fetches and survive a relaunch', async () => {
  const vault = await createScriptedVault('wifi');
  await importLinks(vault, [textOnly.statusId, '21', '22']);
  await advanceTime(vault, FETCH_INTERVAL_MS);
  await setImportPaused(vault, true);

  expect(await getImportCounts(await vault.relaunch())).toMatchObject({
    totalCount: 3,
    remainingCount: 1,
    failedCount: 1,
  });
});

test('a post for which X did not answer does not keep the import unfinished', async () => {
  const vault = await createScriptedVault('wifi');

  await importLinks(vault, [timeout.statusId]);

  expect(await getImportCounts(vault)).toMatchObject({
    remainingCount: 0,
    retryingCount: 1,
  });
});

test('a post whose media fails counts as failed', async () => {
  const vault = await createScriptedVault('wifi');

  await importLinks(vault, [allFilesFailing.statusId]);

  expect((await getImportCounts(vault)).failedCount).toBe(1);
});

test('a second import joins an unfinished one', async () => {
  const vault = await createScriptedVault();
  await importLinks(vault, ['21']);

  await importLinks(vault, ['22']);

  expect((await getImportCounts(vault)).totalCount).toBe(2);
});

test('a second import replaces the counts of a finished one', async () => {
  const vault = await createScriptedVault();
  await importComplete(vault, [textOnly]);

  await importLinks(vault, ['22']);

  expect((await getImportCounts(vault)).totalCount).toBe(1);
});

test('dismissing an import keeps its posts', async () => {
  const vault = await createScriptedVault();
  await importComplete(vault, [textOnly]);

  await dismissImport(vault);

  expect((await getImportCounts(vault)).totalCount).toBe(0);
  expect(await getPost(vault, textOnly.statusId)).not.toBeNull();
});

test.each([
  [{remainingCount: 0, downloadCount: 0}, {isPaused: true}, 'finished', null],
  [{}, {isPaused: true, networkType: 'none'}, 'paused', null],
  [{}, {networkType: 'none'}, 'waiting', 'connection'],
  [{}, {networkType: 'cellular'}, 'fetching', null],
  [{areDownloadsWifiOnly: true}, {networkType: 'cellular'}, 'fetching', 'wifi'],
  [
    {remainingCount: 0},
    {networkType: 'cellular', isWifiOnly: true},
    'waiting',
    'wifi',
  ],
  [{remainingCount: 0}, {isStorageLow: true}, 'waiting', 'storage'],
  [{remainingCount: 0}, {}, 'downloading', null],
])(
  'counts %j under %j give %s and wait %s',
  (counts, conditions, phase, wait) => {
    expect(
      getImportStatus(
        {remainingCount: 1, downloadCount: 1, ...counts},
        {networkType: 'wifi', ...conditions},
      ),
    ).toEqual({phase, wait});
  },
);
