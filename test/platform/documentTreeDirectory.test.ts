import fs from 'node:fs';
import {openDocumentTreeDirectory} from '../../lib/Platform/Files/documentTreeDirectory';
import {createTemporaryDirectory} from '../support/testVault';
import {createDocumentTree, TREE_URI} from './fakes/documentTree';
import {writeFiles} from './fakes/nativeFiles';

const openTree = async (files: Record<string, string> = {}) => {
  const rootPath = createTemporaryDirectory();
  const localDirectory = createTemporaryDirectory();
  writeFiles(rootPath, files);
  writeFiles(localDirectory, {source: 'new'});
  const documentTree = createDocumentTree(rootPath);
  const directory = await openDocumentTreeDirectory(documentTree, TREE_URI);
  const sourcePath = `${localDirectory}/source`;
  return {directory, documentTree, localDirectory, rootPath, sourcePath};
};

test('a copy creates its parent directories', async () => {
  const {directory, rootPath, sourcePath} = await openTree();

  await directory.copyFromLocal(sourcePath, 'a/b/c.json');

  expect(fs.readFileSync(`${rootPath}/a/b/c.json`, 'utf8')).toBe('new');
});

test('a copy replaces a longer file completely', async () => {
  const {directory, rootPath, sourcePath} = await openTree({a: 'older text'});

  await directory.copyFromLocal(sourcePath, 'a');

  expect(fs.readFileSync(`${rootPath}/a`, 'utf8')).toBe('new');
});

test('a copied file has its size', async () => {
  const {directory, sourcePath} = await openTree();

  await directory.copyFromLocal(sourcePath, 'a');

  expect(await directory.getFileSize('a')).toBe(3);
});

test('200 concurrent copies list each directory once', async () => {
  const {directory, documentTree, rootPath, sourcePath} = await openTree();

  await Promise.all(
    Array.from({length: 200}, (_, index) =>
      directory.copyFromLocal(sourcePath, `media/${index}.jpg`),
    ),
  );

  expect(fs.readdirSync(`${rootPath}/media`)).toHaveLength(200);
  expect(documentTree.listDocuments).toHaveBeenCalledTimes(2);
});

test('a file is copied to a local path', async () => {
  const {directory, localDirectory} = await openTree({'a/b.json': 'text'});

  await directory.copyToLocal('a/b.json', `${localDirectory}/my copy`);

  expect(fs.readFileSync(`${localDirectory}/my copy`, 'utf8')).toBe('text');
});

test('copying an absent file rejects', async () => {
  const {directory, localDirectory} = await openTree();

  await expect(
    directory.copyToLocal('a/b', `${localDirectory}/copy`),
  ).rejects.toThrow('Document not found');
});

test('an absent directory has no names', async () => {
  const {directory} = await openTree();

  expect(await directory.listNames('a/b')).toEqual([]);
});

test('a listing shows what another phone added since the last one', async () => {
  const {directory, rootPath} = await openTree();
  await directory.listNames('');
  writeFiles(rootPath, {added: ''});

  expect(await directory.listNames('')).toEqual(['added']);
});

test('a directory that is created again has none of its former files', async () => {
  const {directory, sourcePath} = await openTree({'a/b/old': 'text'});
  await directory.getFileSize('a/b/old');

  await directory.remove('a');
  await directory.copyFromLocal(sourcePath, 'a/b/new');

  expect(await directory.getFileSize('a/b/old')).toBeNull();
});

test('removing an absent path resolves', async () => {
  const {directory} = await openTree();

  await expect(directory.remove('a/b')).resolves.toBeUndefined();
});

test('a name that was taken since the listing rejects and leaves no renamed copy', async () => {
  const {directory, rootPath, sourcePath} = await openTree();
  await directory.listNames('');
  writeFiles(rootPath, {a: 'other phone'});

  await expect(directory.copyFromLocal(sourcePath, 'a')).rejects.toThrow(
    'renamed',
  );

  expect(fs.readdirSync(rootPath)).toEqual(['a']);
});
