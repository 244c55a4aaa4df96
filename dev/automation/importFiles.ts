import type {Page} from '@playwright/test';
import type {PostContent} from '../../types/postSource';
import {buildLegacyPost} from '../standInServer/formats/postObjects';
import type {AppDriver} from './appDriver';
import {getButton} from './postLists';

interface ImportFile {
  name: string;
  content: string;
}

/** The posts as X's data export lists likes. They need a fetch. */
export const buildLikesFile = (
  posts: readonly {id: string; text: string}[],
): ImportFile => ({
  name: 'like.js',
  content: `window.YTD.like.part0 = ${JSON.stringify(posts.map(({id, text}) => ({like: {tweetId: id, fullText: text}})))}`,
});

/** The posts as twitter-web-exporter writes them with metadata. They need no fetch. */
export const buildExporterFile = (
  contents: readonly PostContent[],
): ImportFile => ({
  name: 'twitter-Bookmarks-1799582400000.json',
  content: JSON.stringify(
    contents.map(content => ({
      id: content.post.id,
      full_text: content.post.text,
      metadata: buildLegacyPost(content),
    })),
  ),
});

/** The tab bar must be on screen. */
export const openImportScreen = async (app: AppDriver): Promise<void> => {
  await app.openTab('Add');
  await app.page
    .getByRole('button', {name: /^Import many posts.*list of links/})
    .click();
};

export const chooseImportFile = async (
  app: AppDriver,
  file: ImportFile,
): Promise<void> => {
  await app.setPickedFiles([file]);
  await getButton(app.page, 'Choose files').click();
};

/** Screens lower in the stack stay in the page, hidden. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true});
