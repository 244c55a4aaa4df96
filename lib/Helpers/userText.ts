import {collapseWhitespace} from './folding';
import {formatNumber} from './formatting';
import {UserError} from './userError';

export const MAX_TAG_NAME_LENGTH = 30;
export const MAX_COLLECTION_NAME_LENGTH = 50;
export const MAX_NOTE_LENGTH = 2000;

/** Code points, as SQLite's `length()` counts. */
export const countCharacters = (text: string): number =>
  Array.from(text).length;

const normalizeName = (name: string): string =>
  collapseWhitespace(name).trim().normalize('NFC');

/**
 * Equal for names that differ only in case, in any script. Accents stay distinct. The pass through
 * upper case unifies letters with two lower-case forms, such as ß and ss.
 */
export const getNameKey = (name: string): string =>
  normalizeName(name)
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize('NFC');

const checkLength = (text: string, subject: string, limit: number): string => {
  const excessCount = countCharacters(text) - limit;
  if (excessCount > 0) {
    throw new UserError(
      `${subject} can have up to ${formatNumber(limit)} characters. Remove ${formatNumber(excessCount)}.`,
    );
  }
  return text;
};

const parseName = (text: string, noun: string, limit: number): string => {
  const name = normalizeName(text);
  if (name === '') {
    throw new UserError(`Enter a ${noun} name.`);
  }
  return checkLength(name, `A ${noun} name`, limit);
};

export const parseTagName = (text: string): string =>
  parseName(text, 'tag', MAX_TAG_NAME_LENGTH);

export const parseCollectionName = (text: string): string =>
  parseName(text, 'collection', MAX_COLLECTION_NAME_LENGTH);

/** Removes U+0000, at which SQLite would end the text. */
export const parseNote = (text: string): string =>
  checkLength(
    text.replace(/\0/g, '').trim().normalize('NFC'),
    'A note',
    MAX_NOTE_LENGTH,
  );
