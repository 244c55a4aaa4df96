import {formatNumber} from '../../../Helpers/formatting';
import {buildHtml, type Html} from './html';

export const INDEX_PATH = 'index.html';
export const PAGES_DIRECTORY = 'pages';
export const COLLECTIONS_PATH = `${PAGES_DIRECTORY}/collections.html`;

/** No script runs, and only files beside the page load. */
const CONTENT_SECURITY_POLICY = `default-src 'none'; img-src 'self' file: data:; media-src 'self' file:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'`;

/** Any of 1,000 pages is then a few clicks away. */
const PAGE_OFFSETS = [-100, -10, -2, -1, 0, 1, 2, 10, 100];

/** What all the pages of an export share. */
export interface Site {
  styles: Html;
  exportDate: string;
  hasCollections: boolean;
}

export interface Page {
  /** Relative to the export's root, as all paths here are. */
  path: string;
  title: string;
  subtitle: string;
  section: 'posts' | 'collections';
  body: Html;
}

/** The URL of `targetPath` in the page at `pagePath`. */
export const getRelativeUrl = (pagePath: string, targetPath: string): string =>
  pagePath === INDEX_PATH ? targetPath : `../${targetPath}`;

export const getInitial = (name: string): string =>
  [...name][0]?.toUpperCase() ?? '?';

export const renderPager = (
  pageNumber: number,
  pageCount: number,
  getPath: (pageNumber: number) => string,
): Html | null => {
  const getUrl = (number: number): string =>
    getRelativeUrl(getPath(pageNumber), getPath(number));
  const numbers = new Set(
    [1, ...PAGE_OFFSETS.map(offset => pageNumber + offset), pageCount].filter(
      number => number >= 1 && number <= pageCount,
    ),
  );
  const links = [...numbers].map(
    number =>
      buildHtml`<a href="${getUrl(number)}" aria-label="Page ${number}"${number === pageNumber && buildHtml` aria-current="page"`}>${formatNumber(number)}</a>`,
  );
  return pageCount === 1
    ? null
    : buildHtml`<nav aria-label="Pages">
<div class="pager steps">
${pageNumber > 1 && buildHtml`<a rel="prev" href="${getUrl(pageNumber - 1)}">‹ Newer</a>`}
${pageNumber < pageCount && buildHtml`<a rel="next" href="${getUrl(pageNumber + 1)}">Older ›</a>`}
</div>
<div class="pager">${links}</div>
</nav>`;
};

export const renderPage = (site: Site, page: Page): string => {
  const renderTab = (
    section: Page['section'],
    path: string,
    label: string,
  ): Html =>
    buildHtml`<a class="tab" href="${getRelativeUrl(page.path, path)}"${section === page.section && buildHtml` aria-current="true"`}>${label}</a>`;
  return buildHtml`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${page.title} · Nuthatch</title>
<style>${site.styles}</style>
</head>
<body>
<header class="site"><nav class="column" aria-label="Sections">
<span class="brand">Nuthatch</span>
${renderTab('posts', INDEX_PATH, 'Posts')}
${site.hasCollections && renderTab('collections', COLLECTIONS_PATH, 'Collections')}
</nav></header>
<main class="column">
<div class="heading"><h1><bdi>${page.title}</bdi></h1><p class="muted">${page.subtitle}</p></div>
${page.body}
</main>
<footer class="column muted">Exported ${site.exportDate}. To bring these posts into Nuthatch, choose this folder under Import.</footer>
</body>
</html>
`.markup;
};
