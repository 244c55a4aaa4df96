import type {
  FailReason,
  FetchOutcome,
  MediaItem,
  MediaStatus,
  PostState,
} from '../../types/post';

export interface PostStateInputs {
  fetchOutcome: FetchOutcome;
  isArchiveRequested: boolean;
  hasUnsupportedMedia: boolean;
  /** Only the distinct values matter, not their number or order. */
  media: readonly Pick<MediaItem, 'status' | 'errorCode'>[];
}

export interface DerivedPostState {
  state: PostState;
  failReason: FailReason;
}

const getDownloadFailReason = (media: PostStateInputs['media']): FailReason => {
  const failedMedia = media.filter(item => item.status === 'error');
  if (failedMedia.length === 0) {
    return 'none';
  }
  return failedMedia.every(item => item.errorCode === 'not_found')
    ? 'not_found'
    : 'network';
};

/** The only definition of a post's state. */
export const derivePostState = ({
  fetchOutcome,
  isArchiveRequested,
  hasUnsupportedMedia,
  media,
}: PostStateInputs): DerivedPostState => {
  const hasStatus = (status: MediaStatus): boolean =>
    media.some(item => item.status === status);

  if (fetchOutcome === 'pending') {
    return {state: 'saved', failReason: 'none'};
  }
  if (fetchOutcome !== 'fetched') {
    return {
      state: fetchOutcome === 'auth_required' ? 'failed' : 'degraded',
      failReason: fetchOutcome,
    };
  }
  if (media.every(item => item.status === 'done')) {
    return hasUnsupportedMedia
      ? {state: 'degraded', failReason: 'unsupported'}
      : {state: 'archived', failReason: 'none'};
  }
  if (!isArchiveRequested || media.every(item => item.status === 'pending')) {
    return {state: 'saved', failReason: 'none'};
  }
  if (hasStatus('pending') || hasStatus('downloading')) {
    return {state: 'archiving', failReason: 'none'};
  }
  return {
    state: hasStatus('done') || hasStatus('missing') ? 'degraded' : 'failed',
    failReason: getDownloadFailReason(media),
  };
};
