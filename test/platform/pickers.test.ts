import fs from 'node:fs';
import {createDocumentTreeDrive} from '../../lib/Platform/Files/documentTreeDrive';
import {createFilePicker} from '../../lib/Platform/Files/filePicker';
import {
  createAndroidSaveToFiles,
  createIosSaveToFiles,
} from '../../lib/Platform/Files/saveToFiles';
import {createTemporaryDirectory} from '../support/testVault';
import {createNativeError, createStorage} from './fakes/device';
import {createDocumentTree, TREE_URI} from './fakes/documentTree';
import {writeFiles} from './fakes/nativeFiles';

const rejectAsCancelled = () =>
  Promise.reject(createNativeError('OPERATION_CANCELED'));

const createPicker = (overrides = {}) => ({
  pickDirectory: jest.fn(async () => ({
    uri: TREE_URI,
    bookmarkStatus: 'success',
  })),
  releaseLongTermAccess: jest.fn(async () => []),
  saveDocuments: jest.fn(async () => [{uri: 'content://saved', error: null}]),
  isKnownType: ({value}) => ({mimeType: {gif: 'image/gif'}[value] ?? null}),
  ...overrides,
});

describe('the file picker', () => {
  const createAdapter = overrides =>
    createFilePicker({
      picker: createPicker(overrides),
      cacheDirectory: '/cache',
      copyUri: async () => {},
      openDirectory: async () => null,
    });

  test('returns no files on cancel', async () => {
    expect(await createAdapter({pick: rejectAsCancelled}).pickFiles()).toEqual(
      [],
    );
  });

  test('returns no directory on cancel', async () => {
    const filePicker = createAdapter({pickDirectory: rejectAsCancelled});

    expect(await filePicker.pickDirectory()).toBeNull();
  });

  test('rejects on any other error', async () => {
    const pick = () => Promise.reject(createNativeError('NULL_PRESENTER'));

    await expect(createAdapter({pick}).pickFiles()).rejects.toThrow(
      'NULL_PRESENTER',
    );
  });

  test('copies two files of one name to different paths', async () => {
    const pick = async () => [
      {uri: 'content://1', name: 'like.js'},
      {uri: 'content://2', name: 'like.js'},
    ];

    const [first, second] = await createAdapter({pick}).pickFiles();

    expect(first.path).not.toBe(second.path);
  });
});

describe("Android's cloud directory", () => {
  const createModules = (overrides = {}) => ({
    picker: createPicker(overrides),
    documentTree: createDocumentTree(createTemporaryDirectory()),
    storage: createStorage(),
  });

  test('is unavailable before one is picked', async () => {
    const drive = createDocumentTreeDrive(createModules());

    expect(await drive.openDirectory()).toBeNull();
  });

  test('opens after a relaunch', async () => {
    const modules = createModules();
    await createDocumentTreeDrive(modules).requestAccess();

    const directory = await createDocumentTreeDrive(modules).openDirectory();

    expect(await directory.listNames('')).toEqual([]);
  });

  test('is unavailable after its grant is revoked', async () => {
    const modules = createModules();
    const drive = createDocumentTreeDrive(modules);
    await drive.requestAccess();
    modules.documentTree.getRootDirectory.mockResolvedValue(null);

    expect(await drive.openDirectory()).toBeNull();
  });

  test('is refused when its grant cannot persist', async () => {
    const pickDirectory = async () => ({bookmarkStatus: 'error'});
    const drive = createDocumentTreeDrive(createModules({pickDirectory}));

    await expect(drive.requestAccess()).rejects.toThrow('not persisted');
  });

  test('keeps its grant when it is picked again', async () => {
    const modules = createModules();
    const drive = createDocumentTreeDrive(modules);

    await drive.requestAccess();
    await drive.requestAccess();

    expect(modules.picker.releaseLongTermAccess).not.toHaveBeenCalled();
  });

  test('releases its grant when another one is picked', async () => {
    const modules = createModules();
    const drive = createDocumentTreeDrive(modules);
    await drive.requestAccess();
    modules.picker.pickDirectory.mockResolvedValue({uri: 'content://other'});

    await drive.requestAccess();

    expect(modules.picker.releaseLongTermAccess).toHaveBeenCalledWith([
      TREE_URI,
    ]);
  });
});

describe('saving to Files', () => {
  test('is false on cancel', async () => {
    const save = createIosSaveToFiles(
      createPicker({saveDocuments: rejectAsCancelled}),
    );

    expect(await save(['/cache/a.gif'])).toBe(false);
  });

  test('gives the Android dialog the name and type of a single file', async () => {
    const picker = createPicker();

    await createAndroidSaveToFiles(picker, null)(['/cache/demo_1_1.gif']);

    expect(picker.saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/demo_1_1.gif'],
      fileName: 'demo_1_1.gif',
      mimeType: 'image/gif',
    });
  });

  test('rejects when Android resolves with an error member', async () => {
    const saveDocuments = async () => [{error: 'No data was copied'}];
    const save = createAndroidSaveToFiles(createPicker({saveDocuments}), null);

    await expect(save(['/cache/a.gif'])).rejects.toThrow('No data was copied');
  });

  test('never replaces a file in the picked Android directory', async () => {
    const cache = createTemporaryDirectory();
    const picked = createTemporaryDirectory();
    writeFiles(cache, {a: 'new', b: 'new'});
    writeFiles(picked, {a: 'old'});
    const save = createAndroidSaveToFiles(
      createPicker(),
      createDocumentTree(picked),
    );

    await save([`${cache}/a`, `${cache}/b`]);

    expect(fs.readdirSync(picked)).toEqual(['a', 'a (1)', 'b']);
  });
});
