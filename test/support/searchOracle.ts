import {getPosts} from '../../lib/Services/Posts/readPosts';
import type {Vault} from '../../lib/Services/Vault/vault';
import type {Post} from '../../types/post';
import type {PostFilter, PostSort} from '../../types/postQuery';

// A brute-force definition of search. It shares no code with the app's search.

export const ALL_SORTS: PostSort[] = (
  ['savedAt', 'postedAt', 'rating'] as const
).flatMap(field => [
  {field, direction: 'descending'},
  {field, direction: 'ascending'},
]);

export const foldForOracle = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]|[\u064B-\u065F]|\u0670|\uFE0F/g, '')
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .normalize('NFC')
    .replace(/\s+/g, ' ');

export interface OraclePost extends Post {
  insertionIndex: number;
  /** The folded searchable fields, one a line. */
  foldedText: string;
}

const listSearchableFields = (post: Post) => [
  post.text,
  post.authorName,
  post.authorHandle && `@${post.authorHandle}`,
  post.url,
  post.note,
  post.article?.title,
  post.article?.previewText,
  post.quotedPost?.text,
  post.quotedPost?.authorName,
  post.quotedPost?.authorHandle && `@${post.quotedPost.authorHandle}`,
  ...post.media.map(item => item.altText),
  ...post.tags.map(tag => tag.name),
];

/** The posts that are not deleted, as the screens read them. */
export const loadOraclePosts = async (vault: Vault): Promise<OraclePost[]> => {
  const rows = await vault.database.query<{id: string}>(
    'SELECT id FROM posts ORDER BY rowId',
  );
  const posts = await getPosts(
    vault,
    rows.map(row => row.id),
  );
  return posts.map((post, insertionIndex) => ({
    ...post,
    insertionIndex,
    foldedText: listSearchableFields(post)
      .map(field => foldForOracle(field ?? ''))
      .join('\n'),
  }));
};

/** `terms` are words or phrases. With `authorHandles`, a post must be by one of them. */
export const filterByText = (
  posts: readonly OraclePost[],
  terms: readonly string[],
  authorHandles: readonly string[] = [],
) => {
  const foldedTerms = terms.map(term => foldForOracle(term).trim());
  const foldedHandles = authorHandles.map(foldForOracle);
  return posts.filter(
    post =>
      foldedTerms.every(term => post.foldedText.includes(term)) &&
      (foldedHandles.length === 0 ||
        foldedHandles.includes(foldForOracle(post.authorHandle))),
  );
};

/** The Swedish date format is `YYYY-MM-DD`. */
const getOracleDay = (timestamp: string) =>
  new Date(timestamp).toLocaleDateString('sv');

const matchesDateRange = (post: Post, range: PostFilter['dateRange']) => {
  if (!range) {
    return true;
  }
  const timestamp = post[range.field];
  const day = timestamp && getOracleDay(timestamp);
  return day !== null && day >= range.firstDay && day <= range.lastDay;
};

export const matchesFilter = (post: Post, filter: PostFilter) =>
  (filter.mediaTypes.length === 0 ||
    filter.mediaTypes.some(type =>
      type === 'text'
        ? post.hasContent && post.media.length === 0
        : post.media.some(item => item.kind === type),
    )) &&
  (filter.rating === 'unrated'
    ? post.rating === 0
    : post.rating >= (filter.rating ?? 0)) &&
  (filter.tags === 'untagged'
    ? post.tags.length === 0
    : filter.tags.every(tagId => post.tags.some(tag => tag.id === tagId))) &&
  (filter.states.length === 0 || filter.states.includes(post.state)) &&
  (filter.collectionId === null ||
    post.collectionIds.includes(filter.collectionId)) &&
  (!filter.hasMedia || post.media.length > 0) &&
  (!filter.hasMissingMedia ||
    post.media.some(item => item.status === 'missing')) &&
  matchesDateRange(post, filter.dateRange);

const compareValues = (a, b) => Number(a > b) - Number(a < b);

export const sortPosts = (
  posts: readonly OraclePost[],
  {field, direction}: PostSort,
) => {
  const sign = direction === 'ascending' ? 1 : -1;
  return [...posts].sort(
    (a, b) =>
      Number(a[field] === null) - Number(b[field] === null) ||
      sign *
        (compareValues(a[field], b[field]) ||
          (field === 'rating' ? compareValues(a.savedAt, b.savedAt) : 0) ||
          a.insertionIndex - b.insertionIndex),
  );
};
