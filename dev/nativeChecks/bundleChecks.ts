import assert from 'node:assert/strict';
import {relative} from 'node:path';
import type {NativeCheck, PhonePlatform} from './nativeCheck';
import {PLATFORMS, runCommand, runReactNative} from './nativeCheck';
import {readText} from './projectFiles';

const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const DEVELOPMENT_PATH_PATTERN = /^(dev|test|node_modules\/react-native-web)\//;

const checkBundle = async (
  platform: PhonePlatform,
  outputDirectory: string,
): Promise<void> => {
  const bundlePath = `${outputDirectory}/index.bundle`;
  await runReactNative([
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js'],
    // As in the phone builds, which leave minification to Hermes.
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--assets-dest', outputDirectory],
    ...['--sourcemap-output', `${bundlePath}.map`],
    // Both platforms bundle at once.
    ...['--max-workers', '1'],
  ]);

  const {sources}: {sources: string[]} = JSON.parse(
    readText(`${bundlePath}.map`),
  );
  const paths = sources.map(source => relative('.', source));
  assert.ok(
    paths.includes('lib/Platform/platformDependencies.ts'),
    'The bundle lacks the native adapters',
  );
  assert.deepEqual(
    paths.filter(path => DEVELOPMENT_PATH_PATTERN.test(path)),
    [],
  );

  await runCommand(HERMES_COMPILER, [
    ...['-O', '-w', '-emit-binary'],
    ...['-out', `${bundlePath}.hbc`, bundlePath],
  ]);
};

export const BUNDLE_CHECKS: NativeCheck[] = PLATFORMS.map(platform => ({
  name: `The ${platform} release bundle holds no development code and compiles with hermesc`,
  run: scratchDirectory => checkBundle(platform, scratchDirectory),
}));
