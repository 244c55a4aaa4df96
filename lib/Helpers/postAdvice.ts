import type {Post} from '../../types/post';

export type PostRemedy =
  | 'retry'
  | 'loadNow'
  | 'connect'
  | 'openOriginal'
  | 'openStorage'
  | 'openRepair';

export interface PostAdvice {
  /** Follows the cause that `describePostStatus` gives. */
  message: string;
  /** The most useful first. */
  remedies: PostRemedy[];
}

const getMediaAdvice = ({media}: Post): PostAdvice => {
  if (media.some(item => item.errorCode === 'storage_full')) {
    return {
      message: 'Free some space on this phone, then retry.',
      remedies: ['retry', 'openStorage'],
    };
  }
  if (media.some(item => item.status === 'error')) {
    return {
      message: 'The rest of the post is safe in your vault.',
      remedies: ['retry'],
    };
  }
  if (media.some(item => item.status === 'missing')) {
    return {
      message:
        'Retry to download from X again, or run Repair to search this phone.',
      remedies: ['retry', 'openRepair'],
    };
  }
  return {
    message: 'The rest of the post is safe in your vault.',
    remedies: ['openOriginal'],
  };
};

/** The next step for a post that has a cause and is not waiting for a download. */
export const getPostAdvice = (
  post: Post,
  {isOnline, isConnectedToX}: {isOnline: boolean; isConnectedToX: boolean},
): PostAdvice => {
  switch (post.fetchOutcome) {
    case 'pending':
      return {
        message: 'The link is safe in your vault.',
        remedies: isOnline && !post.isFetchPrioritized ? ['loadNow'] : [],
      };
    case 'network':
      return {
        message: 'The link is safe in your vault.',
        remedies: isOnline ? ['retry'] : [],
      };
    case 'auth_required':
      return isConnectedToX
        ? {
            message: 'Retry reads it with your X account.',
            remedies: ['retry', 'connect'],
          }
        : {
            message: 'Connect your X account, then retry.',
            remedies: ['connect', 'retry'],
          };
    case 'not_found':
      return {
        message: 'The link stays in your vault, in case the post comes back.',
        remedies: ['retry'],
      };
    case 'unsupported':
      return {
        message:
          'The link is safe in your vault. Retry later, or view it on X.',
        remedies: ['retry', 'openOriginal'],
      };
    case 'fetched':
      return getMediaAdvice(post);
  }
};
