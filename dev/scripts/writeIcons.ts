/** Regenerates every icon from logo.svg: `npx tsx dev/scripts/writeIcons.ts`. */
import {readFileSync, writeFileSync} from 'node:fs';
import {chromium} from '@playwright/test';
import {getLaunchOptions} from '../automation/chromium';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const APP_ICON_SET = 'ios/Nuthatch/Images.xcassets/AppIcon.appiconset';
const LOGO_IMAGE_SET = 'ios/Shared/Brand.xcassets/Logo.imageset';
const LAUNCHER_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

interface PngIcon {
  path: string;
  size: number;
  /** Restyles the `#background` and `#mark` elements of logo.svg. */
  css?: string;
  /** App Store Connect rejects a default icon that has an alpha channel. */
  isOpaque?: boolean;
}

const PNG_ICONS: PngIcon[] = [
  {path: 'assets/logo.png', size: 384},
  {path: `${ANDROID_RESOURCES}/drawable-xxxhdpi/logo.png`, size: 384},
  {path: `${LOGO_IMAGE_SET}/logo@2x.png`, size: 192},
  {path: `${LOGO_IMAGE_SET}/logo@3x.png`, size: 288},
  {
    path: `${APP_ICON_SET}/icon.png`,
    size: 1024,
    css: '#background {rx: 0}',
    isOpaque: true,
  },
  {
    path: `${APP_ICON_SET}/icon-dark.png`,
    size: 1024,
    css: '#background {fill: none} #mark {fill: #7cb1ff}',
  },
  {
    path: `${APP_ICON_SET}/icon-tinted.png`,
    size: 1024,
    css: '#background {rx: 0; fill: #000}',
    isOpaque: true,
  },
  // Android 7 has no adaptive icons.
  ...Object.entries(LAUNCHER_SIZES).flatMap(([density, size]) => [
    {path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`, size},
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_round.png`,
      size,
      css: '#background {rx: 512px} #mark {scale: 0.92; transform-origin: center}',
    },
  ]),
];

const logo = readFileSync('logo.svg', 'utf8');

/** Writes the mark, centered in a viewport of `viewportSize` logo units. */
const writeVectorDrawable = (
  name: string,
  sizeDp: number,
  viewportSize: number,
): void => {
  const offset = (viewportSize - 1024) / 2;
  const paths = Array.from(
    logo.matchAll(/ d="([^"]+)"/g),
    ([, pathData]) => `        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="${pathData}" />`,
  );
  writeFileSync(
    `${ANDROID_RESOURCES}/drawable/${name}.xml`,
    `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from logo.svg by dev/scripts/writeIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
    <group
        android:translateX="${offset}"
        android:translateY="${offset}">
${paths.join('\n')}
    </group>
</vector>
`,
  );
};

const writeIcons = async (): Promise<void> => {
  // A launcher shows the central 72 of the 108 dp.
  writeVectorDrawable('ic_launcher_foreground', 108, 1536);
  writeVectorDrawable('ic_notification', 24, 760);

  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const {path, size, css = '', isOpaque} of PNG_ICONS) {
    await page.setViewportSize({width: size, height: size});
    await page.setContent(
      `<style>body {margin: 0} svg {display: block} ${css}</style>${logo}`,
    );
    await page.screenshot({path, omitBackground: !isOpaque});
  }
  await browser.close();
};

writeIcons();
