import type {Post} from '../../types/post';
import {describePostStatus, type PostStatus} from '../Helpers/postStatus';
import {useDownloadWait, useNetworkType} from './useDownloadStatus';

export const usePostStatus = (post: Post): PostStatus =>
  describePostStatus(post, {
    isOnline: useNetworkType() !== 'none',
    downloadWait: useDownloadWait(post),
  });
