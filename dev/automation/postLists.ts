import type {Locator, Page} from '@playwright/test';
import {waitForStableLayout} from './waitForStableLayout';

const LONG_PRESS_MS = 700;

export const getButton = (scope: Page | Locator, name: string): Locator =>
  scope.getByRole('button', {name, exact: true});

export const getCheckbox = (scope: Page | Locator, name: string): Locator =>
  scope.getByRole('checkbox', {name, exact: true});

export const getSearchField = (page: Page): Locator =>
  page.getByRole('searchbox');

/** The cards of the screen on top. Their DOM order is not their order on screen. */
export const getCards = (page: Page, text?: string): Locator =>
  page.getByTestId('post-card').filter({visible: true, hasText: text});

export const getTiles = (page: Page): Locator =>
  page.getByTestId('media-tile').filter({visible: true});

export const pressLong = (target: Locator): Promise<void> =>
  target.click({delay: LONG_PRESS_MS});

/** Drags with the mouse from the center of `target`. */
export const dragBy = async (
  target: Locator,
  offset: {x: number; y: number},
): Promise<void> => {
  const page = target.page();
  await target.hover();
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`The drag target is not visible: target=${target}`);
  }
  await page.mouse.down();
  await waitForStableLayout(page);
  await page.mouse.move(
    box.x + box.width / 2 + offset.x,
    box.y + box.height / 2 + offset.y,
    {steps: 12},
  );
  await waitForStableLayout(page);
  await page.mouse.up();
};

const getPostList = (page: Page): Locator =>
  page.getByTestId('post-list').filter({visible: true});

/** Resolves with the offset that was reached, which the loaded pages limit. */
export const scrollPostList = (page: Page, offset: number): Promise<number> =>
  getPostList(page).evaluate((list, top) => {
    list.scrollTop = top;
    return list.scrollTop;
  }, offset);

/** The text of the cards in the viewport, from top to bottom. */
export const listCardTexts = async (page: Page): Promise<string[]> => {
  await waitForStableLayout(page);
  return getPostList(page).evaluate(list => {
    const viewport = list.getBoundingClientRect();
    return [...list.querySelectorAll('[data-testid="post-card"]')]
      .map(card => ({
        text: card.textContent ?? '',
        box: card.getBoundingClientRect(),
      }))
      .filter(({box}) => box.bottom > viewport.top && box.top < viewport.bottom)
      .sort((a, b) => a.box.top - b.box.top)
      .map(({text}) => text);
  });
};
