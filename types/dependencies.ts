import type {DatabaseDriver} from './database';
import type {
  AppLifecycle,
  Clipboard,
  Clock,
  CookieStore,
  KeyValueStorage,
  Links,
  NetworkMonitor,
  Notifications,
  PhotoLibrary,
  ScreenLock,
  Sharing,
} from './device';
import type {CloudDrive, FilePicker, FileSystem} from './files';
import type {PostSource} from './postSource';
import type {NativeViews} from './views';

/** Everything outside the app that the services use. */
export interface ServiceDependencies {
  appLifecycle: AppLifecycle;
  clipboard: Clipboard;
  clock: Clock;
  cloudDrive: CloudDrive;
  cookieStore: CookieStore;
  databaseDriver: DatabaseDriver;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  links: Links;
  networkMonitor: NetworkMonitor;
  notifications: Notifications;
  photoLibrary: PhotoLibrary;
  postSource: PostSource;
  screenLock: ScreenLock;
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  sharing: Sharing;
  /** Receives the errors of background work, which has no caller. Nothing leaves the device. */
  logError(error: unknown): void;
}

/** Created by an entry point and passed to `App`. */
export interface AppDependencies extends ServiceDependencies {
  views: NativeViews;
}
