import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import plist from '@expo/plist';
import {DOMParser} from '@xmldom/xmldom';

export const ANDROID_MAIN = 'android/app/src/main';
export const KOTLIN_ROOT = `${ANDROID_MAIN}/java/com/nuthatch/vault`;
export const IOS_SOURCE_DIRECTORIES = [
  'ios/Nuthatch',
  'ios/ShareExtension',
  'ios/Shared',
];

export const readText = (path: string): string => readFileSync(path, 'utf8');

export const listFiles = (directories: string[], pattern: RegExp): string[] =>
  directories.flatMap(directory =>
    readdirSync(directory, {recursive: true, encoding: 'utf8'})
      .map(relativePath => `${directory}/${relativePath}`)
      .filter(path => pattern.test(path)),
  );

/** The first group of `pattern` in the file at `path`. */
export const extractValue = (path: string, pattern: RegExp): string => {
  const value = pattern.exec(readText(path))?.[1];
  assert.ok(value, `No match: path=${path}, pattern=${pattern}`);
  return value;
};

/** The first group of every match of the global `pattern`. */
export const extractAll = (text: string, pattern: RegExp): string[] =>
  Array.from(text.matchAll(pattern), match => match[1]);

export const readXml = (path: string): Document =>
  new DOMParser({
    errorHandler: (_level: string, message: string) =>
      assert.fail(`Invalid XML: path=${path}, cause=${message}`),
  }).parseFromString(readText(path), 'text/xml');

export const listElements = (
  parent: Document | Element,
  tagName: string,
): Element[] => Array.from(parent.getElementsByTagName(tagName));

/** The value under `keys` in a property list; undefined when a key is absent. */
export const readPlistValue = (
  path: string,
  ...keys: (string | number)[]
): unknown =>
  keys.reduce((value, key) => value?.[key], plist.parse(readText(path)));

export const readManifest = (): Document =>
  readXml(`${ANDROID_MAIN}/AndroidManifest.xml`);
