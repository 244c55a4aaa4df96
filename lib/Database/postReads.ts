import {ContentLevel} from '../../types/content';
import {JobPriority} from '../../types/jobs';
import type {Post} from '../../types/post';
import type {SqlExecutor} from './database';
import {buildJsonBoolean, buildJsonMembers} from './sqlJson';

const MEDIA_JSON = `json_object(
  ${buildJsonMembers(['id', 'postId', 'kind', 'remoteUrl', 'localPath', 'thumbnailPath', 'bytes', 'width', 'height', 'durationSec', 'altText', 'status', 'errorCode'])},
  'isQuoted', ${buildJsonBoolean('isQuoted')})`;

const POST_JSON = `json_object(
  'id', posts.id,
  ${buildJsonMembers(['url', 'authorHandle', 'authorName', 'avatarPath', 'text', 'postedAt', 'savedAt', 'updatedAt', 'rating', 'note', 'state', 'failReason', 'fetchOutcome'])},
  'quotedPost', json(quotedPost),
  'article', json(article),
  'hasContent', ${buildJsonBoolean(`contentLevel > ${ContentLevel.none}`)},
  'isTextTruncated', ${buildJsonBoolean(`contentLevel = ${ContentLevel.truncated}`)},
  'hasUnsupportedMedia', ${buildJsonBoolean('hasUnsupportedMedia')},
  'isArchiveRequested', ${buildJsonBoolean('isArchiveRequested')},
  'isFetchQueued', ${buildJsonBoolean(`EXISTS (SELECT 1 FROM fetch_jobs WHERE postRowId = posts.rowId AND priority < ${JobPriority.refetch})`)},
  'isFetchPrioritized', ${buildJsonBoolean(`EXISTS (SELECT 1 FROM fetch_jobs WHERE postRowId = posts.rowId AND priority = ${JobPriority.user})`)},
  'queuedDownloads', (
    SELECT CASE min(isWifiOnly) WHEN 0 THEN 'any_network' WHEN 1 THEN 'wifi_only' ELSE 'none' END
    FROM download_jobs WHERE postRowId = posts.rowId AND kind = 'media'),
  'media', json((
    SELECT json_group_array(${MEDIA_JSON} ORDER BY isQuoted, sortIndex)
    FROM media_items WHERE postId = posts.id)),
  'tags', json((
    SELECT json_group_array(json_object('id', tags.id, 'name', name) ORDER BY nameKey)
    FROM post_tags JOIN tags ON tags.id = tagId WHERE postId = posts.id)),
  'collectionIds', json((
    SELECT json_group_array(collectionId ORDER BY sortIndex)
    FROM collection_posts JOIN collections ON collections.id = collectionId WHERE postId = posts.id)))`;

/** In the order of `postIds`. Deleted and unknown posts are omitted. */
export const selectPosts = async (
  executor: SqlExecutor,
  postIds: readonly string[],
): Promise<Post[]> => {
  const rows = await executor.query<{postJson: string}>(
    `SELECT ${POST_JSON} AS postJson
     FROM json_each(?) AS requested CROSS JOIN posts ON posts.id = requested.value
     WHERE deleted = 0 ORDER BY requested.key`,
    [JSON.stringify(postIds)],
  );
  return rows.map(row => JSON.parse(row.postJson));
};
