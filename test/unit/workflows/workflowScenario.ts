import fs from 'node:fs';
import {SAMPLE_POSTS} from '../../../dev/samples/samplePosts';
import {DEFAULT_QUERY} from '../../../lib/Helpers/defaultQuery';
import {derivePostState} from '../../../lib/Helpers/postState';
import {getPosts} from '../../../lib/Services/Posts/readPosts';
import {FETCH_INTERVAL_MS} from '../../../lib/Services/Queues/fetchQueue';
import {countPosts} from '../../../lib/Services/Search/searchPosts';
import {
  advanceTime,
  createTestDependencies,
  launchTestVault,
  listPostIds,
  type TestVault,
} from '../../support/testVault';

const {onePhoto, textOnly, twoPhotos} = SAMPLE_POSTS;

/** By the status id modulo 4. `null` is a post that X no longer has. */
const SAMPLES_BY_REMAINDER = [null, textOnly, onePhoto, twoPhotos];

/** `count` consecutive status ids, of which every fourth, the first included, is not found. */
export const createStatusIds = (count: number) =>
  Array.from({length: count}, (_, index) => String(1000 + index));

/** A vault whose `PostSource` has an invented post for any status id. */
export const createWorkflowVault = async () => {
  const dependencies = await createTestDependencies();
  const fetchPost = async (id: string) => {
    const sample = SAMPLES_BY_REMAINDER[Number(id) % 4];
    if (!sample) {
      return {outcome: 'not_found'};
    }
    const result = await dependencies.postSource.fetchPost(sample.statusId);
    return {...result, post: {...result.post, id}};
  };
  const {mediaHosts} = dependencies.postSource;
  return launchTestVault({
    ...dependencies,
    postSource: {mediaHosts, fetchPost},
  });
};

export const advanceFetchIntervals = async (
  vault: TestVault,
  intervalCount: number,
) => {
  for (let index = 0; index < intervalCount; index += 1) {
    await advanceTime(vault, FETCH_INTERVAL_MS);
  }
};

export const countSearchResults = (vault: TestVault, searchText: string) =>
  countPosts(vault, {...DEFAULT_QUERY, searchText});

export const countPostsByState = async (vault: TestVault) => {
  const rows = await vault.database.query(
    'SELECT state, count(*) AS postCount FROM posts GROUP BY state',
  );
  return Object.fromEntries(rows.map(row => [row.state, row.postCount]));
};

/** Each selects no row once the queues are empty. */
const INVARIANT_QUERIES = {
  'remaining fetch job': 'SELECT id FROM fetch_jobs',
  'remaining download job': 'SELECT id FROM download_jobs',
  'remaining removal': 'SELECT fileName FROM media_removals',
  'unindexed post': 'SELECT postRowId FROM search_stale',
  'unpurged post': 'SELECT id FROM posts WHERE deleted',
  'unfetched post': `SELECT id FROM posts WHERE fetchOutcome IN ('pending', 'network')`,
  'unqueued media': `SELECT postId FROM media_items JOIN posts ON posts.id = postId
    WHERE status = 'downloading' OR (status = 'pending' AND isArchiveRequested)`,
  'absent thumbnail':
    'SELECT postId FROM media_items WHERE thumbnailPath IS NULL',
  'tombstone of a saved post':
    'SELECT postId FROM tombstones JOIN posts ON id = postId',
  'foreign key violation': 'PRAGMA foreign_key_check',
};

const findRowViolations = async ({database}: TestVault) => {
  const violations = [];
  for (const [name, sql] of Object.entries(INVARIANT_QUERIES)) {
    const rows = await database.query(sql);
    violations.push(...rows.map(row => `${name}: ${JSON.stringify(row)}`));
  }
  return violations;
};

const findFileViolations = async (
  {database, directories}: TestVault,
  posts,
) => {
  const keptPosts = await database.query(
    'SELECT postId FROM tombstones WHERE isMediaKept',
  );
  const expectedNames = posts
    .flatMap(post => post.media.map(item => item.localPath))
    .filter(name => name !== null);
  const presentNames = fs
    .readdirSync(directories.media)
    .filter(
      name => !keptPosts.some(({postId}) => name.startsWith(`${postId}_`)),
    );
  return [
    ...expectedNames
      .filter(name => !presentNames.includes(name))
      .map(name => `absent file: ${name}`),
    ...presentNames
      .filter(name => !expectedNames.includes(name))
      .map(name => `orphaned file: ${name}`),
    ...posts
      .filter(post => post.fetchOutcome === 'fetched')
      .filter(post => !fs.existsSync(`${directories.posts}/${post.id}.json`))
      .map(post => `absent post file: ${post.id}`),
  ];
};

/** Describes each disagreement between the rows, states, jobs and files of a vault that has no work left. */
export const findInvariantViolations = async (vault: TestVault) => {
  const posts = await getPosts(vault, await listPostIds(vault));
  return [
    ...(await findRowViolations(vault)),
    ...(await findFileViolations(vault, posts)),
    ...posts
      .filter(post => post.state !== derivePostState(post).state)
      .map(post => `stale state: ${post.id}`),
  ];
};
