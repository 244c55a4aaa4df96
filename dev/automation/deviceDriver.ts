import {expect, type JSHandle, type Page} from '@playwright/test';
import type {SqlResult, SqlValue} from '../../types/database';
import type {NetworkType} from '../../types/device';
import type {Device} from '../preview/device';
import type {Fault} from '../preview/standIns/faultInjector';
import {PageMonitor} from './pageMonitor';

export const STARTUP_TIMEOUT_MS = 50_000;

/** Controls the phone in the preview: its network, clock, files and faults. */
export class DeviceDriver {
  readonly monitor: PageMonitor;
  private deviceHandle!: JSHandle<Device>;
  private isOffline = false;

  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
  ) {
    this.monitor = new PageMonitor(page, new URL(previewUrl).host);
  }

  /** Runs `callback` in the page, so it sees no variable of the caller except `argument`. */
  evaluate<Result, Argument = undefined>(
    callback: (device: Device, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    return this.deviceHandle.evaluate(
      callback as (device: Device, argument: unknown) => Result,
      argument,
    );
  }

  /** Kills the app and shows the home screen. Files, settings, faults and the phone's state stay. */
  async close(): Promise<void> {
    const {page} = this;
    await page.context().setOffline(false);
    await page.goto(new URL('/preview/?automation', this.previewUrl).href, {
      timeout: STARTUP_TIMEOUT_MS,
    });
    // A `pre` element shows the build error.
    await page.waitForFunction(
      () => window.device ?? document.querySelector('body > pre'),
      null,
      {timeout: STARTUP_TIMEOUT_MS},
    );
    expect(
      await page.locator('body > pre').allTextContents(),
      'build errors',
    ).toEqual([]);
    this.deviceHandle = await page.evaluateHandle(
      () => window.device as Device,
    );
    await page.context().setOffline(this.isOffline);
  }

  /** Shares `text` from another app: the sheet stays until Done, and `launch` returns to the app. */
  async receiveShare(text: string): Promise<void> {
    await this.evaluate(
      (device, sharedText) => device.receiveShare(sharedText),
      text,
    );
  }

  async moveToBackground(): Promise<void> {
    await this.evaluate(({standIns}) =>
      standIns.appLifecycle.setInForeground(false),
    );
  }

  /** `none` also takes the browser offline. */
  async setNetworkType(networkType: NetworkType): Promise<void> {
    this.isOffline = networkType === 'none';
    await this.evaluate(
      ({network}, type) => network.selectType(type),
      networkType,
    );
    await this.page.context().setOffline(this.isOffline);
    await this.page.waitForFunction(
      type => window.device?.network.monitor.networkType === type,
      networkType,
    );
  }

  async setClipboard(text: string): Promise<void> {
    await this.evaluate(({standIns}, value) => {
      standIns.clipboard.text = value;
    }, text);
  }

  /** Sets what the file picker returns; an empty array cancels it. */
  async setPickedFiles(
    files: readonly {name: string; content: string | Buffer}[],
  ): Promise<void> {
    await this.evaluate(
      ({standIns}, nextFiles) => {
        standIns.filePicker.nextFiles = nextFiles;
      },
      files.map(({name, content}) => ({
        name,
        base64: Buffer.from(content).toString('base64'),
      })),
    );
  }

  /** A larger file fails to write with ENOSPC. The database is not affected. */
  async setFreeBytes(freeBytes: number): Promise<void> {
    await this.evaluate(({conditions}, value) => {
      conditions.freeBytes = value;
    }, freeBytes);
  }

  /** Moves the app's `Clock` forward and runs its timers that become due. */
  async advanceClock(durationMs: number): Promise<void> {
    await this.evaluate(
      (device, value) => device.advanceClock(value),
      durationMs,
    );
  }

  async injectFault(fault: Fault): Promise<void> {
    await this.evaluate((device, value) => device.faults.push(value), fault);
  }

  async clearFaults(): Promise<void> {
    await this.evaluate(device => device.clearFaults());
  }

  /** The running app is not told about a write, so relaunch it after one. */
  async executeSql(
    sql: string,
    parameters: SqlValue[] = [],
  ): Promise<SqlResult['rows']> {
    const {rows} = await this.evaluate(
      (device, statement) =>
        device.executeSql(statement.sql, statement.parameters),
      {sql, parameters},
    );
    return rows;
  }

  /** Sorted. The app's files are under `/app/data`; `/external` has `Cloud`, `Documents`, `Files` and `Photos`. */
  async listFiles(path: string): Promise<string[]> {
    const names = await this.evaluate(
      ({standIns}, value) => standIns.fileSystem.listNames(value),
      path,
    );
    return names.sort();
  }

  async readFile(path: string): Promise<Buffer> {
    return Buffer.from(
      await this.evaluate(
        ({standIns}, value) => standIns.fileSystem.readBase64(value),
        path,
      ),
      'base64',
    );
  }

  async writeFile(path: string, text: string): Promise<void> {
    await this.evaluate(
      ({standIns}, file) => standIns.fileSystem.writeText(file.path, file.text),
      {path, text},
    );
  }

  /** Removes a directory too. */
  async removeFile(path: string): Promise<void> {
    await this.evaluate(
      ({standIns}, value) => standIns.fileSystem.remove(value),
      path,
    );
  }

  /** The hosts, as a phone would see them, that were contacted since the previous call. Sorted. */
  takeContactedHosts(): string[] {
    const hosts = [...this.monitor.contactedHosts].sort();
    this.monitor.contactedHosts.clear();
    return hosts;
  }

  /** Page errors, console errors and `logError` calls that match `pattern` do not fail the test. */
  allowError(pattern: RegExp): void {
    this.monitor.expectedErrorPatterns.push(pattern);
  }
}
