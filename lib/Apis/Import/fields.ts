import {isObject} from '../jsonAccess';

/** The members of a JSON row or the cells of a CSV row, under the keys that `normalizeFieldName` gives. */
export type Fields = ReadonlyMap<string, unknown>;

/** The names that can only mean a status id. A plain `id` can be a row number or a user id. */
export const STATUS_ID_FIELD_NAMES = ['tweetid', 'statusid', 'idstr', 'restid'];
export const URL_FIELD_NAMES = [
  'url',
  'tweeturl',
  'posturl',
  'statusurl',
  'link',
  'tweetlink',
  'postlink',
  'permalink',
  'tweetpermalink',
];

/** `full_text`, `fullText` and `Full Text` all become `fulltext`. */
export const normalizeFieldName = (name: string): string =>
  name.toLowerCase().replace(/[^a-z0-9]/g, '');

export const createFields = (value: unknown): Fields =>
  new Map(
    Object.entries(isObject(value) ? value : {}).map(([name, member]) => [
      normalizeFieldName(name),
      member,
    ]),
  );

/** Returns the first of `names` that holds text, trimmed, or else an empty string. */
export const getFieldText = (fields: Fields, ...names: string[]): string => {
  for (const name of names) {
    const value = fields.get(name);
    if (typeof value === 'string' && value.trim() !== '') {
      return value.trim();
    }
  }
  return '';
};
