import notifee from '@notifee/react-native';
import {open as openDatabase} from '@op-engineering/op-sqlite';
import CookieManager from '@preeternal/react-native-cookie-manager';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {AppState, Platform} from 'react-native';
import EncryptedStorage from 'react-native-encrypted-storage';
import {FileSystem as fileAccess} from 'react-native-file-access';
import reactNativeFs from 'react-native-fs';
import * as permissions from 'react-native-permissions';
import type {AppDependencies} from '../../types/dependencies';
import type {Clock, KeyValueStorage} from '../../types/device';
import {createAppLifecycle} from './appLifecycle';
import {createAndroidClipboard, createIosClipboard} from './clipboard';
import {createCookieStore} from './cookieStore';
import {createDatabaseDriver} from './databaseDriver';
import {createExternalFiles} from './Files/externalFiles';
import {createFileSystem} from './Files/fileSystem';
import {links} from './links';
import {createNetworkMonitor} from './networkMonitor';
import {createNotifications} from './notifications';
import {photoLibrary} from './photoLibrary';
import {screenLock} from './screenLock';
import {createSecureStorage} from './secureStorage';
import {shareSheet} from './shareSheet';
import {GradientView} from './Views/GradientView';
import {VideoView} from './Views/VideoView';
import {WebView} from './Views/WebView';

const storage: KeyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
};

/** Logs no other member of the error: that of a failed request holds its Cookie header. */
const logError = (error: unknown): void =>
  // eslint-disable-next-line no-console -- the device log is the only error sink
  console.warn(error instanceof Error ? error.stack : String(error));

/** Every dependency that a native library provides. Call it once per process. */
export const createPlatformDependencies = (
  clock: Clock,
): Omit<AppDependencies, 'postSource'> => {
  const isIos = Platform.OS === 'ios';
  const fileSystem = createFileSystem({isIos, reactNativeFs, fileAccess});
  const {cloudDrive, filePicker, saveToFiles} = createExternalFiles({
    clock,
    fileSystem,
    storage,
  });

  return {
    appLifecycle: createAppLifecycle(AppState),
    clipboard: isIos
      ? createIosClipboard(Clipboard)
      : createAndroidClipboard(Clipboard, clock),
    clock,
    cloudDrive,
    cookieStore: createCookieStore(CookieManager),
    databaseDriver: createDatabaseDriver(openDatabase, fileSystem),
    filePicker,
    fileSystem,
    links,
    logError,
    networkMonitor: createNetworkMonitor(NetInfo),
    notifications: createNotifications({notifee, permissions, storage}),
    photoLibrary,
    screenLock,
    secureStorage: createSecureStorage(EncryptedStorage, storage),
    settingsStorage: storage,
    sharing: {...shareSheet, saveToFiles},
    views: {GradientView, VideoView, WebView},
  };
};
