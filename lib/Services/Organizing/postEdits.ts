import {setEditedColumn} from '../../Database/postEdits';
import {createPostSet} from '../../Database/postSet';
import {parseNote} from '../../Helpers/userText';
import type {Vault} from '../Vault/vault';
import {runEdit} from './runEdit';

/** `rating` is 1 to 5, or 0 for unrated. */
export const ratePosts = (
  vault: Vault,
  postIds: readonly string[],
  rating: number,
): Promise<void> =>
  runEdit(vault, postIds, (transaction, now) =>
    setEditedColumn(
      transaction,
      createPostSet(postIds),
      {column: 'rating', value: rating},
      now,
    ),
  );

/** Also writes to a deleted post, so that Undo restores a note that was saved on leaving the screen. */
export const setPostNote = (
  vault: Vault,
  postId: string,
  note: string,
): Promise<void> =>
  runEdit(vault, [postId], (transaction, now) =>
    setEditedColumn(
      transaction,
      createPostSet([postId]),
      {column: 'note', value: parseNote(note)},
      now,
    ),
  );
