import assert from 'node:assert/strict';
import {basename, dirname} from 'node:path';
import type {NativeCheck} from './nativeCheck';
import {
  ANDROID_MAIN,
  extractAll,
  extractValue,
  KOTLIN_ROOT,
  listElements,
  listFiles,
  readManifest,
  readText,
  readXml,
} from './projectFiles';

const RESOURCES = `${ANDROID_MAIN}/res`;
const APP_GRADLE = 'android/app/build.gradle';

const APP_COMPAT_RESOURCE_PATTERN = /\/abc_/;

const getName = (element: Element): string =>
  element.getAttribute('android:name') ?? '';

/** Each as `type/name`. Only the directories that serve every configuration count. */
const listDeclaredResources = (): string[] =>
  listFiles([RESOURCES], /\.(xml|png)$/).flatMap(path => {
    const directoryName = basename(dirname(path));
    if (directoryName.startsWith('values')) {
      return directoryName === 'values'
        ? listElements(readXml(path).documentElement, '*').map(
            element => `${element.tagName}/${element.getAttribute('name')}`,
          )
        : [];
    }
    return [
      `${directoryName.split('-')[0]}/${basename(path).split('.')[0]}`,
      ...extractAll(readText(path), /"@\+(id\/\w+)"/g),
    ];
  });

const listUsedResources = (): string[] => [
  ...listFiles([ANDROID_MAIN], /\.xml$/).flatMap(path =>
    extractAll(readText(path), /[">]@(\w+\/\w+)["<]/g),
  ),
  ...listFiles([KOTLIN_ROOT], /\.kt$/)
    .flatMap(path => extractAll(readText(path), /\bR\.(\w+\.\w+)/g))
    .map(reference => reference.replace('.', '/')),
  `drawable/${extractValue('lib/Platform/notifications.ts', /smallIcon: '(\w+)'/)}`,
];

export const ANDROID_CHECKS: NativeCheck[] = [
  {
    name: 'Every manifest component has a Kotlin class',
    run: () => {
      const manifest = readManifest();
      const components = [
        ...listElements(manifest, 'application'),
        ...listElements(manifest, 'activity'),
      ];
      for (const name of components.map(getName)) {
        assert.match(
          readText(`${KOTLIN_ROOT}${name.replaceAll('.', '/')}.kt`),
          new RegExp(`^class ${name.split('.').pop()} `, 'm'),
        );
      }
    },
  },
  {
    name: 'Every Kotlin file is in the directory of its package',
    run: () => {
      for (const path of listFiles([ANDROID_MAIN], /\.kt$/)) {
        const packageName = extractValue(path, /^package (\S+)$/m);
        assert.equal(
          dirname(path),
          `${ANDROID_MAIN}/java/${packageName.replaceAll('.', '/')}`,
        );
      }
    },
  },
  {
    name: 'Every Android resource that is referenced exists',
    run: () => {
      const declaredResources = listDeclaredResources();
      assert.deepEqual(
        listUsedResources()
          .filter(name => !APP_COMPAT_RESOURCE_PATTERN.test(name))
          .filter(name => !declaredResources.includes(name)),
        [],
      );
    },
  },
  {
    name: 'Only the share activity receives shared text',
    run: () => {
      const receivers = listElements(readManifest(), 'activity').filter(
        activity =>
          listElements(activity, 'action')
            .map(getName)
            .includes('android.intent.action.SEND'),
      );
      assert.deepEqual(receivers.map(getName), ['.share.ShareActivity']);
    },
  },
  {
    name: 'The manifest requests only the permissions that the app uses',
    run: () => {
      const permissions = listElements(readManifest(), 'uses-permission')
        .filter(element => element.getAttribute('tools:node') !== 'remove')
        .map(element =>
          `${getName(element)} ${element.getAttribute('android:maxSdkVersion')}`.trim(),
        );
      assert.deepEqual(permissions, [
        'android.permission.INTERNET',
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.WRITE_EXTERNAL_STORAGE 28',
      ]);
    },
  },
  {
    name: 'Android backups and transfers leave out the cookies',
    run: () => {
      const [application] = listElements(readManifest(), 'application');
      assert.equal(application.getAttribute('android:allowBackup'), 'false');
      const rules = readXml(`${RESOURCES}/xml/data_extraction_rules.xml`);
      assert.deepEqual(
        listElements(rules, 'include').map(rule => rule.getAttribute('domain')),
        ['file', 'database'],
      );
    },
  },
  {
    name: 'An Android release has its own key and no cleartext traffic',
    run: () => {
      assert.equal(
        extractValue(APP_GRADLE, /release \{\s+signingConfig (\S+)/),
        'signingConfigs.release',
      );
      const [application] = listElements(readManifest(), 'application');
      assert.equal(
        application.getAttribute('android:usesCleartextTraffic'),
        '${usesCleartextTraffic}',
      );
    },
  },
];
