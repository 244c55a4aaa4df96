import type {TagSummary} from '../../../types/organizing';
import type {Tag} from '../../../types/post';
import type {SqlExecutor} from '../../Database/database';
import {
  countMemberships,
  createGroupPostSet,
  deleteMemberships,
  filterByMembership,
  TAG_MEMBERSHIPS,
} from '../../Database/memberships';
import {advanceUpdatedAt} from '../../Database/postEdits';
import {createPostSet, type PostSet} from '../../Database/postSet';
import {
  attachTag,
  deleteTagRow,
  findOrCreateTag,
  selectTag,
  selectTagByName,
  selectTags,
  updateTagName,
} from '../../Database/tags';
import {foldText} from '../../Helpers/folding';
import {listHashtags} from '../../Helpers/textEntities';
import {UserError} from '../../Helpers/userError';
import {
  countCharacters,
  getNameKey,
  MAX_TAG_NAME_LENGTH,
  parseTagName,
} from '../../Helpers/userText';
import {getPost} from '../Posts/readPosts';
import type {Vault} from '../Vault/vault';
import {runEdit} from './runEdit';

const MAX_SUGGESTION_COUNT = 12;

const listTagSummaries = async (
  {database}: Vault,
  posts?: PostSet,
): Promise<TagSummary[]> => {
  const tags = await selectTags(database);
  const postCounts = await countMemberships(database, TAG_MEMBERSHIPS, posts);
  return tags.map(tag => ({...tag, postCount: postCounts[tag.id] ?? 0}));
};

/** By name. A tag stays when its last post goes. */
export const listTags = (vault: Vault): Promise<TagSummary[]> =>
  listTagSummaries(vault);

/** The tags that any of the posts has. `postCount` counts within `postIds`. */
export const listTagsOfPosts = async (
  vault: Vault,
  postIds: readonly string[],
): Promise<TagSummary[]> =>
  (await listTagSummaries(vault, createPostSet(postIds))).filter(
    tag => tag.postCount > 0,
  );

/**
 * Names that contain `typedText`, those that start with it first: the hashtags of a single post,
 * then the existing tags by use. A tag that all the posts have is omitted.
 */
export const suggestTags = async (
  vault: Vault,
  postIds: readonly string[],
  typedText: string,
): Promise<string[]> => {
  const post = postIds.length === 1 ? await getPost(vault, postIds[0]) : null;
  const hashtags = listHashtags(post?.text ?? '').filter(
    hashtag => countCharacters(hashtag) <= MAX_TAG_NAME_LENGTH,
  );
  const tags = (await listTags(vault)).sort(
    (a, b) => b.postCount - a.postCount,
  );

  // A key keeps its first position and its last value, so an existing tag's spelling wins.
  const namesByKey = new Map(
    [...hashtags, ...tags.map(tag => tag.name)].map(name => [
      getNameKey(name),
      name,
    ]),
  );
  for (const tag of await listTagsOfPosts(vault, postIds)) {
    if (tag.postCount === postIds.length) {
      namesByKey.delete(getNameKey(tag.name));
    }
  }

  const foldedText = foldText(typedText).trim();
  return [...namesByKey.values()]
    .map(name => ({name, matchIndex: foldText(name).indexOf(foldedText)}))
    .filter(({matchIndex}) => matchIndex >= 0)
    .sort((a, b) => Math.sign(a.matchIndex) - Math.sign(b.matchIndex))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({name}) => name);
};

/** Creates the tags that do not exist. One invalid name rejects all of them. */
export const addTagsToPosts = (
  vault: Vault,
  postIds: readonly string[],
  names: readonly string[],
): Promise<void> =>
  runEdit(vault, postIds, async (transaction, now) => {
    const posts = createPostSet(postIds);
    for (const name of names.map(parseTagName)) {
      const tag = await findOrCreateTag(transaction, name);
      await advanceUpdatedAt(
        transaction,
        filterByMembership(TAG_MEMBERSHIPS, posts, tag.id, false),
        now,
      );
      await attachTag(transaction, posts, tag.id);
    }
  });

export const removeTagsFromPosts = (
  vault: Vault,
  postIds: readonly string[],
  tagIds: readonly string[],
): Promise<void> =>
  runEdit(vault, postIds, async (transaction, now) => {
    const posts = createPostSet(postIds);
    for (const tagId of tagIds) {
      await advanceUpdatedAt(
        transaction,
        filterByMembership(TAG_MEMBERSHIPS, posts, tagId, true),
        now,
      );
      await deleteMemberships(transaction, TAG_MEMBERSHIPS, posts, tagId);
    }
  });

const requireTag = async (
  executor: SqlExecutor,
  tagId: string,
): Promise<Tag> => {
  const tag = await selectTag(executor, tagId);
  if (!tag) {
    throw new UserError('That tag no longer exists. Choose another.');
  }
  return tag;
};

// A restore matches tags by name, so renaming, merging or deleting a tag edits each of its posts.

export const renameTag = (
  vault: Vault,
  tagId: string,
  typedName: string,
): Promise<void> =>
  runEdit(vault, 'all', async (transaction, now) => {
    const name = parseTagName(typedName);
    await requireTag(transaction, tagId);
    const namesake = await selectTagByName(transaction, name);
    if (namesake && namesake.id !== tagId) {
      throw new UserError(
        `A tag named “${namesake.name}” already exists. Choose another name, or merge the two.`,
      );
    }
    // A change of case alone leaves the tag the same for a restore.
    if (!namesake) {
      const posts = createGroupPostSet(TAG_MEMBERSHIPS, tagId);
      await advanceUpdatedAt(transaction, posts, now);
    }
    await updateTagName(transaction, tagId, name);
  });

/** Gives the target tag to the posts of the source tag, and deletes the source tag. */
export const mergeTags = (
  vault: Vault,
  sourceTagId: string,
  targetTagId: string,
): Promise<void> =>
  runEdit(vault, 'all', async (transaction, now) => {
    if (sourceTagId === targetTagId) {
      return;
    }
    await requireTag(transaction, targetTagId);
    const posts = createGroupPostSet(TAG_MEMBERSHIPS, sourceTagId);
    await advanceUpdatedAt(transaction, posts, now);
    await attachTag(transaction, posts, targetTagId);
    await deleteTagRow(transaction, sourceTagId);
  });

export const deleteTag = (vault: Vault, tagId: string): Promise<void> =>
  runEdit(vault, 'all', async (transaction, now) => {
    const posts = createGroupPostSet(TAG_MEMBERSHIPS, tagId);
    await advanceUpdatedAt(transaction, posts, now);
    await deleteTagRow(transaction, tagId);
  });
