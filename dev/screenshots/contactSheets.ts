import path from 'node:path';
import type {Browser} from '@playwright/test';

export interface Screenshot {
  name: string;
  width: number;
  png: Buffer;
}

const SCREENSHOTS_PER_SHEET = 4;

const buildSheetHtml = (screenshots: Screenshot[]): string => {
  const figures = screenshots.map(
    ({name, width, png}) => `
      <figure style="margin: 0; width: ${width}px">
        <figcaption style="padding-bottom: 8px">${name}</figcaption>
        <img width="${width}" style="display: block" src="data:image/png;base64,${png.toString('base64')}">
      </figure>`,
  );
  return `
    <main style="display: inline-flex; gap: 16px; padding: 16px; background: #64748b; color: #fff; font: 600 14px Inter, system-ui">
      ${figures.join('')}
    </main>`;
};

/** Writes `screenshots` side by side, to `{filePrefix}-1.png`, `{filePrefix}-2.png` and so on. */
export const writeContactSheets = async (
  browser: Browser,
  screenshots: Screenshot[],
  outputDirectory: string,
  filePrefix: string,
): Promise<void> => {
  if (screenshots.length === 0) {
    return;
  }
  const page = await browser.newPage({
    deviceScaleFactor: 1,
    viewport: {width: 1700, height: 950},
  });
  const sheetCount = Math.ceil(screenshots.length / SCREENSHOTS_PER_SHEET);
  for (let sheetIndex = 0; sheetIndex < sheetCount; sheetIndex++) {
    const startIndex = sheetIndex * SCREENSHOTS_PER_SHEET;
    await page.setContent(
      buildSheetHtml(
        screenshots.slice(startIndex, startIndex + SCREENSHOTS_PER_SHEET),
      ),
    );
    await page.locator('main').screenshot({
      path: path.join(outputDirectory, `${filePrefix}-${sheetIndex + 1}.png`),
    });
  }
  await page.close();
};
