import {ImportDetail, type ImportedPost} from '../../../types/import';
import type {SourceMedia} from '../../../types/postSource';
import {selectContentLevels} from '../../Database/imports';
import {createPostSet} from '../../Database/postSet';
import {splitIntoBatches} from '../../Helpers/batches';
import type {Vault} from '../Vault/vault';

const BATCH_SIZE = 2000;

// Assumed averages. X states no file size before the download.
const ROW_BYTES = 6_000;
const THUMBNAIL_BYTES = 50_000;
const IMAGE_BYTES = 400_000;
const VIDEO_BYTES_PER_SECOND = 250_000;
const TYPICAL_DURATIONS_SEC = {video: 30, gif: 3};

/** Where the source lists no media: of ten posts, five have a photo and one has a video. */
const TYPICAL_MEDIA_COUNT = 0.6;
const TYPICAL_MEDIA_BYTES =
  0.5 * IMAGE_BYTES +
  0.1 * TYPICAL_DURATIONS_SEC.video * VIDEO_BYTES_PER_SECOND;

export interface ImportPreview {
  newCount: number;
  savedCount: number;
  /** The new posts that need a fetch. */
  fetchCount: number;
  /** Estimated, for the new posts' text and thumbnails. */
  postBytes: number;
  /** Estimated, for the new posts' media. */
  mediaBytes: number;
  freeBytes: number;
}

const estimateMediaBytes = ({kind, durationSec}: SourceMedia): number =>
  kind === 'image'
    ? IMAGE_BYTES
    : (durationSec ?? TYPICAL_DURATIONS_SEC[kind]) * VIDEO_BYTES_PER_SECOND;

const addNewPost = (
  preview: ImportPreview,
  {detail, content}: ImportedPost,
): void => {
  const media =
    content && detail >= ImportDetail.media
      ? [...content.media, ...(content.post.quotedPost?.media ?? [])]
      : null;
  preview.newCount += 1;
  preview.fetchCount += detail === ImportDetail.complete ? 0 : 1;
  preview.postBytes +=
    ROW_BYTES + THUMBNAIL_BYTES * (media?.length ?? TYPICAL_MEDIA_COUNT);
  preview.mediaBytes +=
    media?.reduce((sum, item) => sum + estimateMediaBytes(item), 0) ??
    TYPICAL_MEDIA_BYTES;
};

/** Changes nothing. A post in its undo time counts as new, because the user no longer sees it. */
export const previewImport = async (
  {database, fileSystem}: Vault,
  posts: readonly ImportedPost[],
): Promise<ImportPreview> => {
  const preview: ImportPreview = {
    newCount: 0,
    savedCount: 0,
    fetchCount: 0,
    postBytes: 0,
    mediaBytes: 0,
    freeBytes: await fileSystem.getFreeBytes(),
  };
  for (const batch of splitIntoBatches(posts, BATCH_SIZE)) {
    const savedPosts = await selectContentLevels(
      database,
      createPostSet(batch.map(post => post.statusId)),
    );
    preview.savedCount += savedPosts.size;
    batch
      .filter(post => !savedPosts.has(post.statusId))
      .forEach(post => addNewPost(preview, post));
  }
  return preview;
};
