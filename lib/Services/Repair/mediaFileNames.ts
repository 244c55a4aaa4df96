import type {MediaKind} from '../../../types/post';
import type {MediaFile} from '../../Database/Repair/presentFiles';

const KINDS_BY_EXTENSION: Record<string, MediaKind> = {
  mp4: 'video',
  gif: 'gif',
  jpg: 'image',
  jpeg: 'image',
  png: 'image',
  webp: 'image',
};

const MEDIA_FILE_NAME_REGEXP = new RegExp(
  `^([1-9][0-9]{0,19})_([0-9a-f-]{36})\\.(${Object.keys(KINDS_BY_EXTENSION).join('|')})$`,
);

/** Names of any other form, such as those of partial downloads, are omitted. */
export const parseMediaFileNames = (names: readonly string[]): MediaFile[] =>
  names.flatMap(name => {
    const [, postId, mediaId, extension] =
      MEDIA_FILE_NAME_REGEXP.exec(name) ?? [];
    return postId
      ? [{name, postId, mediaId, kind: KINDS_BY_EXTENSION[extension]}]
      : [];
  });
