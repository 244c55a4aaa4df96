import {seedSyntheticVault} from '../../../dev/syntheticVault/seedSyntheticVault';
import {updateTrigramBatch} from '../../../lib/Database/Search/indexing';
import {ALL_SORTS} from '../../support/searchOracle';
import {expectOracleResults} from './oracleComparison';
import {createVaultWithPosts, indexAllPosts} from './searchScenario';

// These sizes exceed the thresholds at which a search changes from candidates to an index scan.

const YEARS = {firstDay: '2022-06-01', lastDay: '2025-06-01'};

const SEARCHES = [
  {terms: ['the']},
  {terms: ['e'], filter: {rating: 5}},
  {terms: ['coffee']},
  {terms: ['e', 'ب']},
  {terms: [], filter: {dateRange: {field: 'savedAt', ...YEARS}}},
  {terms: ['of'], filter: {dateRange: {field: 'postedAt', ...YEARS}}},
].flatMap(search => ALL_SORTS.map(sort => ({...search, sort, limit: 700})));

test('every search of 5,000 indexed posts equals the oracle', async () => {
  const vault = await createVaultWithPosts();
  await seedSyntheticVault(vault, {postCount: 5000, seed: 1});
  await indexAllPosts(vault);

  await expectOracleResults(vault, SEARCHES);
});

test('a search equals the oracle while indexing is unfinished', async () => {
  const vault = await createVaultWithPosts();
  await seedSyntheticVault(vault, {postCount: 2000, seed: 2});
  const search = {terms: ['coffee'], sort: ALL_SORTS[0], limit: 30};

  await expectOracleResults(vault, [search]);
  await updateTrigramBatch(vault.database);
  await expectOracleResults(vault, [search]);
});
