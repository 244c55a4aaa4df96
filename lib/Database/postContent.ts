import {ContentLevel, type ContentRecord} from '../../types/content';
import type {SqlExecutor} from './database';
import type {PostSet} from './postSet';
import {buildJsonBoolean, buildJsonMembers} from './sqlJson';

const UPDATE_CONTENT_SQL = `
  UPDATE posts SET
    url = iif(record ->> 'authorHandle' = '', url, record ->> 'url'),
    authorHandle = coalesce(nullif(record ->> 'authorHandle', ''), authorHandle),
    authorName = coalesce(nullif(record ->> 'authorName', ''), authorName),
    avatarUrl = coalesce(iif(avatarPath IS NULL, record ->> 'avatarUrl', NULL), avatarUrl),
    postedAt = coalesce(record ->> 'postedAt', postedAt),
    quotedPost = coalesce(record ->> 'quotedPost', quotedPost),
    article = coalesce(record ->> 'article', article),
    hasUnsupportedMedia = record ->> 'hasUnsupportedMedia',
    text = iif(newLevel = ${ContentLevel.complete} OR length(record ->> 'text') > length(text), record ->> 'text', text),
    fetchOutcome = iif(newLevel >= ${ContentLevel.truncated}, 'fetched', fetchOutcome),
    contentLevel = newLevel
  FROM (SELECT value AS record, value ->> 'id' AS postId, value ->> 'contentLevel' AS newLevel FROM json_each(?))
  WHERE posts.id = postId AND newLevel >= contentLevel`;

/** A download error describes one URL, so it ends when another URL replaces that one. */
const IS_ERROR_OBSOLETE = `status = 'error' AND excluded.remoteUrl NOT IN ('', remoteUrl)`;

// Runs after UPDATE_CONTENT_SQL, so equal levels identify the records that were applied.
const UPSERT_MEDIA_SQL = `
  INSERT INTO media_items
    (id, postId, sortIndex, kind, isQuoted, remoteUrl, thumbnailUrl, width, height, durationSec, altText)
  SELECT item.value ->> 'id', posts.id, item.key, item.value ->> 'kind', item.value ->> 'isQuoted',
    item.value ->> 'remoteUrl', item.value ->> 'thumbnailUrl',
    CAST(item.value ->> 'width' AS INTEGER), CAST(item.value ->> 'height' AS INTEGER),
    item.value ->> 'durationSec', item.value ->> 'altText'
  FROM json_each(?) AS record
    CROSS JOIN posts ON posts.id = record.value ->> 'id'
    CROSS JOIN json_each(record.value, '$.media') AS item
  WHERE contentLevel = record.value ->> 'contentLevel'
  ON CONFLICT (id) DO UPDATE SET
    sortIndex = excluded.sortIndex,
    kind = excluded.kind,
    isQuoted = excluded.isQuoted,
    remoteUrl = coalesce(nullif(excluded.remoteUrl, ''), remoteUrl),
    status = iif(${IS_ERROR_OBSOLETE}, 'pending', status),
    errorCode = iif(${IS_ERROR_OBSOLETE}, NULL, errorCode),
    thumbnailUrl = coalesce(excluded.thumbnailUrl, thumbnailUrl),
    width = coalesce(nullif(excluded.width, 0), width),
    height = coalesce(nullif(excluded.height, 0), height),
    durationSec = coalesce(excluded.durationSec, durationSec),
    altText = coalesce(nullif(excluded.altText, ''), altText)
  WHERE postId = excluded.postId`;

/**
 * Merges content into existing rows and never loses any: a lower level is ignored, an absent field
 * keeps the stored value, only a complete copy can shorten the text, and no media row is removed.
 */
export const storeContentRecords = async (
  transaction: SqlExecutor,
  records: readonly ContentRecord[],
): Promise<void> => {
  const recordsJson = JSON.stringify(records);
  await transaction.run(UPDATE_CONTENT_SQL, [recordsJson]);
  await transaction.run(UPSERT_MEDIA_SQL, [recordsJson]);
};

export interface StoredContent extends ContentRecord {
  savedAt: string;
}

export const selectStoredContents = async (
  executor: SqlExecutor,
  posts: PostSet,
  schemaName: 'main' | 'snapshot' = 'main',
): Promise<StoredContent[]> => {
  const rows = await executor.query<{contentJson: string}>(
    `SELECT json_object(
       ${buildJsonMembers(['id', 'url', 'savedAt', 'contentLevel', 'authorHandle', 'authorName', 'avatarUrl', 'text', 'postedAt'])},
       'quotedPost', json(quotedPost),
       'article', json(article),
       'hasUnsupportedMedia', ${buildJsonBoolean('hasUnsupportedMedia')},
       'media', json((
         SELECT json_group_array(json_object(
           ${buildJsonMembers(['id', 'kind', 'remoteUrl', 'thumbnailUrl', 'width', 'height', 'durationSec', 'altText'])},
           'isQuoted', ${buildJsonBoolean('isQuoted')}) ORDER BY isQuoted, sortIndex)
         FROM ${schemaName}.media_items WHERE postId = posts.id))) AS contentJson
     FROM ${schemaName}.posts WHERE id IN (${posts.sql})`,
    posts.parameters,
  );
  return rows.map(row => JSON.parse(row.contentJson));
};
