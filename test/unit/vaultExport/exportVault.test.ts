import fs from 'node:fs';
import {createLocalDirectory} from '../../../dev/standIns/fileStandIns';
import {CancellationError} from '../../../lib/Helpers/cancellation';
import {removePostsFromCollection} from '../../../lib/Services/Organizing/collections';
import {addTagsToPosts} from '../../../lib/Services/Organizing/tags';
import {removeMedia} from '../../../lib/Services/Storage/removeMedia';
import {exportVault} from '../../../lib/Services/VaultExport/exportVault';
import {
  addToNamedCollection,
  listMediaFileNames,
  PHOTO_ID,
  purgePosts,
  removePostRows,
  TEXT_ID,
  TWO_PHOTOS_ID,
} from '../../support/backupFixtures';
import {
  createTemporaryDirectory,
  createTestVault,
  listPostIds,
  saveTestPosts,
} from '../../support/testVault';
import {
  createCancellingControl,
  createExportedVault,
  exportTo,
  getFirstMediaPath,
  importFrom,
  listExportedMedia,
  listFiles,
} from './exportScenario';

const readAllFiles = (root: string) =>
  listFiles(root)
    .map(name => `${name}\n${fs.readFileSync(`${root}/${name}`, 'latin1')}`)
    .join('\n');

test('the result counts the media that is not on the phone', async () => {
  const vault = await createTestVault({postIds: [PHOTO_ID]});
  await saveTestPosts(vault, [TWO_PHOTOS_ID], {shouldArchive: false});

  expect(await exportTo(vault, createTemporaryDirectory())).toMatchObject({
    directoryName: 'Nuthatch vault',
    postCount: 2,
    mediaFileCount: 1,
    copiedCount: 1,
    absentCount: 2,
  });
});

describe('a second export', () => {
  test('copies only the new media', async () => {
    const {vault, root, exportRoot} = await createExportedVault([PHOTO_ID]);
    await saveTestPosts(vault, [TWO_PHOTOS_ID]);

    const result = await exportTo(vault, root);

    expect(result).toMatchObject({mediaFileCount: 3, copiedCount: 2});
    expect(listExportedMedia(exportRoot)).toEqual(listMediaFileNames(vault));
  });

  test('updates the export when the user picks the export itself', async () => {
    const {vault, exportRoot} = await createExportedVault([PHOTO_ID]);

    expect(await exportTo(vault, exportRoot)).toMatchObject({copiedCount: 0});
    expect(fs.readdirSync(`${exportRoot}/data`)).toHaveLength(1);
  });

  test('copies a partial file again', async () => {
    const {vault, root, exportRoot} = await createExportedVault([PHOTO_ID]);
    const path = getFirstMediaPath(exportRoot);
    const content = fs.readFileSync(path);
    fs.truncateSync(path, 10);

    await exportTo(vault, root);

    expect(fs.readFileSync(path).equals(content)).toBe(true);
  });

  test('after a cancelled one does not copy its files again', async () => {
    const vault = await createTestVault({postIds: [TWO_PHOTOS_ID]});
    const root = createTemporaryDirectory();
    await expect(
      exportTo(vault, root, createCancellingControl('pages')),
    ).rejects.toThrow(CancellationError);

    expect(await exportTo(vault, root)).toMatchObject({
      mediaFileCount: 2,
      copiedCount: 0,
    });
  });

  test('leaves nothing of a deleted post', async () => {
    const {vault, root} = await createExportedVault([PHOTO_ID, TWO_PHOTOS_ID]);
    await addToNamedCollection(vault, [PHOTO_ID], 'Lakes');
    await exportTo(vault, root);
    await purgePosts(vault, [PHOTO_ID]);

    await exportTo(vault, root);

    expect(readAllFiles(root).includes(PHOTO_ID)).toBe(false);
  });

  test("keeps the user's own files", async () => {
    const {vault, root, exportRoot} = await createExportedVault([PHOTO_ID]);
    const paths = [
      `${exportRoot}/notes.txt`,
      `${exportRoot}/data/notes.txt`,
      `${getFirstMediaPath(exportRoot)}.backup`,
    ];
    paths.forEach(path => fs.writeFileSync(path, 'mine'));
    await saveTestPosts(vault, [TEXT_ID]);
    await purgePosts(vault, [PHOTO_ID]);

    await exportTo(vault, root);

    expect(paths.map(fs.existsSync)).toEqual([true, true, true]);
  });

  test.each(['/snapshot/', '/media/', 'index.html', 'revision.json'])(
    'that dies while writing %s leaves the first one importable',
    async pathPart => {
      const {vault, root} = await createExportedVault([PHOTO_ID]);
      await purgePosts(vault, [PHOTO_ID]);
      await saveTestPosts(vault, [TWO_PHOTOS_ID]);
      const directory = createLocalDirectory(vault.fileSystem, root);
      const copyFromLocal = async (localPath: string, path: string) => {
        await directory.copyFromLocal(localPath, path);
        if (path.includes(pathPart)) {
          fs.truncateSync(`${root}/${path}`, 10);
          throw new Error('Injected fault');
        }
      };
      await expect(
        exportVault(vault, {...directory, copyFromLocal}),
      ).rejects.toThrow('Injected fault');
      const newVault = await createTestVault();

      const result = await importFrom(newVault, root);

      expect(await listPostIds(newVault)).toEqual([PHOTO_ID]);
      expect(result).toMatchObject({copiedCount: 1, skippedCount: 0});
    },
  );
});

describe('the only copy of a media file', () => {
  test('stays importable after Remove media', async () => {
    const {vault, root} = await createExportedVault([PHOTO_ID]);
    await removeMedia(vault, [PHOTO_ID]);
    await exportTo(vault, root);

    await importFrom(vault, root);

    expect(listMediaFileNames(vault)).toHaveLength(1);
  });

  test('survives an export from a vault that lost the post', async () => {
    const {vault, root, exportRoot} = await createExportedVault([
      PHOTO_ID,
      TEXT_ID,
    ]);
    await removeMedia(vault, [PHOTO_ID]);
    await removePostRows(vault, [PHOTO_ID]);

    const {directoryName} = await exportTo(vault, root);

    expect(directoryName).toBe('Nuthatch vault 2');
    expect(listExportedMedia(exportRoot)).toHaveLength(1);
  });

  test("survives another phone's export", async () => {
    const {root, exportRoot} = await createExportedVault([PHOTO_ID]);
    const content = readAllFiles(exportRoot);

    await exportTo(await createTestVault({postIds: [TEXT_ID]}), root);

    expect(readAllFiles(exportRoot) === content).toBe(true);
  });

  test("survives a collection's export", async () => {
    const {vault, root, exportRoot} = await createExportedVault([
      PHOTO_ID,
      TEXT_ID,
    ]);
    const {id} = await addToNamedCollection(vault, [TEXT_ID], 'Ideas');
    const content = readAllFiles(exportRoot);

    await exportTo(vault, root, {collectionId: id});

    expect(readAllFiles(exportRoot) === content).toBe(true);
  });

  test('survives an empty installation, which cannot export', async () => {
    const {root} = await createExportedVault([PHOTO_ID]);

    await expect(exportTo(await createTestVault(), root)).rejects.toThrow(
      'There are no posts to export.',
    );
  });
});

describe('an exported collection', () => {
  test('holds nothing of other posts, tags or collections', async () => {
    const vault = await createTestVault({postIds: [PHOTO_ID, TWO_PHOTOS_ID]});
    const root = createTemporaryDirectory();
    const {id} = await addToNamedCollection(
      vault,
      [PHOTO_ID, TWO_PHOTOS_ID],
      'Lakes',
    );
    await addToNamedCollection(vault, [PHOTO_ID], 'private collection');
    await addTagsToPosts(vault, [TWO_PHOTOS_ID], ['private tag']);
    await exportTo(vault, root, {collectionId: id});
    await removePostsFromCollection(vault, [TWO_PHOTOS_ID], id);

    await exportTo(vault, root, {collectionId: id});

    expect(
      readAllFiles(root).match(
        `${TWO_PHOTOS_ID}|private (tag|collection)`,
      )?.[0],
    ).toBeUndefined();
    expect(listFiles(`${root}/Nuthatch collection Lakes/avatars`)).toHaveLength(
      1,
    );
  });

  test('gets a directory name without path characters', async () => {
    const vault = await createTestVault({postIds: [TEXT_ID]});
    const root = createTemporaryDirectory();
    const {id} = await addToNamedCollection(vault, [TEXT_ID], '../../a:b\\旅');

    await exportTo(vault, root, {collectionId: id});

    expect(fs.readdirSync(root)).toEqual(['Nuthatch collection a b 旅']);
  });
});
