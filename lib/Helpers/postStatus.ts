import type {Post, PostState} from '../../types/post';
import {formatCount} from './formatting';

export interface PostStatus {
  label: string;
  /** Why the post or its media is incomplete, in the user's words; null when nothing is wrong. */
  cause: string | null;
  /** True when `label` names what the downloads wait for instead of the state. */
  isWaiting: boolean;
}

export const POST_STATE_LABELS: Record<PostState, string> = {
  saved: 'Saved',
  archiving: 'Archiving',
  archived: 'Archived',
  degraded: 'Degraded',
  failed: 'Failed',
};

const WAIT_DESCRIPTIONS = {
  wifi: {
    label: 'Waiting for Wi-Fi',
    cause: "Will download when you're on Wi-Fi",
  },
  connection: {
    label: 'Waiting for network',
    cause: "Will download when you're back online",
  },
  storage: {
    label: 'Waiting for space',
    cause: 'Will download when this phone has more free space',
  },
};

const OFFLINE_CAUSE = "Will save when you're back online";

interface PostConditions {
  isOnline: boolean;
  downloadWait: keyof typeof WAIT_DESCRIPTIONS | null;
}

const getMediaCause = ({media, hasUnsupportedMedia}: Post): string | null => {
  const failedMedia = media.filter(item => item.status === 'error');
  const missingCount = media.filter(item => item.status === 'missing').length;
  const failedFiles = formatCount(failedMedia.length, 'file');
  if (failedMedia.some(item => item.errorCode === 'storage_full')) {
    return `Not enough free space for ${failedFiles}`;
  }
  if (failedMedia.some(item => item.errorCode !== 'not_found')) {
    return `Couldn't download ${failedFiles}`;
  }
  if (failedMedia.length > 0) {
    return `X no longer has ${failedFiles}`;
  }
  if (missingCount > 0) {
    return `${formatCount(missingCount, 'file is', 'files are')} missing from this phone`;
  }
  return hasUnsupportedMedia ? "Live video and audio can't be archived" : null;
};

const getCause = (post: Post, isOnline: boolean): string | null => {
  switch (post.fetchOutcome) {
    case 'pending':
      return isOnline ? 'Waiting to load from X' : OFFLINE_CAUSE;
    case 'network':
      if (!isOnline) {
        return OFFLINE_CAUSE;
      }
      return post.isFetchQueued
        ? "Couldn't reach X. Will try again soon"
        : "Couldn't reach X";
    case 'auth_required':
      return 'X shows this post only when you sign in';
    case 'not_found':
      return "This post was deleted or isn't available on X";
    case 'unsupported':
      return "X sent this post in a format Nuthatch can't read";
    case 'fetched':
      return post.state === 'degraded' || post.state === 'failed'
        ? getMediaCause(post)
        : null;
  }
};

/** The only wording of a post's state and its cause. */
export const describePostStatus = (
  post: Post,
  {isOnline, downloadWait}: PostConditions,
): PostStatus => {
  const isAwaitingMedia =
    post.isArchiveRequested &&
    (post.state === 'saved' || post.state === 'archiving');
  return downloadWait && isAwaitingMedia
    ? {...WAIT_DESCRIPTIONS[downloadWait], isWaiting: true}
    : {
        label: POST_STATE_LABELS[post.state],
        cause: getCause(post, isOnline),
        isWaiting: false,
      };
};
