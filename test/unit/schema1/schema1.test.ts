import fs from 'node:fs';
import path from 'node:path';
import {openDatabase} from '../../../lib/Database/database';
import {migrateDatabase, MIGRATIONS} from '../../../lib/Database/migrations';
import {DEFAULT_QUERY} from '../../../lib/Helpers/defaultQuery';
import {
  buildAvatarFileName,
  buildMediaId,
} from '../../../lib/Helpers/fileNames';
import {restoreSnapshot} from '../../../lib/Services/Backups/restoreSnapshot';
import {repairVault} from '../../../lib/Services/Repair/repairVault';
import {listAllPostIds} from '../../../lib/Services/Search/searchPosts';
import {DATABASE_NAME} from '../../../lib/Services/Vault/openVault';
import EXPECTED_ROWS from '../../fixtures/schema1/rows.json';
import {createTestDependencies, registerCleanup} from '../../support/testVault';
import {openTestVault} from '../repair/openTestVault';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures/schema1');
const SNAPSHOT_ID = '93294a0b-ae9a-4bcd-9bad-5d7eb8c2c08a';
const FULL_POST_ID = '2140000000000000101';
const DELETED_POST_ID = '109';

const EXPECTED_POST = EXPECTED_ROWS.posts[0];

/** The columns that describe the phone that wrote the fixtures. */
const DEVICE_COLUMNS = [
  'rowId',
  'state',
  'failReason',
  'avatarPath',
  'status',
  'errorCode',
  'bytes',
  'localPath',
  'thumbnailPath',
];

const omitDeviceColumns = rows =>
  rows.map(row =>
    Object.fromEntries(
      Object.entries(row).filter(
        ([column]) => !DEVICE_COLUMNS.includes(column),
      ),
    ),
  );

const createDependenciesWithDatabase = async () => {
  const dependencies = await createTestDependencies();
  fs.cpSync(
    `${FIXTURE_DIRECTORY}/vault.sqlite`,
    `${dependencies.root}/databases/${DATABASE_NAME}`,
  );
  return dependencies;
};

/** An empty vault that then receives one directory of the fixtures. */
const openVaultWithFiles = async (name: 'snapshots' | 'posts') => {
  const vault = await openTestVault(await createTestDependencies());
  fs.cpSync(`${FIXTURE_DIRECTORY}/${name}`, vault.directories[name], {
    recursive: true,
  });
  return vault;
};

const selectRows = (vault, table: string) =>
  vault.database.query(`SELECT * FROM ${table} ORDER BY 1, 2`);

test('the first migration still creates schema 1; a schema change needs a new migration', async () => {
  const {databaseDriver} = await createDependenciesWithDatabase();
  const releasedDatabase = await openDatabase(databaseDriver, DATABASE_NAME);
  const newDatabase = await openDatabase(databaseDriver, 'new.sqlite');
  registerCleanup(releasedDatabase.close);
  registerCleanup(newDatabase.close);
  const schemaSql = 'SELECT type, name, sql FROM sqlite_schema ORDER BY name';

  await migrateDatabase(newDatabase, MIGRATIONS.slice(0, 1));

  expect(await newDatabase.query(schemaSql)).toEqual(
    await releasedDatabase.query(schemaSql),
  );
});

describe('a database of schema 1', () => {
  test.each(Object.keys(EXPECTED_ROWS))(
    'opens with every field of %s',
    async table => {
      const vault = await openTestVault(await createDependenciesWithDatabase());

      expect(await selectRows(vault, table)).toMatchObject(
        EXPECTED_ROWS[table],
      );
    },
  );

  test('can be searched', async () => {
    const vault = await openTestVault(await createDependenciesWithDatabase());

    expect(
      await listAllPostIds(vault, {...DEFAULT_QUERY, searchText: 'birds'}),
    ).toEqual(['102', FULL_POST_ID]);
  });
});

describe('a snapshot of schema 1', () => {
  test.each([
    'posts',
    'media_items',
    'tags',
    'post_tags',
    'collections',
    'collection_posts',
  ])('restores every field of %s', async table => {
    const vault = await openVaultWithFiles('snapshots');
    const expectedRows = EXPECTED_ROWS[table].filter(
      row => ![row.id, row.postId].includes(DELETED_POST_ID),
    );

    await restoreSnapshot(vault, SNAPSHOT_ID, 'overwrite');

    expect(await selectRows(vault, table)).toMatchObject(
      omitDeviceColumns(expectedRows),
    );
  });
});

describe('a post file of format 1', () => {
  test('restores the post without the edits', async () => {
    const vault = await openVaultWithFiles('posts');

    await repairVault(vault);

    expect(await selectRows(vault, 'posts')).toMatchObject(
      omitDeviceColumns([
        {
          ...EXPECTED_POST,
          updatedAt: '1970-01-01T00:00:00.000Z',
          rating: 0,
          note: '',
          isArchiveRequested: 0,
        },
      ]),
    );
  });

  test('restores every field of the media', async () => {
    const vault = await openVaultWithFiles('posts');

    await repairVault(vault);

    expect(await selectRows(vault, 'media_items')).toMatchObject(
      omitDeviceColumns(
        EXPECTED_ROWS.media_items.filter(row => row.postId === FULL_POST_ID),
      ),
    );
  });
});

test('a media file keeps the id that schema 1 gave it', () => {
  expect(buildMediaId(FULL_POST_ID, 'clip')).toBe(
    'f2956725-d798-5394-8df6-b0591c8d77b6',
  );
});

test('an avatar keeps the file name that schema 1 gave it', () => {
  expect(buildAvatarFileName('https://example.test/ada.jpg')).toBe(
    '05102625-9ef8-5d6c-a20c-f56198c43b72.jpg',
  );
});
