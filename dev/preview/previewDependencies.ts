import type {DatabaseConnection, DatabaseDriver} from '../../types/database';
import type {
  AppDependencies,
  ServiceDependencies,
} from '../../types/dependencies';
import {createStandIns, type StandIns} from '../standIns/createStandIns';
import {createStandInPostSource} from '../standInServer/standInPostSource';
import {
  createAdjustableClock,
  type AdjustableClock,
} from './standIns/adjustableClock';
import {documentCookieStore} from './standIns/documentCookieStore';
import type {FaultInjector} from './standIns/faultInjector';
import {GradientView} from './standIns/GradientView';
import {
  createLocalKeyValueStorage,
  type LocalKeyValueStorage,
} from './standIns/localKeyValueStorage';
import {createOpfsFileSystem} from './standIns/opfsFileSystem';
import type {StandInNetwork} from './standIns/standInNetwork';
import {VideoView} from './standIns/VideoView';
import {
  createWasmDatabaseDriver,
  type WasmDatabaseDriver,
} from './standIns/wasmDatabaseDriver';
import {WebView} from './standIns/WebView';

/** Holds `Cloud`, `Documents`, `Photos` and `Files`, which outlive the app. */
const EXTERNAL_DIRECTORY = '/external';

export interface DeviceConditions {
  freeBytes: number;
  clockOffsetMs: number;
}

export type PreviewStandIns = Omit<
  StandIns,
  'cookieStore' | 'secureStorage' | 'settingsStorage'
> &
  Pick<
    ServiceDependencies,
    'cookieStore' | 'fileSystem' | 'logError' | 'postSource'
  > & {
    clock: AdjustableClock;
    databaseDriver: WasmDatabaseDriver;
    secureStorage: LocalKeyValueStorage;
    settingsStorage: LocalKeyValueStorage;
  };

export const createPreviewStandIns = async (
  conditions: DeviceConditions,
  network: StandInNetwork,
): Promise<PreviewStandIns> => {
  const [databaseDriver, fileSystem] = await Promise.all([
    createWasmDatabaseDriver(),
    createOpfsFileSystem({
      getFreeBytes: () => conditions.freeBytes,
      fetchUrl: network.fetchUrl,
    }),
  ]);
  const clock = createAdjustableClock(() => conditions.clockOffsetMs);
  return {
    ...createStandIns(fileSystem, EXTERNAL_DIRECTORY),
    clock,
    cookieStore: documentCookieStore,
    databaseDriver,
    fileSystem,
    networkMonitor: network.monitor,
    postSource: createStandInPostSource(location.origin, clock),
    secureStorage: createLocalKeyValueStorage('secure'),
    settingsStorage: createLocalKeyValueStorage('settings'),
    logError: error => console.error('logError:', error),
  };
};

/** What the app receives: the stand-ins behind the fault injector, and the views. */
export const createAppDependencies = (
  standIns: PreviewStandIns,
  {wrapTarget}: FaultInjector,
): AppDependencies => {
  const databaseDriver: DatabaseDriver = {
    ...standIns.databaseDriver,
    open: async (name): Promise<DatabaseConnection> =>
      wrapTarget('database', await standIns.databaseDriver.open(name)),
  };
  return {
    ...standIns,
    clipboard: wrapTarget('clipboard', standIns.clipboard),
    cloudDrive: wrapTarget('cloudDrive', standIns.cloudDrive),
    cookieStore: wrapTarget('cookieStore', standIns.cookieStore),
    databaseDriver: wrapTarget('databaseDriver', databaseDriver),
    filePicker: wrapTarget('filePicker', standIns.filePicker),
    fileSystem: wrapTarget('fileSystem', standIns.fileSystem),
    links: wrapTarget('links', standIns.links),
    notifications: wrapTarget('notifications', standIns.notifications),
    photoLibrary: wrapTarget('photoLibrary', standIns.photoLibrary),
    postSource: wrapTarget('postSource', standIns.postSource),
    secureStorage: wrapTarget('secureStorage', standIns.secureStorage),
    settingsStorage: wrapTarget('settingsStorage', standIns.settingsStorage),
    sharing: wrapTarget('sharing', standIns.sharing),
    views: {GradientView, VideoView, WebView},
  };
};
