import type {MediaItem, Post} from '../../../types/post';
import {selectPosts} from '../../Database/postReads';
import {isAllowedMediaUrl} from '../../Helpers/mediaUrls';
import type {Vault} from '../Vault/vault';

/** In the order of `postIds`. Deleted and unknown posts are omitted. */
export const getPosts = (
  vault: Vault,
  postIds: readonly string[],
): Promise<Post[]> => selectPosts(vault.database, postIds);

export const getPost = async (
  vault: Vault,
  postId: string,
): Promise<Post | null> => {
  const [post] = await getPosts(vault, [postId]);
  return post ?? null;
};

const getFileUri = (
  vault: Vault,
  directory: string,
  fileName: string | null,
): string | null =>
  fileName === null
    ? null
    : vault.fileSystem.getFileUri(`${directory}/${fileName}`);

export const getAvatarUri = (
  vault: Vault,
  post: Pick<Post, 'avatarPath'>,
): string | null =>
  getFileUri(vault, vault.directories.avatars, post.avatarPath);

export const getThumbnailUri = (
  vault: Vault,
  media: Pick<MediaItem, 'thumbnailPath'>,
): string | null =>
  getFileUri(vault, vault.directories.thumbnails, media.thumbnailPath);

export const getLocalMediaUri = (
  vault: Vault,
  media: Pick<MediaItem, 'localPath'>,
): string | null => getFileUri(vault, vault.directories.media, media.localPath);

/** Null unless the URL is on one of X's media hosts: a snapshot or an import can hold any URL. */
export const getStreamingUri = (
  vault: Vault,
  media: Pick<MediaItem, 'remoteUrl'>,
): string | null =>
  isAllowedMediaUrl(media.remoteUrl, vault.postSource.mediaHosts)
    ? media.remoteUrl
    : null;
