import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {createSnapshot} from '../../../lib/Services/Backups/createSnapshot';
import {getSnapshotDirectory} from '../../../lib/Services/Backups/localSnapshots';
import {writeManifest} from '../../../lib/Services/Backups/manifest';
import {restoreSnapshot} from '../../../lib/Services/Backups/restoreSnapshot';
import {deletePosts} from '../../../lib/Services/Posts/deletePosts';
import type {SnapshotManifest} from '../../../types/snapshot';
import {dumpTables, PHOTO_ID} from '../../support/backupFixtures';
import {createTestVault, type TestVault} from '../../support/testVault';

interface Target {
  vault: TestVault;
  directory: string;
  manifest: SnapshotManifest;
}

const editFile =
  (name: string, edit: (text: string) => string) =>
  ({directory}: Target) =>
    fs.writeFileSync(
      `${directory}/${name}`,
      edit(fs.readFileSync(`${directory}/${name}`, 'utf8')),
    );

/** Gives the edited manifest a valid checksum, so that only the later checks can refuse it. */
const editManifest =
  (edit: (manifest: SnapshotManifest) => unknown) =>
  ({vault, directory, manifest}: Target) => {
    edit(manifest);
    return writeManifest(vault, directory, manifest);
  };

/** Gives the edited part a valid size and checksum. */
const editPart =
  (tableIndex: number, edit: (text: string, columns: string[]) => string) =>
  (target: Target) => {
    const {columns, parts} = target.manifest.tables[tableIndex];
    const path = `${target.directory}/${parts[0].name}`;
    const text = edit(fs.readFileSync(path, 'utf8'), columns);
    fs.writeFileSync(path, text);
    return editManifest(() =>
      Object.assign(parts[0], {
        bytes: Buffer.byteLength(text),
        sha256: createHash('sha256').update(text).digest('hex'),
      }),
    )(target);
  };

const setValue = (tableIndex: number, column: string, value: unknown) =>
  editPart(tableIndex, (text, columns) => {
    const rows = JSON.parse(text);
    rows[0][columns.indexOf(column)] = value;
    return JSON.stringify(rows);
  });

const POSTS = 0;
const MEDIA_ITEMS = 1;
const PART = 'part-00001.json';
const MANIFEST = 'manifest.json';

const INCOMPLETE = 'a part is missing or cut short';
const ALTERED = 'was changed or damaged';
const FOREIGN = 'not a Nuthatch snapshot';
const OVERSIZED = 'over the limit of 16 MB';
const NEWER = 'made by a newer version';

const padToOversize = text => text.padEnd(16 * 1024 * 1024 + 1);

// prettier-ignore
const CASES: [string, (target: Target) => unknown, string][] = [
  ['a truncated part', editFile(PART, text => text.slice(0, -1)), INCOMPLETE],
  ['an absent part', ({directory}) => fs.rmSync(`${directory}/${PART}`), INCOMPLETE],
  ['a truncated manifest', editFile(MANIFEST, text => text.slice(0, 99)), INCOMPLETE],
  ['an absent manifest', ({directory}) => fs.rmSync(`${directory}/${MANIFEST}`), INCOMPLETE],
  ['an altered part', editFile(PART, text => text.replace('2027', '2028')), ALTERED],
  ['an altered date in the manifest', editFile(MANIFEST, text => text.replace('"2027-', '"2099-')), ALTERED],
  ["another app's manifest", editFile(MANIFEST, () => '{"name": "Other"}'), FOREIGN],
  ['an oversized part', editFile(PART, padToOversize), OVERSIZED],
  ['an oversized manifest', editFile(MANIFEST, padToOversize), OVERSIZED],
  ['a newer format', editFile(MANIFEST, text => text.replace('"formatVersion":1', '"formatVersion":2')), NEWER],
  ['a newer schema', editManifest(manifest => (manifest.schemaVersion += 1)), NEWER],
  ['a part name with a path', editManifest(({tables}) => (tables[POSTS].parts[0].name = `../${PART}`)), ALTERED],
  ['SQL as a table name', editManifest(({tables}) => (tables[POSTS].name = 'posts; DROP TABLE tags')), FOREIGN],
  ['SQL as a column name', editManifest(({tables}) => (tables[POSTS].columns[0] = 'id) --')), FOREIGN],
  ['an omitted table', editManifest(({tables}) => tables.pop()), FOREIGN],
  ['a wrong row count', editManifest(({tables}) => (tables[POSTS].parts[0].rowCount += 1)), ALTERED],
  ['a part that is not JSON', editPart(POSTS, () => '[[1,'), ALTERED],
  ['rows that are not arrays', editPart(POSTS, () => '[1, {"id": "3"}]'), ALTERED],
  ['a rating of 9', setValue(POSTS, 'rating', 9), ALTERED],
  ['text as a rating', setValue(POSTS, 'rating', 'five'), ALTERED],
  ['an invalid date', setValue(POSTS, 'savedAt', 'yesterday'), ALTERED],
  ['a date in another format', setValue(POSTS, 'updatedAt', 'now'), ALTERED],
  ['a link to another site', setValue(POSTS, 'url', 'https://example.test/'), ALTERED],
  ['a quoted post without text', setValue(POSTS, 'quotedPost', '{}'), ALTERED],
  ['a media id with a path', setValue(MEDIA_ITEMS, 'id', '../'.repeat(12)), ALTERED],
  ['media of an absent post', setValue(MEDIA_ITEMS, 'postId', '99'), ALTERED],
];

test.each(CASES)(
  'a snapshot with %s is refused with its cause, and the vault is unchanged',
  async (_description, damageSnapshot, expectedCause) => {
    const vault = await createTestVault({postIds: [PHOTO_ID, '2']});
    const manifest = await createSnapshot(vault);
    const directory = getSnapshotDirectory(vault, manifest.id);
    await damageSnapshot({vault, directory, manifest});
    await deletePosts(vault, ['2'], {shouldKeepMedia: false});
    const tables = await dumpTables(vault);

    await expect(
      restoreSnapshot(vault, manifest.id, 'overwrite'),
    ).rejects.toThrow(expectedCause);

    expect(await dumpTables(vault)).toEqual(tables);
  },
);

test.each(['../posts', '00000000-0000-4000-8000-000000000000'])(
  'the unknown snapshot id %s is refused',
  async snapshotId => {
    const vault = await createTestVault();

    await expect(restoreSnapshot(vault, snapshotId, 'merge')).rejects.toThrow(
      'This snapshot no longer exists',
    );
  },
);
