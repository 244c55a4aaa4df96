import {test as baseTest, expect} from '@playwright/test';
import {AppDriver} from './appDriver';

interface Fixtures {
  app: AppDriver;
  /** `test.use({isAppLaunched: false})` saves a page load when a test begins by loading posts. */
  isAppLaunched: boolean;
}

/** Each test has its own phone with a new installation, and fails on an error that it did not allow. */
export const test = baseTest.extend<Fixtures>({
  isAppLaunched: [true, {option: true}],
  app: [
    async ({page, isAppLaunched}, provide) => {
      const app = new AppDriver(page, process.env.PREVIEW_URL as string);
      await app.close();
      if (isAppLaunched) {
        await app.launch();
      }
      await provide(app);
      expect(app.monitor.getUnexpectedErrors(), 'errors in the page').toEqual(
        [],
      );
    },
    {auto: true},
  ],
});

export {expect};
