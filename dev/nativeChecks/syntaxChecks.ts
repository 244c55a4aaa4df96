import assert from 'node:assert/strict';
import {Language, Parser} from 'web-tree-sitter';
import type {NativeCheck} from './nativeCheck';
import {
  ANDROID_MAIN,
  IOS_SOURCE_DIRECTORIES,
  listFiles,
  readPlistValue,
  readText,
  readXml,
} from './projectFiles';

const assertSyntax = async (
  grammar: string,
  paths: string[],
): Promise<void> => {
  assert.ok(paths.length > 0, `No source files: grammar=${grammar}`);
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(
      `node_modules/tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`,
    ),
  );
  for (const path of paths) {
    const root = parser.parse(readText(path))?.rootNode;
    const errorRow = root?.descendantsOfType('ERROR')[0]?.startPosition.row;
    assert.ok(
      root && !root.hasError,
      `Syntax error: path=${path}, line=${errorRow === undefined ? 'unknown' : errorRow + 1}`,
    );
  }
};

export const SYNTAX_CHECKS: NativeCheck[] = [
  {
    name: 'Swift sources parse',
    run: () =>
      assertSyntax('swift', listFiles(IOS_SOURCE_DIRECTORIES, /\.swift$/)),
  },
  {
    name: 'Kotlin sources parse',
    run: () => assertSyntax('kotlin', listFiles([ANDROID_MAIN], /\.kt$/)),
  },
  {
    name: 'XML files and property lists parse',
    run: () => {
      const directories = [
        ANDROID_MAIN,
        'ios/Nuthatch.xcodeproj/xcshareddata',
        ...IOS_SOURCE_DIRECTORIES,
      ];
      listFiles(directories, /\.(xml|storyboard|xcscheme)$/).forEach(readXml);
      const plistPattern = /\.(plist|entitlements|xcprivacy)$/;
      for (const path of listFiles(IOS_SOURCE_DIRECTORIES, plistPattern)) {
        readXml(path);
        assert.equal(typeof readPlistValue(path), 'object', path);
      }
    },
  },
];
