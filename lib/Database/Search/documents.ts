import {foldText} from '../../Helpers/folding';

export interface DocumentFields {
  authorHandle: string;
  url: string;
  texts: readonly string[];
}

// Folded text has no tab and no line feed. So no term spans two fields, and only the author's
// handle and the post's own URL can match the two needles.

/** A substring of exactly the documents of the posts by `foldedHandle`. */
export const buildAuthorNeedle = (foldedHandle: string): string =>
  `\t@${foldedHandle}\n`;

/** A substring of exactly the document of the post `statusId`. */
export const buildStatusNeedle = (statusId: string): string =>
  `/${statusId}\n\n`;

/**
 * The searchable text of a post, folded, one field a line. The two final line feeds make every
 * character the start of a trigram, so that shorter terms can be found by prefix.
 */
export const buildDocument = (fields: DocumentFields): string => {
  const authorLine =
    fields.authorHandle && buildAuthorNeedle(foldText(fields.authorHandle));
  const lines = [...fields.texts, fields.url]
    .map(foldText)
    .filter(line => line !== '');
  return `${authorLine}${lines.join('\n')}\n\n`;
};
