import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import type {NativeCheck, PhonePlatform} from './nativeCheck';
import {PLATFORMS, runCommand, runReactNative} from './nativeCheck';
import {extractAll, KOTLIN_ROOT, listFiles, readText} from './projectFiles';

/** As react-native.config.js sets them. */
const IOS_ONLY_PACKAGES = ['react-native-cloud-storage'];

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<PhonePlatform, unknown>}>;
}

const hasNativeCode = (packageName: string): boolean =>
  existsSync(`node_modules/${packageName}/android/build.gradle`) ||
  readdirSync(`node_modules/${packageName}`).some(name =>
    name.endsWith('.podspec'),
  );

/** Runs codegen and returns the text of the generated file whose path matches `pattern`. */
const generateSpec = async (
  platform: PhonePlatform,
  outputDirectory: string,
  pattern: RegExp,
): Promise<string> => {
  await runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', '.', '--targetPlatform', platform],
    // Without the second option, React Native's own specs are written into node_modules.
    ...['--outputPath', outputDirectory, '--forceOutputPath'],
  ]);
  const [path] = listFiles([outputDirectory], pattern);
  assert.ok(path, `Codegen wrote no spec: pattern=${pattern}`);
  return readText(path);
};

export const LINKING_CHECKS: NativeCheck[] = [
  {
    name: 'Autolinking finds every native dependency and no development package',
    run: async () => {
      const {dependencies}: AutolinkingConfig = JSON.parse(
        await runReactNative(['config']),
      );
      const nativePackages = Object.keys(
        JSON.parse(readText('package.json')).dependencies,
      ).filter(name => name !== 'react-native' && hasNativeCode(name));

      for (const platform of PLATFORMS) {
        assert.deepEqual(
          Object.keys(dependencies)
            .filter(name => dependencies[name].platforms[platform])
            .sort(),
          nativePackages
            .filter(
              name => platform === 'ios' || !IOS_ONLY_PACKAGES.includes(name),
            )
            .sort(),
        );
      }
    },
  },
  {
    name: 'iOS codegen passes, and FileCoordinatorModule implements its spec',
    run: async scratchDirectory => {
      const header = await generateSpec(
        'ios',
        scratchDirectory,
        /\/NuthatchSpec\/NuthatchSpec\.h$/,
      );
      const source = readText('ios/Nuthatch/FileCoordinatorModule.mm');
      const protocol = /@protocol[^]*?@end/.exec(header)?.[0] ?? '';
      const declarations = extractAll(protocol, /^(- [^;]+);/gm);
      assert.ok(declarations.length > 0, 'The spec declares no method');
      assert.deepEqual(
        declarations.filter(declaration => !source.includes(declaration)),
        [],
      );
      const [providers] = listFiles(
        [scratchDirectory],
        /RCTModuleProviders\.mm$/,
      );
      assert.match(
        readText(providers),
        /@"FileCoordinatorIOS": @"FileCoordinatorModule"/,
      );
    },
  },
  {
    name: 'Android codegen passes, and DocumentTreeModule implements its spec',
    run: async scratchDirectory => {
      const spec = await generateSpec(
        'android',
        scratchDirectory,
        /\/NativeDocumentTreeAndroidSpec\.java$/,
      );
      const source = readText(
        `${KOTLIN_ROOT}/documenttree/DocumentTreeModule.kt`,
      );
      const methodNames = extractAll(spec, /public abstract void (\w+)\(/g);
      assert.ok(methodNames.length > 0, 'The spec declares no method');
      assert.deepEqual(
        methodNames.filter(name => !source.includes(`override fun ${name}(`)),
        [],
      );
    },
  },
];
