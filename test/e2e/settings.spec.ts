import {expect, test} from '../../dev/automation/fixtures';

const FOREST_ACCENT = 'rgb(20, 108, 67)';

test('acceptance check 12: a picked palette persists after a relaunch', async ({
  app,
  page,
}) => {
  await app.openTab('Settings');
  await expect(page.getByRole('radio', {name: 'Harbor'})).toBeChecked();

  await page.getByRole('radio', {name: 'Forest'}).click();
  await app.relaunch();

  await expect(
    page.getByRole('tab', {name: 'Vault'}).getByText('Vault'),
  ).toHaveCSS('color', FOREST_ACCENT);
  await app.openTab('Settings');
  await expect(page.getByRole('radio', {name: 'Forest'})).toBeChecked();
});
