import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import {basename, dirname} from 'node:path';
import type {NativeCheck} from './nativeCheck';
import {
  extractAll,
  IOS_SOURCE_DIRECTORIES,
  listFiles,
  readPlistValue,
  readText,
} from './projectFiles';
import {PROJECT_PATH, readXcodeObjects, readXcodeTarget} from './xcodeProject';

const TARGET_NAMES = ['Nuthatch', 'ShareExtension'];
const INFO_PLIST = 'ios/Nuthatch/Info.plist';
const APP_ICON = 'ios/Nuthatch/Images.xcassets/AppIcon.appiconset/icon.png';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const listTargetFiles = (directories: string[], pattern: RegExp): string[] =>
  listFiles(directories, pattern)
    .map(path => path.replace(/^ios\//, ''))
    .sort();

/** `qualifiedName` is a property list value such as `$(PRODUCT_MODULE_NAME).SceneDelegate`. */
const assertClassExists = (targetName: string, qualifiedName: unknown) => {
  const className = String(qualifiedName).split('$(PRODUCT_MODULE_NAME).')[1];
  assert.match(
    readText(`ios/${targetName}/${className}.swift`),
    new RegExp(`class ${className}:`),
  );
};

export const IOS_CHECKS: NativeCheck[] = [
  {
    name: 'The Xcode project has no dangling object id',
    run: () => {
      const objects = readXcodeObjects();
      const ids = extractAll(readText(PROJECT_PATH), /\b([0-9A-F]{24})\b/g);
      assert.deepEqual(
        ids.filter(id => !objects[id]),
        [],
      );
    },
  },
  {
    name: 'Every iOS source file and resource is in its target',
    run: () => {
      for (const name of TARGET_NAMES) {
        const target = readXcodeTarget(name);
        const directories = [`ios/${name}`, 'ios/Shared'];
        assert.deepEqual(
          target.sourcePaths,
          listTargetFiles(directories, /\.(swift|mm?)$/),
        );
        assert.deepEqual(
          target.resourcePaths,
          listTargetFiles(directories, /\.(xcassets|storyboard|xcprivacy)$/),
        );
      }
    },
  },
  {
    name: 'Each iOS target uses its own Info.plist and entitlements',
    run: () => {
      for (const name of TARGET_NAMES) {
        const {getSetting} = readXcodeTarget(name);
        assert.deepEqual(
          new Set(getSetting('INFOPLIST_FILE')),
          new Set([`${name}/Info.plist`]),
        );
        assert.deepEqual(
          new Set(getSetting('CODE_SIGN_ENTITLEMENTS')),
          new Set([`${name}/${name}.entitlements`]),
        );
      }
    },
  },
  {
    name: 'The app builds and embeds the share extension',
    run: () => {
      const app = readXcodeTarget('Nuthatch');
      assert.deepEqual(app.dependencyNames, ['ShareExtension']);
      assert.deepEqual(app.embeddedExtensionPaths, ['ShareExtension.appex']);
      assert.deepEqual(
        readXcodeTarget('ShareExtension').getSetting(
          'PRODUCT_BUNDLE_IDENTIFIER',
        ),
        app.getSetting('PRODUCT_BUNDLE_IDENTIFIER').map(id => `${id}.share`),
      );
    },
  },
  {
    name: 'The scene delegate and the extension class exist',
    run: () => {
      assertClassExists(
        'Nuthatch',
        readPlistValue(
          INFO_PLIST,
          'UIApplicationSceneManifest',
          'UISceneConfigurations',
          'UIWindowSceneSessionRoleApplication',
          0,
          'UISceneDelegateClassName',
        ),
      );
      assertClassExists(
        'ShareExtension',
        readPlistValue(
          'ios/ShareExtension/Info.plist',
          'NSExtension',
          'NSExtensionPrincipalClass',
        ),
      );
    },
  },
  {
    name: 'Info.plist explains Photos access and keeps the vault private',
    run: () => {
      assert.ok(
        readPlistValue(INFO_PLIST, 'NSPhotoLibraryAddUsageDescription'),
      );
      assert.ok(readPlistValue(INFO_PLIST, 'NSPhotoLibraryUsageDescription'));
      assert.ok(!readPlistValue(INFO_PLIST, 'UIFileSharingEnabled'));
      assert.equal(
        readPlistValue(
          INFO_PLIST,
          'NSAppTransportSecurity',
          'NSAllowsArbitraryLoads',
        ),
        false,
      );
    },
  },
  {
    name: 'The Podfile sets up the permission handlers and deployment targets',
    run: () => {
      const podfile = readText('ios/Podfile');
      assert.match(podfile, /^setup_permissions\(.*'Notifications'/m);
      assert.match(podfile, /^setup_permissions\(.*'PhotoLibraryAddOnly'/m);
      assert.match(podfile, /^ +raise_deployment_targets\(installer\)$/m);
    },
  },
  {
    name: 'The asset catalogs hold every image and color that is named',
    run: () => {
      const contentsPaths = listFiles(
        IOS_SOURCE_DIRECTORIES,
        /Contents\.json$/,
      );
      for (const path of contentsPaths) {
        for (const {filename} of JSON.parse(readText(path)).images ?? []) {
          const imagePath = `${dirname(path)}/${filename ?? ''}`;
          assert.ok(existsSync(imagePath), `Image not found: ${imagePath}`);
        }
      }
      const assetNames = contentsPaths.map(
        path => basename(dirname(path)).split('.')[0],
      );
      const usedNames = listFiles(IOS_SOURCE_DIRECTORIES, /\.swift$/).flatMap(
        path =>
          extractAll(readText(path), /(?:named:|colorName[: =]+) ?"(\w+)"/g),
      );
      assert.deepEqual(
        usedNames.filter(name => !assetNames.includes(name)),
        [],
      );
    },
  },
  {
    name: 'The App Store icon has no alpha channel',
    run: () =>
      assert.equal(
        readFileSync(APP_ICON)[PNG_COLOR_TYPE_OFFSET],
        PNG_COLOR_TYPE_RGB,
      ),
  },
];
