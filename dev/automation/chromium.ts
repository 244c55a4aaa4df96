import type {LaunchOptions} from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = (): string => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, {nothrow: true})).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      `Chromium not found: set CHROMIUM_PATH or put one of ${EXECUTABLE_NAMES.join(', ')} on PATH`,
    );
  }
  return executablePath;
};

export const getLaunchOptions = (
  extraArguments: readonly string[] = [],
): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    '--autoplay-policy=no-user-gesture-required',
    '--disable-background-networking',
    '--disable-component-update',
    // Each new window would load two address bar pages and a spare renderer: 1.5 s of CPU a test.
    // This replaces Playwright's list, of which the first two matter here.
    '--disable-features=HttpsUpgrades,PaintHolding,SpareRendererForSitePerProcess,WebUIOmniboxAimPopup,WebUIOmniboxPopup',
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
    '--font-render-hinting=none',
    // No host name resolves, so no request can leave loopback.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--no-first-run',
    ...extraArguments,
  ],
});
