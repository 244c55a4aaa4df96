import {ImportDetail} from '../../../types/import';
import type {PostContent} from '../../../types/postSource';
import {getArray} from '../jsonAccess';
import {normalizePost} from '../postNormalizer';
import {createFields, getFieldText, type Fields} from './fields';
import {
  createContentPost,
  createLinkRow,
  SKIPPED_ROW,
  type ImportRow,
} from './importRow';
import {readRowLink} from './rowLink';

/** `thumbnail` has the file name of `media_url_https`, so the media id equals that of a later fetch. */
const convertMediaToEntity = (item: unknown): object => {
  const fields = createFields(item);
  const type = getFieldText(fields, 'type').toLowerCase();
  const originalUrl = getFieldText(fields, 'original');
  return {
    type,
    url: getFieldText(fields, 'url'),
    media_url_https:
      type === 'photo' ? originalUrl : getFieldText(fields, 'thumbnail'),
    video_info: {variants: [{content_type: 'video/mp4', url: originalUrl}]},
    ext_alt_text: getFieldText(fields, 'extalttext'),
  };
};

/** Rebuilds X's legacy shape from the exporter's columns, so that the one normalizer reads it. */
const readColumnContent = (
  fields: Fields,
  statusId: string,
): PostContent | null => {
  const text = getFieldText(fields, 'fulltext', 'text');
  const media = getArray({media: fields.get('media')}, 'media');
  return text === '' && media.length === 0
    ? null
    : normalizePost({
        id_str: statusId,
        full_text: text,
        created_at: getFieldText(fields, 'createdat'),
        user: {
          screen_name: getFieldText(fields, 'screenname').replace(/^@/, ''),
          name: getFieldText(fields, 'name'),
          profile_image_url_https: getFieldText(fields, 'profileimageurl'),
        },
        extended_entities: {media: media.map(convertMediaToEntity)},
      });
};

/** Reads one row of twitter-web-exporter's JSON or CSV. `metadata` is X's own post object. */
export const readExporterRow = (
  fields: Fields,
  options: {isSpreadsheet: boolean},
): ImportRow => {
  const link = readRowLink(fields, options);
  const rawContent = normalizePost(fields.get('metadata'));
  if (rawContent && (!link || link.statusId === rawContent.post.id)) {
    return {
      kind: 'post',
      post: createContentPost(rawContent, ImportDetail.complete),
    };
  }
  if (!link) {
    return SKIPPED_ROW;
  }
  const content = readColumnContent(fields, link.statusId);
  const detail = fields.has('media') ? ImportDetail.media : ImportDetail.text;
  return content
    ? {kind: 'post', post: createContentPost(content, detail, link.url)}
    : createLinkRow(link);
};
