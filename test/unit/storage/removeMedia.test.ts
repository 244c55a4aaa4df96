import fs from 'node:fs';
import {SAMPLE_POSTS} from '../../../dev/samples/samplePosts';
import {archivePosts} from '../../../lib/Services/Posts/archivePosts';
import {getPost} from '../../../lib/Services/Posts/readPosts';
import {savePost} from '../../../lib/Services/Posts/savePost';
import {repairVault} from '../../../lib/Services/Repair/repairVault';
import {removeMedia} from '../../../lib/Services/Storage/removeMedia';
import {
  listMediaFileNames,
  PHOTO_ID,
  TWO_PHOTOS_ID,
} from '../../support/backupFixtures';
import {
  createTestVault,
  waitUntil,
  type TestVault,
} from '../../support/testVault';

/** Ends `removeMedia` after it has removed one file. */
const interruptRemoval = async (vault: TestVault, postId: string) => {
  const remove = jest
    .fn()
    .mockImplementationOnce(vault.fileSystem.remove)
    .mockRejectedValue(new Error('Injected fault'));
  await expect(
    removeMedia({...vault, fileSystem: {...vault.fileSystem, remove}}, [
      postId,
    ]),
  ).rejects.toThrow('Injected fault');
};

test('the post becomes Saved and keeps its thumbnail', async () => {
  const vault = await createTestVault({postIds: [PHOTO_ID]});

  await removeMedia(vault, [PHOTO_ID]);
  await vault.waitUntilIdle();

  expect(await getPost(vault, PHOTO_ID)).toMatchObject({
    state: 'saved',
    isArchiveRequested: false,
    media: [{status: 'pending', localPath: null, bytes: 0}],
  });
  expect(fs.readdirSync(vault.directories.thumbnails)).toHaveLength(1);
});

test("only the given posts' files are removed", async () => {
  const vault = await createTestVault({postIds: [PHOTO_ID, TWO_PHOTOS_ID]});

  await removeMedia(vault, [TWO_PHOTOS_ID]);

  expect(listMediaFileNames(vault)).toEqual([expect.stringMatching(PHOTO_ID)]);
});

test('a running download stops and stores no file', async () => {
  const {url, statusId} = SAMPLE_POSTS.slowVideo;
  const vault = await createTestVault();
  await savePost(vault, url);
  await waitUntil(
    async () => (await getPost(vault, statusId)).state === 'archiving',
  );

  await removeMedia(vault, [statusId]);
  await vault.waitUntilIdle();

  expect((await getPost(vault, statusId)).media[0].status).toBe('pending');
  expect(listMediaFileNames(vault)).toEqual([]);
});

test('Repair does not count removed media as missing', async () => {
  const vault = await createTestVault({postIds: [PHOTO_ID]});
  await removeMedia(vault, [PHOTO_ID]);

  expect((await repairVault(vault)).missingCount).toBe(0);
});

test('the next launch finishes an interrupted removal', async () => {
  const vault = await createTestVault({postIds: [TWO_PHOTOS_ID]});
  await interruptRemoval(vault, TWO_PHOTOS_ID);

  const relaunchedVault = await vault.relaunch();
  await relaunchedVault.waitUntilIdle();

  expect(listMediaFileNames(relaunchedVault)).toEqual([]);
  expect((await getPost(relaunchedVault, TWO_PHOTOS_ID)).state).toBe('saved');
});

test('media that was archived again after an interrupted removal stays', async () => {
  const vault = await createTestVault({postIds: [TWO_PHOTOS_ID]});
  await interruptRemoval(vault, TWO_PHOTOS_ID);
  await archivePosts(vault, [TWO_PHOTOS_ID]);
  await vault.waitUntilIdle();

  const relaunchedVault = await vault.relaunch();
  await relaunchedVault.waitUntilIdle();

  expect(listMediaFileNames(relaunchedVault)).toHaveLength(2);
});
