import {createNativeFiles, writeFiles} from './fakes/nativeFiles';

test('an absent directory has no names', async () => {
  const {fileSystem, root} = createNativeFiles();

  expect(await fileSystem.listNames(`${root}/absent`)).toEqual([]);
});

test('an unreadable directory rejects instead of looking empty', async () => {
  const {fileSystem, fileAccess, root} = createNativeFiles();
  fileAccess.ls = () => Promise.reject(new Error('Failed to list'));

  await expect(fileSystem.listNames(root)).rejects.toThrow('Failed to list');
});

test('an absent file has no size', async () => {
  const {fileSystem, root} = createNativeFiles();

  expect(await fileSystem.getFileSize(`${root}/absent`)).toBeNull();
});

test('removing an absent path resolves', async () => {
  const {fileSystem, root} = createNativeFiles();

  await expect(fileSystem.remove(`${root}/absent`)).resolves.toBeUndefined();
});

test('a failed removal rejects', async () => {
  const {fileSystem, fileAccess, root} = createNativeFiles();
  writeFiles(root, {'a.mp4': 'video'});
  fileAccess.unlink = () => Promise.reject(new Error('Failed to unlink'));

  await expect(fileSystem.remove(`${root}/a.mp4`)).rejects.toThrow(
    'Failed to unlink',
  );
});

test('the iOS share queue is in the App Group container', async () => {
  const {fileSystem, root} = createNativeFiles({isIos: true});

  expect(await fileSystem.getShareQueueDirectory()).toBe(
    `${root}/group.com.nuthatch.vault/share-queue`,
  );
});

test('the Android share queue is in the files directory', async () => {
  const {fileSystem, root} = createNativeFiles({isIos: false});

  expect(await fileSystem.getShareQueueDirectory()).toBe(
    `${root}/data/share-queue`,
  );
});

test('the no-backup directory is excluded from iOS backups', async () => {
  const {fileSystem, reactNativeFs} = createNativeFiles();

  const path = await fileSystem.getNoBackupDirectory();

  expect(reactNativeFs.mkdir).toHaveBeenCalledWith(path, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a file URI escapes reserved characters', () => {
  const {fileSystem} = createNativeFiles();

  expect(fileSystem.getFileUri('/a b/#1?.mp4')).toBe(
    'file:///a%20b/%231%3F.mp4',
  );
});
