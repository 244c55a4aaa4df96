import assert from 'node:assert/strict';
import {X_URL} from '../../lib/Apis/xWebPages';
import {
  buildAppLink,
  MAX_LINK_TEXT_LENGTH,
} from '../../lib/Helpers/statusLinks';
import type {NativeCheck} from './nativeCheck';
import {
  ANDROID_MAIN,
  extractAll,
  extractValue,
  KOTLIN_ROOT,
  listElements,
  readManifest,
  readPlistValue,
  readText,
} from './projectFiles';
import {PROJECT_PATH, readXcodeTarget} from './xcodeProject';

const INFO_PLIST = 'ios/Nuthatch/Info.plist';
const APP_ENTITLEMENTS = 'ios/Nuthatch/Nuthatch.entitlements';
const SWIFT_QUEUE = 'ios/ShareExtension/ShareQueue.swift';
const KOTLIN_QUEUE = `${KOTLIN_ROOT}/share/ShareQueue.kt`;
const FILE_SYSTEM = 'lib/Platform/Files/fileSystem.ts';
const APP_GRADLE = 'android/app/build.gradle';
const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** The value of a string or number constant in Swift, Kotlin or TypeScript. */
const readConstant = (path: string, name: string): string =>
  extractValue(path, new RegExp(`\\b${name} = ['"]?([\\w.-]+)`));

const readJson = (path: string) => JSON.parse(readText(path));

/** A check that each value of `getValues`, keyed by where it is written, is the same. */
const createAgreementCheck = (
  subject: string,
  getValues: () => Record<string, unknown>,
): NativeCheck => ({
  name: `${subject} agrees everywhere`,
  run: () => {
    const values = getValues();
    const distinctValues = new Set(Object.values(values));
    assert.ok(
      distinctValues.size === 1 && !distinctValues.has(undefined),
      `Values differ: ${JSON.stringify(values)}`,
    );
  },
});

export const WIRING_CHECKS: NativeCheck[] = [
  createAgreementCheck('The App Group', () => ({
    typeScript: readConstant(FILE_SYSTEM, 'APP_GROUP_ID'),
    swift: readConstant(SWIFT_QUEUE, 'appGroupId'),
    app: readPlistValue(APP_ENTITLEMENTS, APP_GROUPS_KEY, 0),
    extension: readPlistValue(
      'ios/ShareExtension/ShareExtension.entitlements',
      APP_GROUPS_KEY,
      0,
    ),
  })),
  createAgreementCheck('The queue directory', () => ({
    typeScript: readConstant(FILE_SYSTEM, 'SHARE_QUEUE_DIRECTORY_NAME'),
    swift: readConstant(SWIFT_QUEUE, 'queueDirectoryName'),
    kotlin: readConstant(KOTLIN_QUEUE, 'QUEUE_DIRECTORY_NAME'),
  })),
  createAgreementCheck('The shared text limit', () => ({
    typeScript: MAX_LINK_TEXT_LENGTH,
    swift: Number(readConstant(SWIFT_QUEUE, 'maxTextLength')),
    kotlin: Number(readConstant(KOTLIN_QUEUE, 'MAX_TEXT_LENGTH')),
  })),
  createAgreementCheck('The link scheme', () => ({
    typeScript: buildAppLink('1').split(':')[0],
    ios: readPlistValue(
      INFO_PLIST,
      'CFBundleURLTypes',
      0,
      'CFBundleURLSchemes',
      0,
    ),
    android: listElements(readManifest(), 'data')
      .map(element => element.getAttribute('android:scheme'))
      .find(Boolean),
  })),
  createAgreementCheck('The host of the session cookies', () => ({
    typeScript: new URL(X_URL).host,
    kotlin: readConstant(
      `${KOTLIN_ROOT}/SessionCookieInterceptor.kt`,
      'SESSION_HOST',
    ),
  })),
  createAgreementCheck('The module name', () => ({
    javaScript: readJson('app.json').name,
    swift: extractValue(
      'ios/Nuthatch/SceneDelegate.swift',
      /withModuleName: "(\w+)"/,
    ),
    kotlin: extractValue(
      `${KOTLIN_ROOT}/MainActivity.kt`,
      /getMainComponentName\(\): String = "(\w+)"/,
    ),
  })),
  createAgreementCheck('The application id', () => {
    const [iosDebug, iosRelease] = readXcodeTarget('Nuthatch').getSetting(
      'PRODUCT_BUNDLE_IDENTIFIER',
    );
    return {
      iosDebug,
      iosRelease,
      android: extractValue(APP_GRADLE, /applicationId "(.+)"/),
      androidNamespace: extractValue(APP_GRADLE, /namespace "(.+)"/),
    };
  }),
  createAgreementCheck('The version', () => ({
    ...extractAll(readText(PROJECT_PATH), /MARKETING_VERSION = (.+);/g),
    android: extractValue(APP_GRADLE, /versionName "(.+)"/),
    packageJson: readJson('package.json').version,
  })),
  createAgreementCheck('The iCloud container', () => ({
    info: Object.keys(
      readPlistValue(INFO_PLIST, 'NSUbiquitousContainers') ?? {},
    )[0],
    iCloud: readPlistValue(
      APP_ENTITLEMENTS,
      'com.apple.developer.icloud-container-identifiers',
      0,
    ),
    ubiquity: readPlistValue(
      APP_ENTITLEMENTS,
      'com.apple.developer.ubiquity-container-identifiers',
      0,
    ),
  })),
  createAgreementCheck('The no-backup directory', () => ({
    typeScript: readConstant(FILE_SYSTEM, 'NO_BACKUP_DIRECTORY_NAME'),
    android: extractValue(
      `${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`,
      /<device-transfer>[^]*<exclude domain="file" path="(.+)"/,
    ),
  })),
  {
    name: 'op-sqlite is built with FTS5',
    run: () => assert.equal(readJson('package.json')['op-sqlite'].fts5, true),
  },
];
