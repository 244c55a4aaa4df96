import {scene} from '../scene';

scene('settings', async ({app, page, capture}) => {
  await app.loadSampleVault();
  await app.openTab('Settings');
  await capture('settings');

  await page.getByRole('radio', {name: 'Ember'}).click();
  await capture('settings in ember');

  await page.getByRole('radio', {name: 'Harbor'}).click();
  const aboutRow = page.getByRole('button', {name: /^About/});
  await aboutRow.scrollIntoViewIfNeeded();
  await capture('settings end');

  await aboutRow.click();
  await capture('about');

  await page.getByText('not affiliated').scrollIntoViewIfNeeded();
  await capture('about credits');
});
