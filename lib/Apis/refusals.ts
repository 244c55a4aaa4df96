import type {RefusalReason} from '../../types/post';
import {
  getArray,
  getInteger,
  getString,
  getValue,
  isObject,
} from './jsonAccess';
import {unwrapTweet} from './postNormalizer';
import {listTimelineItems} from './timelines';

/** Strongest evidence first. `unsupported` remains when there is none. */
const REFUSAL_PRIORITY: RefusalReason[] = [
  'auth_required',
  'not_found',
  'network',
];

const ERROR_CODE_REFUSALS: Record<number, RefusalReason | undefined> = {
  32: 'auth_required', // Invalid session
  34: 'not_found',
  64: 'auth_required', // The viewer's account is suspended
  88: 'network', // Rate limit
  89: 'auth_required', // Expired session
  144: 'not_found',
  179: 'auth_required', // Not authorized to see the post
  326: 'auth_required', // The viewer's account is locked
  353: 'auth_required', // CSRF token mismatch
};

export const selectRefusal = (refusals: RefusalReason[]): RefusalReason =>
  REFUSAL_PRIORITY.find(reason => refusals.includes(reason)) ?? 'unsupported';

/** Classifies the English text of a tombstone, or the `reason` of `TweetUnavailable`. */
const classifyNotice = (notice: string): RefusalReason => {
  if (/limits who can view|age-restricted|protected|nsfw/i.test(notice)) {
    return 'auth_required';
  }
  return /deleted|suspended|no longer exists/i.test(notice)
    ? 'not_found'
    : 'unsupported';
};

const classifyResult = (wrappedResult: unknown): RefusalReason => {
  const result = unwrapTweet(wrappedResult);
  switch (getString(result, '__typename')) {
    case 'TweetPreviewDisplay':
      return 'auth_required';
    case 'TweetUnavailable':
      return classifyNotice(getString(result, 'reason') ?? '');
    case 'TweetTombstone': {
      const notice = getString(result, 'tombstone.text.text');
      const isBlurred =
        getString(result, 'tombstone.__typename') === 'BlurredMediaTombstone';
      return notice && !isBlurred ? classifyNotice(notice) : 'auth_required';
    }
    default:
      return 'unsupported';
  }
};

/** Returns the `{result}` wrappers that answer for `statusId`, and none for a parent, reply or quote. */
const findResultWrappers = (payload: object, statusId: string): unknown[] => {
  const rootWrapper = getValue(
    payload,
    'data.tweet_result_by_rest_id',
    'data.tweetResult',
  );
  const entryWrappers = listTimelineItems(
    getValue(payload, 'data.threaded_conversation_with_injections_v2'),
  )
    .filter(({entryId}) => entryId.endsWith(`tweet-${statusId}`))
    .map(({content}) => getValue(content, 'tweet_results'));
  return [rootWrapper, ...entryWrappers].filter(
    wrapper =>
      isObject(wrapper) &&
      !Array.isArray(wrapper) &&
      (getString(wrapper, 'rest_id') ?? statusId) === statusId,
  );
};

/** Returns the reason for which `payload` holds no post with `statusId`. */
export const classifyRefusal = (
  payload: object,
  statusId: string,
): RefusalReason => {
  const errors = getArray(payload, 'errors');
  // An empty result beside an error says nothing about the post; the error's code decides.
  const emptyResultRefusal = errors.length > 0 ? 'network' : 'not_found';
  return selectRefusal([
    classifyResult(payload),
    ...findResultWrappers(payload, statusId).map(wrapper => {
      const result = getValue(wrapper, 'result');
      return result ? classifyResult(result) : emptyResultRefusal;
    }),
    ...errors.map(
      error =>
        ERROR_CODE_REFUSALS[getInteger(error, 'code') ?? 0] ?? 'unsupported',
    ),
  ]);
};
