import {expect, test} from '../../dev/automation/fixtures';
import {dragBy, getButton} from '../../dev/automation/postLists';

test.beforeEach(async ({page}) => {
  await getButton(page, 'Collections').click();
  await getButton(page, 'New collection').first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('dragging the header down closes a sheet', async ({page}) => {
  await dragBy(page.getByRole('dialog').getByRole('heading'), {x: 0, y: 120});

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('tapping the backdrop closes a sheet', async ({page}) => {
  await getButton(page, 'Close').click({position: {x: 100, y: 100}});

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
