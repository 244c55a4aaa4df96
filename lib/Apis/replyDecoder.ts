import type {RefusalReason} from '../../types/post';
import type {FetchResult, PostContent} from '../../types/postSource';
import {listNestedObjects} from './jsonAccess';
import {getStatusId, normalizePost} from './postNormalizer';
import {getNote} from './postText';
import {classifyRefusal, selectRefusal} from './refusals';
import {extractPayloads} from './replyPayloads';

export const MAX_REPLY_BYTES = 10 * 1024 * 1024;

const LOGIN_PATH_PATTERN = '/(?:i/flow/login|i/jf/onboarding|login)\\b';
const LOGIN_URL_REGEXP = new RegExp(`^[^?]*${LOGIN_PATH_PATTERN}`);

/** Every logged-out page links to the login page, so only a page that names it as its own URL is one. */
const LOGIN_PAGE_REGEXP = new RegExp(
  `(?:"og:url" content|"canonical" href)="[^"?]{0,50}${LOGIN_PATH_PATTERN}`,
);

const BLOCK_PAGE_REGEXP =
  /<title>(?:Just a moment|Attention Required)|_cf_chl_opt|cf-error-details/;

export const isLoginUrl = (url: string): boolean => LOGIN_URL_REGEXP.test(url);

/** X loads this script for every visitor without a session, whether or not the post is readable. */
export const isLoggedOutPage = (html: string): boolean =>
  html.includes('entry-client-logged-out') || LOGIN_PAGE_REGEXP.test(html);

interface PostCopy {
  content: PostContent;
  /** The number of parts that a reduced copy can lack. */
  partCount: number;
  memberCount: number;
}

const readPostCopy = (tweet: object): PostCopy[] => {
  const content = normalizePost(tweet);
  if (!content?.post.authorHandle) {
    return [];
  }
  const {quotedPost, article} = content.post;
  const parts = [
    getNote(tweet),
    article,
    quotedPost,
    ...content.media,
    ...(quotedPost?.media ?? []),
  ];
  return [
    {
      content,
      partCount: parts.filter(Boolean).length,
      memberCount: Object.keys(tweet).length,
    },
  ];
};

/** A reply also holds other posts, id-only stubs and reduced copies of the requested post. */
const findMostCompleteCopy = (
  payloads: object[],
  statusId: string,
): PostContent | undefined =>
  listNestedObjects(payloads)
    .filter(object => getStatusId(object) === statusId)
    .flatMap(readPostCopy)
    .filter(({content}) => content.post.id === statusId)
    .sort(
      (first, second) =>
        second.partCount - first.partCount ||
        second.memberCount - first.memberCount,
    )[0]?.content;

const classifyPage = (html: string): RefusalReason => {
  if (LOGIN_PAGE_REGEXP.test(html)) {
    return 'auth_required';
  }
  return BLOCK_PAGE_REGEXP.test(html) ? 'network' : 'unsupported';
};

/** Reads the post `statusId` from pages, GraphQL replies and embed replies, taken together. Never throws. */
export const decodePostReplies = (
  replyTexts: string[],
  statusId: string,
): FetchResult => {
  const texts = replyTexts.filter(text => text.length <= MAX_REPLY_BYTES);
  const payloads = texts.flatMap(extractPayloads);
  const content = findMostCompleteCopy(payloads, statusId);
  if (content) {
    return {outcome: 'post', ...content};
  }
  return {
    outcome: selectRefusal([
      ...payloads.map(payload => classifyRefusal(payload, statusId)),
      ...texts.map(classifyPage),
    ]),
  };
};

export const decodePostReply = (
  replyText: string,
  statusId: string,
): FetchResult => decodePostReplies([replyText], statusId);
