import type {FileSystem} from '../../types/files';
import {
  FakeAppLifecycle,
  FakeClipboard,
  FakeCookieStore,
  FakeKeyValueStorage,
  FakeLinks,
  FakeNetworkMonitor,
  FakeNotifications,
  FakeScreenLock,
} from './deviceStandIns';
import {
  createLocalDirectory,
  FakeCloudDrive,
  FakeFilePicker,
  FakePhotoLibrary,
  FakeSharing,
} from './fileStandIns';

export interface StandIns {
  appLifecycle: FakeAppLifecycle;
  clipboard: FakeClipboard;
  cloudDrive: FakeCloudDrive;
  cookieStore: FakeCookieStore;
  filePicker: FakeFilePicker;
  links: FakeLinks;
  networkMonitor: FakeNetworkMonitor;
  notifications: FakeNotifications;
  photoLibrary: FakePhotoLibrary;
  screenLock: FakeScreenLock;
  secureStorage: FakeKeyValueStorage;
  settingsStorage: FakeKeyValueStorage;
  sharing: FakeSharing;
}

/**
 * The stand-ins that the preview and the tests share.
 * @param externalRoot Gets the subdirectories `Cloud`, `Documents` (the picked one), `Photos` and `Files`.
 */
export const createStandIns = (
  fileSystem: FileSystem,
  externalRoot: string,
): StandIns => ({
  appLifecycle: new FakeAppLifecycle(),
  clipboard: new FakeClipboard(),
  cloudDrive: new FakeCloudDrive(
    createLocalDirectory(fileSystem, `${externalRoot}/Cloud`),
  ),
  cookieStore: new FakeCookieStore(),
  filePicker: new FakeFilePicker(
    fileSystem,
    createLocalDirectory(fileSystem, `${externalRoot}/Documents`),
  ),
  links: new FakeLinks(),
  networkMonitor: new FakeNetworkMonitor(),
  notifications: new FakeNotifications(),
  photoLibrary: new FakePhotoLibrary(
    createLocalDirectory(fileSystem, `${externalRoot}/Photos`),
  ),
  screenLock: new FakeScreenLock(),
  secureStorage: new FakeKeyValueStorage(),
  settingsStorage: new FakeKeyValueStorage(),
  sharing: new FakeSharing(
    createLocalDirectory(fileSystem, `${externalRoot}/Files`),
  ),
});
