import {expect} from '@playwright/test';
import type {PostState} from '../../types/post';
import type {Settings} from '../../types/settings';
import type {Device} from '../preview/device';
import {findAccessibilityViolations} from './accessibility';
import {DeviceDriver, STARTUP_TIMEOUT_MS} from './deviceDriver';
import {waitForStableLayout} from './waitForStableLayout';

/** Adds the app's launch, content and common steps. Tests and scenes do the rest through `page`. */
export class AppDriver extends DeviceDriver {
  /** Launches the app or brings it to the foreground, and waits for its first screen. */
  async launch(): Promise<void> {
    await this.evaluate(device => device.openApp());
    await this.waitForFirstScreen();
  }

  async relaunch(): Promise<void> {
    await this.restartAfter(async () => {});
  }

  /** Relaunches the app as a new installation. Cloud storage and exported files stay. */
  async wipe(): Promise<void> {
    await this.restartAfter(device => device.wipe());
  }

  /** Relaunches the app with the posts of dev/preview/sampleVault.ts. */
  async loadSampleVault(): Promise<void> {
    await this.restartAfter(device => device.vaultSetup.loadSampleVault());
  }

  /** Relaunches the app with `postCount` posts from dev/syntheticVault/, the same ones each time. */
  async loadSyntheticPosts(postCount: number): Promise<void> {
    await this.restartAfter(
      (device, count) => device.vaultSetup.loadSyntheticPosts(count),
      postCount,
    );
  }

  /** Relaunches the app with `samples` saved in this order and their downloads finished. */
  async loadPosts(
    samples: readonly {url: string}[],
    {shouldArchive = true} = {},
  ): Promise<void> {
    await this.restartAfter(
      (device, options) =>
        device.vaultSetup.savePosts(options.urls, options.shouldArchive),
      {urls: samples.map(({url}) => url), shouldArchive},
    );
  }

  /** Relaunches the app with `changes` applied to its settings. */
  async loadSettings(changes: Partial<Settings>): Promise<void> {
    await this.restartAfter(
      (device, settings) => device.vaultSetup.changeSettings(settings),
      changes,
    );
  }

  async openTab(name: 'Vault' | 'Add' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', {name, exact: true}).click();
  }

  /** The tab bar must be on screen. */
  async openSettingsRow(title: string): Promise<void> {
    await this.openTab('Settings');
    await this.page
      .getByRole('button', {name: new RegExp(`^${title}`)})
      .click();
  }

  /** Types `text` on the Add screen and taps Save. The tab bar must be on screen. */
  async saveLink(text: string): Promise<void> {
    await this.openTab('Add');
    await this.page.getByRole('textbox', {name: 'Post link'}).fill(text);
    await this.page.getByRole('button', {name: 'Save', exact: true}).click();
  }

  /** Opens `url` as the system does; it launches the app when that is closed. */
  async openLink(url: string): Promise<void> {
    await this.evaluate((device, link) => device.openLink(link), url);
    await this.waitForFirstScreen();
  }

  async waitForPostState(postId: string, state: PostState): Promise<void> {
    await expect
      .poll(
        () => this.executeSql('SELECT state FROM posts WHERE id = ?', [postId]),
        {intervals: [50]},
      )
      .toEqual([{state}]);
  }

  async expectAccessibleScreen(): Promise<void> {
    await waitForStableLayout(this.page);
    expect(await findAccessibilityViolations(this.page)).toEqual([]);
  }

  private async restartAfter<Argument>(
    prepare: (device: Device, argument: Argument) => Promise<void>,
    argument?: Argument,
  ): Promise<void> {
    if (await this.evaluate(({system}) => system.getState().isAppRunning)) {
      await this.close();
    }
    await this.evaluate(prepare, argument);
    await this.launch();
  }

  /** The startup screen has no control, and every screen after it has one. */
  private async waitForFirstScreen(): Promise<void> {
    await this.page
      .locator('#app')
      .locator('[role="tab"], [role="button"]')
      .first()
      .waitFor({state: 'attached', timeout: STARTUP_TIMEOUT_MS});
  }
}
