import {v4 as createUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import {findStatusLink} from '../../lib/Helpers/statusLinks';
import {DATABASE_NAME} from '../../lib/Services/Vault/openVault';
import type {SqlResult, SqlValue} from '../../types/database';
import type {AppDependencies} from '../../types/dependencies';
import {persistDeviceState} from './deviceState';
import {
  createAppDependencies,
  createPreviewStandIns,
  type DeviceConditions,
  type PreviewStandIns,
} from './previewDependencies';
import {createFaultInjector, type Fault} from './standIns/faultInjector';
import {APP_DIRECTORY} from './standIns/opfsFileSystem';
import {startServiceWorker} from './standIns/serviceWorker';
import {StandInNetwork} from './standIns/standInNetwork';
import {createVaultSetup, type VaultSetup} from './vaultSetup';

declare global {
  interface Window {
    /** Set once the phone is ready. The panel and the browser driver control it. */
    device?: Device;
  }
}

export const DEFAULT_FREE_BYTES = 48e9;

interface SystemState {
  isAppRunning: boolean;
  shareSheetMessage: string | null;
}

/** The phone: its stand-ins and what its operating system does. Reloading the page kills the app. */
export class Device {
  faults: Fault[] = [];
  readonly system = createStore<SystemState>(() => ({
    isAppRunning: false,
    shareSheetMessage: null,
  }));
  readonly appDependencies: AppDependencies;
  /** Use it only while the app is not running. */
  readonly vaultSetup: VaultSetup;
  private readonly faultInjector = createFaultInjector(() => this.faults);

  constructor(
    readonly standIns: PreviewStandIns,
    readonly network: StandInNetwork,
    readonly conditions: DeviceConditions,
  ) {
    this.appDependencies = createAppDependencies(standIns, this.faultInjector);
    this.vaultSetup = createVaultSetup(standIns);
  }

  /** Launches the app, or brings it to the foreground. */
  openApp(): void {
    this.standIns.appLifecycle.setInForeground(true);
    this.system.setState({isAppRunning: true});
  }

  openLink(url: string): void {
    const {links} = this.standIns;
    const {isAppRunning} = this.system.getState();
    links.initialUrl = isAppRunning ? links.initialUrl : url;
    this.openApp();
    if (isAppRunning) {
      links.receiveUrl(url);
    }
  }

  /** Does what the native share targets do. The user is in another app, so this one is in the background. */
  async receiveShare(text: string): Promise<void> {
    const {appLifecycle, clock, fileSystem} = this.standIns;
    appLifecycle.setInForeground(false);
    const link = findStatusLink(text);
    if (link) {
      const id = createUuid();
      const path = `${await fileSystem.getShareQueueDirectory()}/${id}`;
      const createdAt = new Date(clock.now()).toISOString();
      await fileSystem.writeText(
        `${path}.tmp`,
        JSON.stringify({id, url: link.url, source: 'share', createdAt}),
      );
      await fileSystem.moveFile(`${path}.tmp`, `${path}.json`);
    }
    this.system.setState({
      shareSheetMessage: link
        ? 'Queued – will save when you open the app'
        : 'Not a post link',
    });
  }

  advanceClock(durationMs: number): void {
    this.conditions.clockOffsetMs += durationMs;
    this.standIns.clock.rescheduleTimers();
  }

  clearFaults(): void {
    this.faults = [];
    this.faultInjector.resumeHangingCalls();
  }

  executeSql(sql: string, parameters: readonly SqlValue[]): Promise<SqlResult> {
    return this.standIns.databaseDriver.execute(DATABASE_NAME, sql, parameters);
  }

  /** Reinstalls the app, which must not be running. Cloud storage and exported files stay. */
  async wipe(): Promise<void> {
    const {
      cookieStore,
      databaseDriver,
      fileSystem,
      secureStorage,
      settingsStorage,
    } = this.standIns;
    await databaseDriver.removeAll();
    await fileSystem.remove(APP_DIRECTORY);
    await fileSystem.createDirectory(fileSystem.dataDirectory);
    await fileSystem.createDirectory(fileSystem.cacheDirectory);
    await cookieStore.clearAll();
    secureStorage.clear();
    settingsStorage.clear();
  }
}

export const startDevice = async (): Promise<Device> => {
  const network = new StandInNetwork();
  const conditions = {freeBytes: DEFAULT_FREE_BYTES, clockOffsetMs: 0};
  const [standIns] = await Promise.all([
    createPreviewStandIns(conditions, network),
    startServiceWorker(),
  ]);
  const device = new Device(standIns, network, conditions);
  await persistDeviceState(device);
  return device;
};
