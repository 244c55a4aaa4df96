import fs from 'node:fs';
import {createDatabaseDriver} from '../../lib/Platform/databaseDriver';
import {createNativeFiles, writeFiles} from './fakes/nativeFiles';

const createDriver = (files: Record<string, string> = {}) => {
  const {fileSystem, root} = createNativeFiles({isIos: false});
  const directory = `${root}/data/database`;
  writeFiles(directory, files);
  const execute = jest.fn(async () => ({rows: [{id: '1'}], rowsAffected: 2}));
  const open = jest.fn(() => ({execute}));
  const driver = createDatabaseDriver(open, fileSystem);
  return {directory, driver, execute, open};
};

test('the attach path names the file that op-sqlite opens', async () => {
  const {driver, open} = createDriver();

  await driver.open('vault.sqlite');

  const [{location, name}] = open.mock.calls[0];
  expect(driver.getAttachPath('vault.sqlite')).toBe(`${location}/${name}`);
});

test('a statement returns its rows and its change count', async () => {
  const connection = await createDriver().driver.open('vault.sqlite');

  expect(await connection.execute('DELETE FROM posts RETURNING id')).toEqual({
    rows: [{id: '1'}],
    changedRowCount: 2,
  });
});

test('the size includes the write-ahead log', async () => {
  const {driver} = createDriver({a: '123', 'a-wal': '45', 'a-shm': '6'});

  expect(await driver.getSize('a')).toBe(5);
});

test('an absent database has size 0', async () => {
  expect(await createDriver().driver.getSize('a')).toBe(0);
});

test('a rename moves the write-ahead log too', async () => {
  const {directory, driver} = createDriver({a: 'main', 'a-wal': 'log'});

  await driver.rename('a', 'b');

  expect(fs.readdirSync(directory)).toEqual(['b', 'b-wal']);
});

test('a rename never replaces a database, although Android would', async () => {
  const {directory, driver} = createDriver({a: 'first', b: 'second'});

  await expect(driver.rename('a', 'b')).rejects.toThrow('already exists');

  expect(fs.readFileSync(`${directory}/b`, 'utf8')).toBe('second');
});

test('a removal leaves the other databases', async () => {
  const {directory, driver} = createDriver({a: '', 'a-wal': '', b: ''});

  await driver.remove('a');

  expect(fs.readdirSync(directory)).toEqual(['b']);
});
