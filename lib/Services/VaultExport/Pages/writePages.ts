import type {CollectionSummary} from '../../../../types/organizing';
import type {Collection} from '../../../../types/post';
import type {PostQuery} from '../../../../types/postQuery';
import type {ProgressListener} from '../../../../types/snapshot';
import {selectExportedExtensions} from '../../../Database/vaultExport';
import {splitIntoBatches} from '../../../Helpers/batches';
import {DEFAULT_QUERY, EMPTY_FILTER} from '../../../Helpers/defaultQuery';
import {
  formatCount,
  formatDate,
  formatNumber,
} from '../../../Helpers/formatting';
import {scaleProgress} from '../../Backups/progress';
import {listCollections} from '../../Organizing/collections';
import {getPosts} from '../../Posts/readPosts';
import {listAllPostIds} from '../../Search/searchPosts';
import type {Vault} from '../../Vault/vault';
import {
  resolvePath,
  writeExportText,
  type ExportDirectory,
} from '../exportDirectory';
import {getShard, getStem} from '../fileGroups';
import {buildHtml} from './html';
import {
  COLLECTIONS_PATH,
  getInitial,
  getRelativeUrl,
  INDEX_PATH,
  PAGES_DIRECTORY,
  renderPage,
  renderPager,
  type Page,
} from './pageLayout';
import {buildStyles} from './pageStyles';
import {listFileKeys, renderPost, type PostContext} from './renderPost';

const POSTS_PER_PAGE = 100;

const PAGE_NAME_REGEXP = /^(posts-\d+|collections|collection-\d+-\d+)\.html$/;

interface PageWriter {
  /** The collections that get pages of their own. */
  collections: readonly CollectionSummary[];
  writePage(page: Page): Promise<void>;
}

interface PostList extends Pick<Page, 'title' | 'section'> {
  collectionId: string | null;
  getPath(pageNumber: number): string;
}

/** The exported posts, most recently saved first. `collectionId` is null for the whole vault. */
export const buildScopeQuery = (collectionId: string | null): PostQuery => ({
  ...DEFAULT_QUERY,
  filter: {...EMPTY_FILTER, collectionId},
});

const getPostsPath = (pageNumber: number): string =>
  pageNumber === 1 ? INDEX_PATH : `${PAGES_DIRECTORY}/posts-${pageNumber}.html`;

const getCollectionPath = (collectionIndex: number, pageNumber = 1): string =>
  `${PAGES_DIRECTORY}/collection-${collectionIndex + 1}-${pageNumber}.html`;

const loadFileUrls = async (
  vault: Vault,
  pagePath: string,
  fileKeys: readonly string[],
): Promise<PostContext['getFileUrl']> => {
  const extensions = await selectExportedExtensions(vault.database, fileKeys);
  return fileKey => {
    const [directory, stem] = fileKey.split('/');
    const extension = extensions.get(fileKey);
    return extension
      ? getRelativeUrl(
          pagePath,
          `${directory}/${getShard(stem)}/${stem}${extension}`,
        )
      : null;
  };
};

const writePostList = async (
  vault: Vault,
  {collections, writePage}: PageWriter,
  {collectionId, getPath, ...heading}: PostList,
  onProgress: ProgressListener,
): Promise<void> => {
  const postIds = await listAllPostIds(vault, buildScopeQuery(collectionId));
  const batches = splitIntoBatches(postIds, POSTS_PER_PAGE);
  for (const [index, batch] of batches.entries()) {
    onProgress(index / batches.length);
    const path = getPath(index + 1);
    const posts = await getPosts(vault, batch);
    const context: PostContext = {
      getFileUrl: await loadFileUrls(vault, path, posts.flatMap(listFileKeys)),
      collectionLinks: collections.map(({id, name}, collectionIndex) => ({
        id,
        name,
        url: getRelativeUrl(path, getCollectionPath(collectionIndex)),
      })),
    };
    const position = ` · Page ${formatNumber(index + 1)} of ${formatNumber(batches.length)}`;
    await writePage({
      ...heading,
      path,
      subtitle:
        formatCount(postIds.length, 'post') +
        (batches.length > 1 ? position : ''),
      body: buildHtml`${posts.map(post => renderPost(post, context))}${renderPager(index + 1, batches.length, getPath)}`,
    });
  }
};

const writeCollectionIndex = async (
  vault: Vault,
  {collections, writePage}: PageWriter,
): Promise<void> => {
  const coverKeys = collections.map(
    ({covers}) => `thumbnails/${getStem(covers[0]?.thumbnailPath ?? '')}`,
  );
  const getFileUrl = await loadFileUrls(vault, COLLECTIONS_PATH, coverKeys);
  const cards = collections.map(({name, postCount}, index) => {
    const coverUrl = getFileUrl(coverKeys[index]);
    const cover = coverUrl
      ? buildHtml`<img class="cover" loading="lazy" src="${coverUrl}" alt="">`
      : buildHtml`<span class="cover" aria-hidden="true">${getInitial(name)}</span>`;
    return buildHtml`<a class="collection" href="${getRelativeUrl(COLLECTIONS_PATH, getCollectionPath(index))}">${cover}<div><h2><bdi>${name}</bdi></h2><p class="muted">${formatCount(postCount, 'post')}</p></div></a>`;
  });
  await writePage({
    path: COLLECTIONS_PATH,
    title: 'Collections',
    subtitle: formatCount(collections.length, 'collection'),
    section: 'collections',
    body: buildHtml`<div class="collections">${cards}</div>`,
  });
};

const removeStalePages = async (
  directory: ExportDirectory,
  writtenPaths: ReadonlySet<string>,
): Promise<void> => {
  const {pickedDirectory} = directory;
  const names = await pickedDirectory.listNames(
    resolvePath(directory, PAGES_DIRECTORY),
  );
  for (const name of names.filter(other => PAGE_NAME_REGEXP.test(other))) {
    const path = `${PAGES_DIRECTORY}/${name}`;
    if (!writtenPaths.has(path)) {
      await pickedDirectory.remove(resolvePath(directory, path));
    }
  }
};

/** Replaces the export's pages. The pages of one collection name no other collection. */
export const writePages = async (
  vault: Vault,
  directory: ExportDirectory,
  collection: Collection | null,
  onProgress: ProgressListener,
): Promise<void> => {
  const collections = collection
    ? []
    : (await listCollections(vault)).filter(({postCount}) => postCount > 0);
  const site = {
    styles: buildStyles(vault.settings.getState().paletteId),
    exportDate: formatDate(vault.clock.now()),
    hasCollections: collections.length > 0,
  };
  const writtenPaths = new Set<string>();
  const writer: PageWriter = {
    collections,
    writePage: page => {
      writtenPaths.add(page.path);
      return writeExportText(
        vault,
        directory,
        page.path,
        renderPage(site, page),
      );
    },
  };

  await writePostList(
    vault,
    writer,
    {
      title: collection?.name ?? 'Saved posts',
      section: 'posts',
      collectionId: collection?.id ?? null,
      getPath: getPostsPath,
    },
    scaleProgress(onProgress, 0, 0.8),
  );
  for (const [index, {id, name}] of collections.entries()) {
    await writePostList(
      vault,
      writer,
      {
        title: name,
        section: 'collections',
        collectionId: id,
        getPath: pageNumber => getCollectionPath(index, pageNumber),
      },
      fraction =>
        onProgress(0.8 + (0.2 * (index + fraction)) / collections.length),
    );
  }
  if (site.hasCollections) {
    await writeCollectionIndex(vault, writer);
  }
  await removeStalePages(directory, writtenPaths);
  onProgress(1);
};
