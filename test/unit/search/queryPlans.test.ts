import {listCollections} from '../../../lib/Services/Organizing/collections';
import {countPostsByDay} from '../../../lib/Services/Search/calendarCounts';
import {listPostIds} from '../../../lib/Services/Search/searchPosts';
import type {Vault} from '../../../lib/Services/Vault/vault';
import {ALL_SORTS} from '../../support/searchOracle';
import {buildQuery, createVaultWithPosts} from './searchScenario';

/** The plans of the queries that `work` runs. As on the phone, there is no ANALYZE data. */
const explainQueries = async (work: (vault: Vault) => Promise<unknown>) => {
  const vault = await createVaultWithPosts();
  const details: string[] = [];
  const query = async (sql, parameters) => {
    const steps = await vault.database.query<{detail: string}>(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );
    details.push(...steps.map(step => step.detail));
    return vault.database.query(sql, parameters);
  };
  await work({...vault, database: {...vault.database, query}});
  return details.join('\n');
};

test.each(ALL_SORTS)(
  'a deep page by $field, $direction, is one index seek and no sort',
  async sort => {
    const plan = await explainQueries(vault =>
      listPostIds(vault, buildQuery({sort}), {cursor: ['2'], limit: 30}),
    );

    expect(plan).toMatch(
      /SEARCH posts USING .*INDEX posts_by_\w+ \(<expr>[<>]\?\)/,
    );
    expect(plan).not.toContain('TEMP B-TREE');
  },
);

test('few candidates are read by row id', async () => {
  const plan = await explainQueries(vault =>
    listPostIds(vault, buildQuery({searchText: 'heron'}), {limit: 30}),
  );

  expect(plan).toContain('SEARCH posts USING INTEGER PRIMARY KEY');
  expect(plan).not.toContain('SCAN search_documents');
});

test('the calendar seeks to each day', async () => {
  const plan = await explainQueries(vault =>
    countPostsByDay(vault, buildQuery({}), {
      field: 'savedAt',
      month: '2026-05',
    }),
  );

  expect(plan).toContain('posts_by_saved_at (<expr>>? AND <expr><?)');
});

test('covers come from the index of media with thumbnails', async () => {
  expect(await explainQueries(listCollections)).toContain(
    'media_items_with_thumbnail (postId=?)',
  );
});
