import path from 'node:path';
import type {Page} from '@playwright/test';
import {findAccessibilityViolations} from '../automation/accessibility';
import {expect, test} from '../automation/fixtures';
import {PHONE_VIEWPORT} from '../automation/playwrightConfig';
import {waitForStableLayout} from '../automation/waitForStableLayout';
import {writeContactSheets} from './contactSheets';
import type {Screenshot} from './contactSheets';

const SMALL_PHONE_VIEWPORT = {width: 320, height: 568};

const ALL_VARIANTS = [
  {viewport: PHONE_VIEWPORT, colorScheme: 'light'},
  {viewport: PHONE_VIEWPORT, colorScheme: 'dark'},
  {viewport: SMALL_PHONE_VIEWPORT, colorScheme: 'dark'},
  {viewport: SMALL_PHONE_VIEWPORT, colorScheme: 'light'},
] as const;

type Variant = (typeof ALL_VARIANTS)[number];

const variants =
  process.env.SCREENSHOT_VARIANTS === 'quick'
    ? ALL_VARIANTS.slice(0, 1)
    : ALL_VARIANTS;

const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';

const getVariantName = ({viewport, colorScheme}: Variant): string =>
  `${viewport.width}-${colorScheme}`;

const applyVariant = async (page: Page, {viewport, colorScheme}: Variant) => {
  await page.setViewportSize(viewport);
  await page.emulateMedia({colorScheme});
  await waitForStableLayout(page);
};

const convertToFileName = (text: string): string =>
  text.toLowerCase().replace(/[^a-z0-9]+/g, '-');

/** Writes the current screen in every variant. `name` is unique across all scenes. */
type Capture = (name: string) => Promise<void>;

/** A Playwright test with one more fixture, `capture`. Accessibility violations fail it at its end. */
export const scene = test.extend<{capture: Capture}>({
  capture: async ({app, browser}, provide, testInfo) => {
    const {page} = app;
    const screenshots: (Screenshot & {variant: Variant})[] = [];
    const violations: string[] = [];

    await provide(async captureName => {
      const name = convertToFileName(captureName);
      for (const variant of variants) {
        const fileName = `${name}-${getVariantName(variant)}.png`;
        await applyVariant(page, variant);
        const png = await page.screenshot({
          path: path.join(outputDirectory, fileName),
        });
        screenshots.push({name, width: variant.viewport.width, png, variant});
        for (const violation of await findAccessibilityViolations(page)) {
          violations.push(`${fileName}: ${violation}`);
        }
      }
      if (variants.length > 1) {
        await applyVariant(page, variants[0]);
      }
    });

    for (const variant of variants) {
      await writeContactSheets(
        browser,
        screenshots.filter(screenshot => screenshot.variant === variant),
        path.join(outputDirectory, 'contact-sheets'),
        `${convertToFileName(testInfo.title)}-${getVariantName(variant)}`,
      );
    }
    expect(violations, 'accessibility violations').toEqual([]);
  },
});

export {expect};
