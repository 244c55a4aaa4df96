import {createTestVault, listPostIds} from '../../support/testVault';

const INSERT_POST =
  "INSERT INTO posts (id, url, savedAt) VALUES (?, '', '2027-01-10T12:00:00.000Z')";

test('the database uses a write-ahead log', async () => {
  const {database} = await createTestVault();

  expect(await database.query('PRAGMA journal_mode')).toEqual([
    {journal_mode: 'wal'},
  ]);
});

test('foreign keys are enforced', async () => {
  const {database} = await createTestVault();

  await expect(
    database.run("INSERT INTO post_tags VALUES ('1', 'absent')"),
  ).rejects.toThrow('FOREIGN KEY');
});

test('a status id beyond 2^53 keeps every digit', async () => {
  const vault = await createTestVault({postIds: ['1899999999999999999']});

  expect(await listPostIds(vault)).toEqual(['1899999999999999999']);
});

test('a simultaneous write is not rolled back with a failing transaction', async () => {
  const vault = await createTestVault();

  await Promise.allSettled([
    vault.database.runTransaction(async transaction => {
      await transaction.run(INSERT_POST, ['1']);
      throw new Error('Injected failure');
    }),
    vault.database.run(INSERT_POST, ['2']),
  ]);

  expect(await listPostIds(vault)).toEqual(['2']);
});

test('a query does not see an open transaction', async () => {
  const vault = await createTestVault();
  let postIds;

  await vault.database
    .runTransaction(async transaction => {
      await transaction.run(INSERT_POST, ['1']);
      postIds = listPostIds(vault);
      throw new Error('Injected failure');
    })
    .catch(() => undefined);

  expect(await postIds).toEqual([]);
});

test('while writes are paused, queries run and see no new row', async () => {
  const vault = await createTestVault();

  const postIds = await vault.database.runWithWritesPaused(async () => {
    vault.database.run(INSERT_POST, ['1']);
    await listPostIds(vault);
    return listPostIds(vault);
  });

  expect(postIds).toEqual([]);
});
