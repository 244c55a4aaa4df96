import {
  buildStatusUrl,
  findStatusLink,
  isStatusId,
  type StatusLink,
} from '../../Helpers/statusLinks';
import {
  getFieldText,
  STATUS_ID_FIELD_NAMES,
  URL_FIELD_NAMES,
  type Fields,
} from './fields';

/** A spreadsheet keeps 15 significant digits and writes the others as zeros. */
const ROUNDED_ID_REGEXP = /^\d{15}0+$/;

/** `'123` and `="123"` are how people keep a spreadsheet from reading an id as a number. */
const TEXT_MARKERS_REGEXP = /^[='"]+|"$/g;

/** An id that lost a digit is at most a tenth of the full id; rounding changes it far less. */
const MAX_ROUNDING_FACTOR = 5;

const getIdText = (fields: Fields): string => {
  // Exports of users and messages have an `id` too, but no `full_text`.
  const names = fields.has('fulltext')
    ? [...STATUS_ID_FIELD_NAMES, 'id']
    : STATUS_ID_FIELD_NAMES;
  // JSON.parse has already rounded a number above 2^53.
  const exactNumber = names
    .map(name => fields.get(name))
    .find(Number.isSafeInteger);
  return (getFieldText(fields, ...names) || String(exactNumber ?? '')).replace(
    TEXT_MARKERS_REGEXP,
    '',
  );
};

/**
 * Returns the post that a row of a structured file stands for. The URL decides, because a
 * spreadsheet leaves it intact. An id serves only when nothing suggests that it was rounded.
 */
export const readRowLink = (
  fields: Fields,
  {isSpreadsheet}: {isSpreadsheet: boolean},
): StatusLink | null => {
  const idText = getIdText(fields);
  const urlTexts = URL_FIELD_NAMES.map(name => getFieldText(fields, name));
  const link = findStatusLink([...urlTexts, idText].join(' '));
  const isLinkCutOff =
    Number(link?.statusId) * MAX_ROUNDING_FACTOR <
    Number(idText.replace(',', '.'));
  if (link && !isLinkCutOff) {
    return link;
  }
  return isStatusId(idText) &&
    !(isSpreadsheet && ROUNDED_ID_REGEXP.test(idText))
    ? {statusId: idText, url: buildStatusUrl(idText)}
    : null;
};
