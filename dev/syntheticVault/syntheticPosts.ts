import {buildMediaId} from '../../lib/Helpers/fileNames';
import {buildStatusUrl} from '../../lib/Helpers/statusLinks';
import {ContentLevel} from '../../types/content';
import type {MediaItem, MediaKind, Post} from '../../types/post';
import {repeat, type Random} from './random';
import {
  capitalizeWord,
  createLatinText,
  createLatinWord,
  createPostText,
  type Vocabulary,
} from './vocabulary';

const AUTHOR_COUNT = 5000;
const DAY_MS = 24 * 60 * 60 * 1000;
const FIRST_SAVED_AT_MS = Date.UTC(2022, 0, 1);
const SAVING_PERIOD_MS = 4 * 365 * DAY_MS;
const MAX_AGE_WHEN_SAVED_MS = 6 * 365 * DAY_MS;

type Author = Pick<Post, 'authorHandle' | 'authorName'>;

export interface SyntheticContext {
  random: Random;
  vocabulary: Vocabulary;
  authors: Author[];
}

export const createAuthors = (random: Random): Author[] =>
  repeat(AUTHOR_COUNT, () => {
    const names = repeat(2, () => createLatinWord(random));
    return {
      authorHandle: `${names.join('_').slice(0, 13)}${random.getInteger(100)}`,
      authorName: names.map(capitalizeWord).join(' '),
    };
  });

const createMediaKinds = (random: Random): MediaKind[] => {
  const percentile = random.getInteger(100);
  if (percentile < 25) {
    return ['video'];
  }
  if (percentile < 30) {
    return ['gif'];
  }
  const imageCount = percentile < 65 ? random.pickByRank([1, 2, 3, 4]) : 0;
  return repeat(imageCount, () => 'image');
};

/** No status is `done`, because the synthetic vault has no files. */
const pickMediaStatus = (random: Random): MediaItem['status'] =>
  random.isChance(0.97)
    ? 'pending'
    : random.pick(['missing', 'error'] as const);

/** A row of `media_items`. */
const createMediaRows = (
  {random, vocabulary}: SyntheticContext,
  postId: string,
) => {
  const status = pickMediaStatus(random);
  return createMediaKinds(random).map((kind, sortIndex) => {
    const key = `synthetic${postId}n${sortIndex}`;
    const imageUrl = `https://pbs.twimg.com/media/${key}?format=jpg`;
    return {
      id: buildMediaId(postId, key),
      postId,
      sortIndex,
      kind,
      status,
      errorCode: status === 'error' ? 'network' : null,
      width: 1280,
      height: 720,
      durationSec: kind === 'image' ? null : 3 + random.getInteger(120),
      remoteUrl:
        kind === 'image'
          ? `${imageUrl}&name=orig`
          : `https://video.twimg.com/tweet_video/${key}.mp4`,
      thumbnailUrl: `${imageUrl}&name=small`,
      altText: random.isChance(0.1)
        ? createLatinText(random, vocabulary, 8)
        : '',
    };
  });
};

const createContentColumns = (
  {random, vocabulary, authors}: SyntheticContext,
  savedAtMs: number,
) => {
  const postedAtMs = savedAtMs - random.getInteger(MAX_AGE_WHEN_SAVED_MS);
  return {
    ...random.pickByRank(authors),
    fetchOutcome: 'fetched',
    contentLevel: ContentLevel.complete,
    postedAt: new Date(postedAtMs).toISOString(),
    text: createPostText(random, vocabulary),
    quotedPost: random.isChance(0.08)
      ? {
          id: String(1 + random.getInteger(1e9)),
          ...random.pickByRank(authors),
          text: createPostText(random, vocabulary),
          postedAt: null,
        }
      : null,
  };
};

const createRefusalColumns = (random: Random) => ({
  authorHandle: '',
  authorName: '',
  fetchOutcome: random.pickByRank(['not_found', 'auth_required']),
  contentLevel: ContentLevel.none,
  postedAt: null,
  text: '',
  quotedPost: null,
});

/** The rows of the invented post at `postIndex`. `savedAt` grows with the index. */
export const createPostRows = (
  context: SyntheticContext,
  postIndex: number,
  postCount: number,
) => {
  const {random, vocabulary} = context;
  // The index in the last digits makes the id unique.
  const id = `15${String(random.getInteger(1e9)).padStart(9, '0')}${String(postIndex).padStart(8, '0')}`;
  const savedAtMs =
    FIRST_SAVED_AT_MS + Math.floor((SAVING_PERIOD_MS * postIndex) / postCount);
  const isRefused = random.isChance(0.02);
  const content = isRefused
    ? createRefusalColumns(random)
    : createContentColumns(context, savedAtMs);
  const media = isRefused ? [] : createMediaRows(context, id);
  const post = {
    id,
    url: buildStatusUrl(id, content.authorHandle),
    savedAt: new Date(savedAtMs).toISOString(),
    rating: random.isChance(0.3) ? 1 + random.getInteger(5) : 0,
    note: random.isChance(0.05) ? createLatinText(random, vocabulary, 10) : '',
    isArchiveRequested: Number(media.some(item => item.status !== 'pending')),
    ...content,
  };
  return {post, media};
};
