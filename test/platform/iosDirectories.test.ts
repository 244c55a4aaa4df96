import fs from 'node:fs';
import {basename, dirname} from 'node:path';
import {pathToFileURL} from 'node:url';
import {createICloudDrive} from '../../lib/Platform/Files/iCloudDrive';
import {openSecurityScopedDirectory} from '../../lib/Platform/Files/securityScopedDirectory';
import {createTemporaryDirectory} from '../support/testVault';
import {createInstantClock} from './fakes/device';
import {createNativeFiles, writeFiles} from './fakes/nativeFiles';

/** What iOS does when a download ends. In these tests a placeholder holds the item's content. */
const replacePlaceholder = (path: string) => {
  const placeholderPath = `${dirname(path)}/.${basename(path)}.icloud`;
  if (fs.existsSync(placeholderPath)) {
    fs.renameSync(placeholderPath, path);
  }
};

/** react-native-cloud-storage, which passes paths to FileManager and ignores placeholders. */
const createCloudStorage = (root: string) => ({
  isCloudAvailable: async () => true,
  exists: async path => fs.existsSync(`${root}/${path}`),
  readdir: async path => fs.readdirSync(`${root}/${path}`),
  stat: async path => fs.statSync(`${root}/${path}`),
  unlink: async path => fs.rmSync(`${root}/${path}`, {recursive: true}),
  uploadFile: async (path, localPath) =>
    fs.cpSync(localPath, `${root}/${path}`),
  downloadFile: async (path, localPath) =>
    fs.copyFileSync(`${root}/${path}`, localPath),
  triggerSync: async path => replacePlaceholder(`${root}/${path}`),
});

const openICloud = (root: string, overrides = {}) =>
  createICloudDrive(
    {...createCloudStorage(root), ...overrides},
    createInstantClock(),
  ).openDirectory();

const openPicked = (root: string, releaseSecureAccess = jest.fn()) =>
  openSecurityScopedDirectory(
    {
      fileSystem: createNativeFiles().fileSystem,
      fileCoordinator: {downloadItem: async path => replacePlaceholder(path)},
      releaseSecureAccess,
    },
    `${pathToFileURL(root).href}/`,
  );

describe.each([
  ['iCloud Drive', openICloud],
  ['a picked directory', openPicked],
])('%s', (_name, open) => {
  const openWithFiles = async (files: Record<string, string>) => {
    const local = createTemporaryDirectory();
    const root = `${local}/Mobile Documents`;
    writeFiles(root, files);
    writeFiles(local, {source: 'new'});
    return {directory: await open(root), local, root};
  };

  test('lists a placeholder under the name of its file', async () => {
    const {directory} = await openWithFiles({'.a.json.icloud': '', b: ''});

    expect(await directory.listNames('')).toEqual(['a.json', 'b']);
  });

  test('has no names before its first file is written', async () => {
    const {directory} = await openWithFiles({});

    expect(await directory.listNames('')).toEqual([]);
  });

  test('downloads a file before copying it', async () => {
    const {directory, local} = await openWithFiles({'a/.b.icloud': 'text'});

    await directory.copyToLocal('a/b', `${local}/copy`);

    expect(fs.readFileSync(`${local}/copy`, 'utf8')).toBe('text');
  });

  test('downloads a parent directory to reach a file', async () => {
    const {directory} = await openWithFiles({'.a.icloud/.b.icloud': 'text'});

    expect(await directory.getFileSize('a/b')).toBe(4);
  });

  test('has no size for an absent file', async () => {
    const {directory} = await openWithFiles({other: ''});

    expect(await directory.getFileSize('a/b')).toBeNull();
  });

  test('creates the parent directories of a copy', async () => {
    const {directory, local, root} = await openWithFiles({});

    await directory.copyFromLocal(`${local}/source`, 'a/b/c');

    expect(fs.readFileSync(`${root}/a/b/c`, 'utf8')).toBe('new');
  });

  test('replaces an existing file', async () => {
    const {directory, local, root} = await openWithFiles({a: 'old'});

    await directory.copyFromLocal(`${local}/source`, 'a');

    expect(fs.readFileSync(`${root}/a`, 'utf8')).toBe('new');
  });

  test('replaces a file that is not downloaded', async () => {
    const {directory, local, root} = await openWithFiles({'.a.icloud': 'old'});

    await directory.copyFromLocal(`${local}/source`, 'a');

    expect(fs.readdirSync(root)).toEqual(['a']);
  });

  test('removes a file that is not downloaded', async () => {
    const {directory, root} = await openWithFiles({'.a.icloud': ''});

    await directory.remove('a');

    expect(fs.readdirSync(root)).toEqual([]);
  });
});

test('an iCloud download that never ends rejects', async () => {
  const root = createTemporaryDirectory();
  writeFiles(root, {'.a.icloud': ''});
  const directory = await openICloud(root, {triggerSync: async () => {}});

  await expect(directory.copyToLocal('a', `${root}/copy`)).rejects.toThrow(
    'iCloud download timed out',
  );
});

test('iCloud Drive is unavailable without an account', async () => {
  const isCloudAvailable = async () => false;

  expect(await openICloud('/', {isCloudAvailable})).toBeNull();
});

test('iCloud Drive is unavailable without a container', async () => {
  const exists = () => Promise.reject(new Error('ERR_DIRECTORY_NOT_FOUND'));

  expect(await openICloud('/', {exists})).toBeNull();
});

test('a picked directory has its decoded name', () => {
  expect(openPicked('/Files/My Vault').name).toBe('My Vault');
});

test('a picked directory releases the URI that the picker returned', async () => {
  const releaseSecureAccess = jest.fn();

  await openPicked('/Files/My Vault', releaseSecureAccess).release();

  expect(releaseSecureAccess).toHaveBeenCalledWith([
    'file:///Files/My%20Vault/',
  ]);
});
