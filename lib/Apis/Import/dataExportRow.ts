import {ImportDetail} from '../../../types/import';
import {
  buildStatusUrl,
  findStatusLink,
  isStatusId,
} from '../../Helpers/statusLinks';
import {normalizePost} from '../postNormalizer';
import {readExporterRow} from './exporterRow';
import {createFields, getFieldText} from './fields';
import {
  createContentPost,
  createLinkRow,
  SKIPPED_ROW,
  type ImportRow,
} from './importRow';

// The rows of like.js, tweets.js and account.js in X's data export.

/** X writes a notice with this placeholder instead of the text of a post that it withholds. */
const NOTICE_SUFFIX = '{learnmore}';

export const readLikeRow = (like: unknown): ImportRow => {
  const fields = createFields(like);
  const idText = getFieldText(fields, 'tweetid');
  const statusId = isStatusId(idText)
    ? idText
    : findStatusLink(getFieldText(fields, 'expandedurl'))?.statusId;
  if (!statusId) {
    return SKIPPED_ROW;
  }
  const text = getFieldText(fields, 'fulltext');
  const content =
    text === '' || text.endsWith(NOTICE_SUFFIX)
      ? null
      : normalizePost({id_str: statusId, full_text: text});
  return content
    ? {kind: 'post', post: createContentPost(content, ImportDetail.text)}
    : createLinkRow({statusId, url: buildStatusUrl(statusId)});
};

export const readTweetRow = (tweet: unknown): ImportRow => {
  const content = normalizePost(tweet);
  // The rows of tweet-headers.js have a `tweet_id` and no text.
  return content
    ? {kind: 'ownPost', post: createContentPost(content, ImportDetail.media)}
    : readExporterRow(createFields(tweet), {isSpreadsheet: false});
};

export const readAccountRow = (account: unknown): ImportRow => {
  const fields = createFields(account);
  const authorHandle = getFieldText(fields, 'username');
  const authorName = getFieldText(fields, 'accountdisplayname');
  return /^\w{1,50}$/.test(authorHandle)
    ? {kind: 'account', author: {authorHandle, authorName}}
    : SKIPPED_ROW;
};
