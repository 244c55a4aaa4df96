import * as picker from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {
  CloudStorage,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';
import {FileSystem as fileAccess} from 'react-native-file-access';
import type {Clock, KeyValueStorage, Sharing} from '../../../types/device';
import type {
  CloudDrive,
  ExternalDirectory,
  FilePicker,
  FileSystem,
} from '../../../types/files';
import nativeDocumentTree from '../Specs/NativeDocumentTreeAndroid';
import nativeFileCoordinator from '../Specs/NativeFileCoordinatorIOS';
import {openDocumentTreeDirectory} from './documentTreeDirectory';
import {createDocumentTreeDrive} from './documentTreeDrive';
import {createFilePicker} from './filePicker';
import {createICloudDrive} from './iCloudDrive';
import {createAndroidSaveToFiles, createIosSaveToFiles} from './saveToFiles';
import {openSecurityScopedDirectory} from './securityScopedDirectory';

interface ExternalFilesOptions {
  clock: Clock;
  fileSystem: FileSystem;
  storage: KeyValueStorage;
}

interface ExternalFiles {
  cloudDrive: CloudDrive;
  filePicker: FilePicker;
  saveToFiles: Sharing['saveToFiles'];
}

const requireModule = <Module>(
  nativeModule: Module | null | undefined,
  name: string,
): Module => {
  if (!nativeModule) {
    throw new Error(`Native module is not linked: name=${name}`);
  }
  return nativeModule;
};

const createSystemPicker = (
  {cacheDirectory}: FileSystem,
  openDirectory: (uri: string) => Promise<ExternalDirectory | null>,
): FilePicker =>
  createFilePicker({
    picker,
    cacheDirectory,
    copyUri: fileAccess.cp,
    openDirectory,
  });

const createIosFiles = ({
  clock,
  fileSystem,
}: ExternalFilesOptions): ExternalFiles => {
  const scopeModules = {
    fileSystem,
    fileCoordinator: requireModule(nativeFileCoordinator, 'FileCoordinatorIOS'),
    releaseSecureAccess: picker.releaseSecureAccess,
  };
  const iCloudStorage = new CloudStorage(CloudStorageProvider.ICloud, {
    scope: CloudStorageScope.Documents,
  });
  return {
    cloudDrive: createICloudDrive(iCloudStorage, clock),
    filePicker: createSystemPicker(fileSystem, async uri =>
      openSecurityScopedDirectory(scopeModules, uri),
    ),
    saveToFiles: createIosSaveToFiles(picker),
  };
};

const createAndroidFiles = ({
  fileSystem,
  storage,
}: ExternalFilesOptions): ExternalFiles => {
  const documentTree = requireModule(nativeDocumentTree, 'DocumentTreeAndroid');
  return {
    cloudDrive: createDocumentTreeDrive({picker, documentTree, storage}),
    filePicker: createSystemPicker(fileSystem, uri =>
      openDocumentTreeDirectory(documentTree, uri),
    ),
    saveToFiles: createAndroidSaveToFiles(picker, documentTree),
  };
};

/** Access to files outside the app, which shares no mechanism between the platforms. */
export const createExternalFiles =
  Platform.OS === 'ios' ? createIosFiles : createAndroidFiles;
