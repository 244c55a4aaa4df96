import {storeContentRecords} from '../../../lib/Database/postContent';
import {insertPosts} from '../../../lib/Database/postWrites';
import {DEFAULT_QUERY, EMPTY_FILTER} from '../../../lib/Helpers/defaultQuery';
import {buildMediaId} from '../../../lib/Helpers/fileNames';
import {buildStatusUrl} from '../../../lib/Helpers/statusLinks';
import {startSearchIndexing} from '../../../lib/Services/Search/searchIndexing';
import {listPostIds} from '../../../lib/Services/Search/searchPosts';
import {loadSettings} from '../../../lib/Services/settings';
import {openVault} from '../../../lib/Services/Vault/openVault';
import {updatePosts} from '../../../lib/Services/Vault/updatePosts';
import type {Vault} from '../../../lib/Services/Vault/vault';
import {
  ContentLevel,
  type ContentRecord,
  type MediaRecord,
} from '../../../types/content';
import type {PostFilter, PostQuery} from '../../../types/postQuery';
import {createTestDependencies, registerCleanup} from '../../support/testVault';

export interface TestPost extends Partial<Omit<ContentRecord, 'media'>> {
  id: string;
  savedAt?: string;
  media?: Partial<MediaRecord>[];
}

const buildRecord = ({media = [], ...fields}: TestPost): ContentRecord => ({
  url: buildStatusUrl(fields.id, fields.authorHandle ?? 'demo'),
  contentLevel: ContentLevel.complete,
  authorHandle: 'demo',
  authorName: '',
  avatarUrl: null,
  text: '',
  postedAt: null,
  quotedPost: null,
  article: null,
  hasUnsupportedMedia: false,
  ...fields,
  media: media.map((item, index) => ({
    id: buildMediaId(fields.id, String(index)),
    kind: 'image',
    remoteUrl: '',
    thumbnailUrl: null,
    width: 0,
    height: 0,
    durationSec: null,
    altText: '',
    isQuoted: false,
    ...item,
  })),
});

/** Inserts the post, or replaces its content as a refetch does. */
export const storePost = (vault: Vault, post: TestPost) =>
  updatePosts(vault, [post.id], async transaction => {
    const record = buildRecord(post);
    await insertPosts(
      transaction,
      [{statusId: post.id, url: record.url}],
      post.savedAt ?? '2026-06-15T12:00:00.000Z',
    );
    await storeContentRecords(transaction, [record]);
  });

/** A vault of invented posts with no background task, so nothing is indexed unless a test asks. */
export const createVaultWithPosts = async (posts: TestPost[] = []) => {
  const dependencies = await createTestDependencies();
  const vault = await openVault(dependencies, await loadSettings(dependencies));
  registerCleanup(vault.close);
  for (const post of posts) {
    await storePost(vault, post);
  }
  return vault as Vault & typeof dependencies;
};

export const createVaultWithIds = (...postIds: string[]) =>
  createVaultWithPosts(postIds.map(id => ({id})));

export const buildQuery = ({
  filter,
  ...members
}: Partial<Omit<PostQuery, 'filter'>> & {filter?: Partial<PostFilter>}) => ({
  ...DEFAULT_QUERY,
  ...members,
  filter: {...EMPTY_FILTER, ...filter},
});

/** Follows the cursors to the end. */
export const readAllPages = async (
  vault: Vault,
  query: PostQuery,
  limit = 2,
) => {
  const postIds: string[] = [];
  let cursor = null;
  do {
    const page = await listPostIds(vault, query, {cursor, limit});
    postIds.push(...page.postIds);
    cursor = page.nextCursor;
  } while (cursor);
  return postIds;
};

export const searchPosts = (vault: Vault, searchText: string) =>
  readAllPages(vault, buildQuery({searchText}));

export const filterPosts = (vault: Vault, filter: Partial<PostFilter>) =>
  readAllPages(vault, buildQuery({filter}));

export const indexAllPosts = async (vault: Vault) => {
  const indexing = startSearchIndexing(vault);
  await indexing.waitUntilIdle();
  await indexing.stop();
};
