import fs from 'node:fs';
import path from 'node:path';
import {SAMPLE_POSTS} from '../../../dev/samples/samplePosts';
import {seedSyntheticVault} from '../../../dev/syntheticVault/seedSyntheticVault';
import {setPostNote} from '../../../lib/Services/Organizing/postEdits';
import {addTagsToPosts} from '../../../lib/Services/Organizing/tags';
import {removeMedia} from '../../../lib/Services/Storage/removeMedia';
import {
  addToNamedCollection,
  PHOTO_ID,
  TEXT_ID,
} from '../../support/backupFixtures';
import {listPostIds} from '../../support/testVault';
import {createExportedVault, exportTo, listFiles} from './exportScenario';

const readPage = (exportRoot: string, name = 'index.html') =>
  fs.readFileSync(`${exportRoot}/${name}`, 'utf8');

const listPages = (exportRoot: string) =>
  listFiles(exportRoot).filter(name => name.endsWith('.html'));

const listMatches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]);

test('markup in any field stays text', async () => {
  const markup = `"><script>x</script>`;
  const {vault, root, exportRoot} = await createExportedVault([
    SAMPLE_POSTS.quotePost.statusId,
    PHOTO_ID,
  ]);
  await vault.database.run(
    `UPDATE posts SET text = value, authorName = value, authorHandle = value,
       quotedPost = json_object('id', value, 'authorName', value, 'authorHandle', value, 'text', value),
       article = json_object('title', value, 'previewText', value)
     FROM (SELECT ? AS value)`,
    [markup],
  );
  await vault.database.run('UPDATE media_items SET altText = ?', [markup]);
  await setPostNote(vault, PHOTO_ID, markup);
  await addTagsToPosts(vault, [PHOTO_ID], [markup]);
  await addToNamedCollection(vault, [PHOTO_ID], markup);

  await exportTo(vault, root);

  const pages = listPages(exportRoot).map(name => readPage(exportRoot, name));
  expect(pages.join().includes('<script')).toBe(false);
  expect(pages[0]).toContain('&#34;&#62;&#60;script&#62;x');
});

test('only http and https addresses become links', async () => {
  const {vault, root, exportRoot} = await createExportedVault([TEXT_ID]);
  await vault.database.run('UPDATE posts SET text = ?', [
    'data:text/html,a file:///etc/hosts https://example.test/?a=1&b=2',
  ]);

  await exportTo(vault, root);

  expect(listMatches(readPage(exportRoot), /<a href="([^"]*)"/g)).toEqual([
    'https://example.test/?a=1&#38;b=2',
    `https://x.com/i/status/${TEXT_ID}`,
  ]);
});

test('a page shows media that only the export still has', async () => {
  const {vault, root, exportRoot} = await createExportedVault([PHOTO_ID]);
  await removeMedia(vault, [PHOTO_ID]);

  await exportTo(vault, root);

  expect(readPage(exportRoot)).toContain('src="media/');
});

describe('with several pages', () => {
  const createLargeExport = async () => {
    const scenario = await createExportedVault([PHOTO_ID]);
    await addToNamedCollection(scenario.vault, [PHOTO_ID], 'Lakes');
    await seedSyntheticVault(scenario.vault, {postCount: 220, seed: 1});
    await exportTo(scenario.vault, scenario.root);
    return scenario;
  };

  test('each post is on one page of at most 100', async () => {
    const {vault, exportRoot} = await createLargeExport();

    const idsByPage = ['index', 'pages/posts-2', 'pages/posts-3'].map(name =>
      listMatches(
        readPage(exportRoot, `${name}.html`),
        /<article[^>]* id="(\d+)"/g,
      ),
    );

    expect(idsByPage.map(ids => ids.length)).toEqual([100, 100, 21]);
    expect(idsByPage.flat().sort()).toEqual((await listPostIds(vault)).sort());
  });

  test('every relative address names a file of the export', async () => {
    const {exportRoot} = await createLargeExport();

    const targets = listPages(exportRoot).flatMap(name =>
      listMatches(
        readPage(exportRoot, name),
        / (?:href|src|poster)="([^":]*)"/g,
      ).map(url => path.join(path.dirname(name), url)),
    );

    expect(listFiles(exportRoot)).toEqual(
      expect.arrayContaining([...new Set(targets)]),
    );
    expect(targets).toContain('pages/posts-3.html');
  });
});
