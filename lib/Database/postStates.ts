import type {MediaKind} from '../../types/post';
import {derivePostState, type PostStateInputs} from '../Helpers/postState';
import type {SqlExecutor} from './database';
import {buildMembershipCondition, type PostSet} from './postSet';

/** The bits of `posts.mediaKindMask`. */
export const MEDIA_KIND_BITS: Record<MediaKind, number> = {
  video: 1,
  gif: 2,
  image: 4,
};

interface InputGroupRow {
  fetchOutcome: PostStateInputs['fetchOutcome'];
  isArchiveRequested: number;
  hasUnsupportedMedia: number;
  mediaJson: string;
  rowIdsJson: string;
}

type GroupMedia = (PostStateInputs['media'][number] & {kind: MediaKind})[];

/**
 * Recomputes `state`, `failReason` and `mediaKindMask`. Call it in the transaction that changes
 * their inputs. Posts with equal inputs form one group, so the JavaScript work stays small.
 */
export const refreshPostStates = async (
  transaction: SqlExecutor,
  posts: PostSet,
): Promise<void> => {
  const groups = await transaction.query<InputGroupRow>(
    `SELECT fetchOutcome, isArchiveRequested, hasUnsupportedMedia,
       (SELECT json_group_array(DISTINCT json_object('kind', kind, 'status', status, 'errorCode', errorCode))
        FROM media_items WHERE postId = posts.id) AS mediaJson,
       json_group_array(rowId) AS rowIdsJson
     FROM posts WHERE ${buildMembershipCondition(posts)}
     GROUP BY 1, 2, 3, 4`,
    posts.parameters,
  );
  for (const group of groups) {
    const media: GroupMedia = JSON.parse(group.mediaJson);
    const {state, failReason} = derivePostState({
      fetchOutcome: group.fetchOutcome,
      isArchiveRequested: group.isArchiveRequested === 1,
      hasUnsupportedMedia: group.hasUnsupportedMedia === 1,
      media,
    });
    const kinds = [...new Set(media.map(item => item.kind))];
    const derivedValues = [
      state,
      failReason,
      kinds.reduce((mask, kind) => mask + MEDIA_KIND_BITS[kind], 0),
    ];
    await transaction.run(
      `UPDATE posts SET (state, failReason, mediaKindMask) = (?, ?, ?)
       WHERE rowId IN (SELECT value FROM json_each(?)) AND (state, failReason, mediaKindMask) <> (?, ?, ?)`,
      [...derivedValues, group.rowIdsJson, ...derivedValues],
    );
  }
};
