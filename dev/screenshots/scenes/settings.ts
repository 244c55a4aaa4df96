import {SAMPLE_POSTS} from '../../samples/samplePosts';
import {scene} from '../scene';

scene('settings', async ({app, page, capture}) => {
  await app.loadPosts([SAMPLE_POSTS.valleyVideo, SAMPLE_POSTS.fourPhotos]);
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

  await page.getByRole('button', {name: /^Open-source libraries/}).click();
  await capture('about libraries');
});
