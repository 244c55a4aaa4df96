import {parseJson} from '../Helpers/json';
import {isObject} from './jsonAccess';

const CONTROL_ESCAPES: Record<string, string> = {
  0: '\0',
  b: '\b',
  f: '\f',
  n: '\n',
  r: '\r',
  t: '\t',
  v: '\v',
};

/** `JSON.parse` cannot do this: the page writes `<` as `\x3C`, which JSON lacks. */
const unescapeJavaScriptString = (literal: string): string =>
  literal.replace(
    /\\(x[0-9A-Fa-f]{2}|u[0-9A-Fa-f]{4}|[\s\S])/g,
    (_, escape: string) =>
      escape.length > 1
        ? String.fromCharCode(parseInt(escape.slice(1), 16))
        : (CONTROL_ESCAPES[escape] ?? escape),
  );

/** Returns the index of the closing quote, or the end of `script`. A pattern could overflow the stack here. */
const findLiteralEnd = (script: string, startIndex: number): number => {
  let index = startIndex;
  while (index < script.length && script[index] !== '"') {
    index += script[index] === '\\' ? 2 : 1;
  }
  return index;
};

const extractScriptPayloads = (script: string): unknown[] => {
  const payloads: unknown[] = [];
  const literalStart = /\bvalue: ?"(?=\{)/g;
  while (literalStart.test(script)) {
    const endIndex = findLiteralEnd(script, literalStart.lastIndex);
    const literal = script.slice(literalStart.lastIndex, endIndex);
    payloads.push(parseJson(unescapeJavaScriptString(literal)));
    literalStart.lastIndex = endIndex;
  }
  return payloads;
};

/** Only scripts are read, because the rest of the page holds text that any user can write. */
const extractPagePayloads = (html: string): unknown[] =>
  html
    .split('</script')
    .filter(part => part.includes('<script'))
    .flatMap(part =>
      extractScriptPayloads(part.slice(part.indexOf('<script'))),
    );

/**
 * Returns the JSON documents in a reply: the reply itself, or the GraphQL replies that a page
 * embeds as string literals. Scripts are scanned as text and never evaluated.
 */
export const extractPayloads = (replyText: string): object[] => {
  // `trim` also removes a byte order mark.
  const document = parseJson(replyText.trim());
  const payloads =
    document === undefined ? extractPagePayloads(replyText) : [document];
  return payloads.filter(isObject);
};
