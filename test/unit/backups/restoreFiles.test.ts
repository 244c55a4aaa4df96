import fs from 'node:fs';
import {ORDINARY_POSTS} from '../../../dev/samples/ordinaryPosts';
import {seedSyntheticVault} from '../../../dev/syntheticVault/seedSyntheticVault';
import {DEFAULT_QUERY} from '../../../lib/Helpers/defaultQuery';
import {createSnapshot} from '../../../lib/Services/Backups/createSnapshot';
import {restoreSnapshot} from '../../../lib/Services/Backups/restoreSnapshot';
import {createCollection} from '../../../lib/Services/Organizing/collections';
import {
  ratePosts,
  setPostNote,
} from '../../../lib/Services/Organizing/postEdits';
import {addTagsToPosts} from '../../../lib/Services/Organizing/tags';
import {getPost} from '../../../lib/Services/Posts/readPosts';
import {downloadMissingMedia} from '../../../lib/Services/Repair/missingMedia';
import {repairVault} from '../../../lib/Services/Repair/repairVault';
import {listAllPostIds} from '../../../lib/Services/Search/searchPosts';
import {
  addToNamedCollection,
  createSecondPhone,
  dumpTables,
  listMediaFileNames,
  PHOTO_ID,
  purgePosts,
  TEXT_ID,
} from '../../support/backupFixtures';
import {createNodeDependencies} from '../../support/nodeDependencies';
import {
  createTemporaryDirectory,
  createTestVault,
  launchTestVault,
  listPostIds,
  saveTestPosts,
} from '../../support/testVault';

const restoreOnNewPhone = async oldPhone => {
  const {id} = await createSnapshot(oldPhone);
  const vault = await createSecondPhone(oldPhone);
  const result = await restoreSnapshot(vault, id, 'merge');
  await vault.waitUntilIdle();
  return {vault, result};
};

test('a round trip through another phone preserves every field', async () => {
  const postIds = Object.values(ORDINARY_POSTS).map(post => post.statusId);
  const oldPhone = await createTestVault({postIds: [...postIds, '1']});
  await ratePosts(oldPhone, [PHOTO_ID], 4);
  await setPostNote(oldPhone, '1', `"'); DROP TABLE posts; --\n\\ 🐦 {"a":1}`);
  await addTagsToPosts(oldPhone, postIds, ['鳥', '007']);
  await addToNamedCollection(oldPhone, [PHOTO_ID, '1'], 'null');
  await createCollection(oldPhone, 'Empty');

  const {vault} = await restoreOnNewPhone(oldPhone);
  await downloadMissingMedia(vault);
  await vault.waitUntilIdle();

  expect(await dumpTables(vault)).toEqual(await dumpTables(oldPhone));
});

test('a round trip through many parts preserves every row', async () => {
  const oldPhone = await createTestVault();
  await seedSyntheticVault(oldPhone, {postCount: 300, seed: 1});
  await oldPhone.database.run(
    'UPDATE posts SET text = text || hex(zeroblob(5000))',
  );
  const {id, tables} = await createSnapshot(oldPhone);
  const vault = await createSecondPhone(oldPhone);
  vault.networkMonitor.setNetworkType('none');
  const sql = 'SELECT id, text FROM posts ORDER BY rowId';

  await restoreSnapshot(vault, id, 'merge');

  expect(tables[0].parts.length).toBeGreaterThan(2);
  expect(await vault.database.query(sql)).toEqual(
    await oldPhone.database.query(sql),
  );
});

test('on a new phone the media is missing and the thumbnail is downloaded', async () => {
  const oldPhone = await createTestVault({postIds: [PHOTO_ID]});

  const {vault, result} = await restoreOnNewPhone(oldPhone);

  expect(result.missingCount).toBe(1);
  expect(await getPost(vault, PHOTO_ID)).toMatchObject({
    state: 'degraded',
    media: [
      {status: 'missing', localPath: null, thumbnailPath: expect.any(String)},
    ],
  });
});

test('media that was never requested is not missing', async () => {
  const oldPhone = await createTestVault();
  await saveTestPosts(oldPhone, [PHOTO_ID], {shouldArchive: false});

  const {vault, result} = await restoreOnNewPhone(oldPhone);

  expect(result.missingCount).toBe(0);
  expect((await getPost(vault, PHOTO_ID)).state).toBe('saved');
});

test('a restored post that was never fetched is fetched', async () => {
  const oldPhone = await createTestVault();
  oldPhone.networkMonitor.setNetworkType('none');
  await saveTestPosts(oldPhone, [TEXT_ID]);

  const {vault} = await restoreOnNewPhone(oldPhone);

  expect((await getPost(vault, TEXT_ID)).state).toBe('archived');
});

test('a restore into an empty vault leaves the schema unchanged', async () => {
  const oldPhone = await createTestVault({postIds: [PHOTO_ID]});
  const schemaSql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

  const {vault} = await restoreOnNewPhone(oldPhone);

  expect(await vault.database.query(schemaSql)).toEqual(
    await oldPhone.database.query(schemaSql),
  );
});

test('a restored post gets its post file', async () => {
  const oldPhone = await createTestVault({postIds: [TEXT_ID]});

  const {vault} = await restoreOnNewPhone(oldPhone);

  expect(fs.readdirSync(vault.directories.posts)).toEqual([`${TEXT_ID}.json`]);
});

test('a restored post is found by search', async () => {
  const oldPhone = await createTestVault({postIds: ['1', '2']});
  await setPostNote(oldPhone, '1', 'woodpecker');

  const {vault} = await restoreOnNewPhone(oldPhone);

  expect(
    await listAllPostIds(vault, {...DEFAULT_QUERY, searchText: 'woodpeck'}),
  ).toEqual(['1']);
});

test('a restored post is reconnected to the files that were kept', async () => {
  const vault = await createTestVault({postIds: [PHOTO_ID]});
  const post = await getPost(vault, PHOTO_ID);
  const {id} = await createSnapshot(vault);
  await purgePosts(vault, [PHOTO_ID], {shouldKeepMedia: true});
  vault.networkMonitor.setNetworkType('none');

  await restoreSnapshot(vault, id, 'merge');

  expect(await getPost(vault, PHOTO_ID)).toEqual(post);
});

const overwriteWithEmptySnapshot = async postIds => {
  const oldPhone = await createTestVault();
  oldPhone.clock.setDate('2030-01-01T00:00:00.000Z');
  const {id} = await createSnapshot(oldPhone);
  const vault = await createSecondPhone(oldPhone, {postIds});
  await restoreSnapshot(vault, id, 'overwrite');
  return vault;
};

test('overwrite leaves the files of a post that it removes, and says so in the tombstone', async () => {
  const vault = await overwriteWithEmptySnapshot([PHOTO_ID]);

  expect(listMediaFileNames(vault)).toHaveLength(1);
  expect(await dumpTables(vault)).toMatchObject({
    posts: [],
    tombstones: [{postId: PHOTO_ID, isMediaKept: 1}],
  });
});

test('of the posts that overwrite removed, a repair restores only those with media files', async () => {
  const vault = await overwriteWithEmptySnapshot([PHOTO_ID, TEXT_ID]);

  await repairVault(vault);

  expect(await listPostIds(vault)).toEqual([PHOTO_ID]);
});

test("moving the app's root directory breaks no snapshot and no media", async () => {
  const vault = await createTestVault({postIds: [PHOTO_ID]});
  const post = await getPost(vault, PHOTO_ID);
  const {id} = await createSnapshot(vault);
  await vault.closeSession();
  const newRoot = `${createTemporaryDirectory()}/moved`;
  fs.renameSync(vault.root, newRoot);
  const movedVault = await launchTestVault(
    createNodeDependencies(newRoot, vault.server.origin),
  );

  await restoreSnapshot(movedVault, id, 'overwrite');
  await repairVault(movedVault);

  expect(await getPost(movedVault, PHOTO_ID)).toEqual(post);
});
