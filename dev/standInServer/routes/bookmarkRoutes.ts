import {SIGN_IN_URL} from '../../../lib/Apis/xWebPages';
import type {SamplePost} from '../../samples/createSamplePost';
import {ORDINARY_POSTS} from '../../samples/ordinaryPosts';
import {SAMPLE_POSTS} from '../../samples/samplePosts';
import {hasSampleSession} from '../../samples/sampleSession';
import {buildPageBody} from '../formats/pageLayout';
import {buildPage} from '../formats/pages';
import {buildRelayPost} from '../formats/postObjects';
import {sendHtml, sendJson, sendRedirect, type Route} from '../route';
import {mapToStandInUrl} from '../standInUrl';

const BOOKMARKS: SamplePost[] = Object.values(ORDINARY_POSTS);
const PAGE_SIZE = 6;

const buildTimeline = (samples: SamplePost[]): object => ({
  timeline: {
    instructions: [
      {
        entries: samples.map(sample => ({
          entry_id: `tweet-${sample.statusId}`,
          content: {content: {tweet_results: {result: buildRelayPost(sample)}}},
        })),
      },
    ],
  },
});

const buildBookmarksReply = (offset: number): object => ({
  data: {
    bookmark_timeline_v2: buildTimeline(
      BOOKMARKS.slice(offset, offset + PAGE_SIZE),
    ),
  },
});

const buildQueryUrl = (operationName: string): string =>
  mapToStandInUrl(`https://api.x.com/graphql/sample/${operationName}`, '');

/** Shows the first page, requests the next one on scroll, and also requests an unrelated timeline. */
const PAGE_SCRIPT = `
  const rows = ${JSON.stringify(BOOKMARKS.map(({post}) => [post.authorName, post.text.slice(0, 140)])).replace(/</g, '\\x3C')};
  let offset = 0;
  let isLoading = false;
  const showPage = () => {
    for (const [name, text] of rows.slice(offset, offset + ${PAGE_SIZE})) {
      const article = document.querySelector('main').appendChild(document.createElement('article'));
      article.appendChild(document.createElement('b')).textContent = name;
      article.appendChild(document.createElement('p')).textContent = text;
    }
    offset += ${PAGE_SIZE};
  };
  showPage();
  fetch('${buildQueryUrl('HomeTimeline')}');
  addEventListener('scroll', async () => {
    if (!isLoading && offset < rows.length && scrollY + innerHeight > document.body.scrollHeight - 100) {
      isLoading = true;
      await (await fetch('${buildQueryUrl('BookmarkTimeline')}?offset=' + offset)).json();
      showPage();
      isLoading = false;
    }
  });`;

const bookmarksPageRoute: Route = {
  hosts: ['x.com'],
  pathPattern: /^\/i\/bookmarks$/,
  respond: (request, response) => {
    if (hasSampleSession(request.cookie)) {
      const bodyHtml = `${buildPageBody('Bookmarks', '')}<script>${PAGE_SCRIPT}</script>`;
      sendHtml(
        response,
        buildPage([buildBookmarksReply(0)], {isSignedIn: true, bodyHtml}),
      );
    } else {
      sendRedirect(response, SIGN_IN_URL);
    }
  },
};

const bookmarksQueryRoute: Route = {
  hosts: ['api.x.com'],
  pathPattern: /^\/graphql\/\w+\/BookmarkTimeline$/,
  respond: (request, response) =>
    sendJson(response, buildBookmarksReply(Number(request.query.offset))),
};

const homeQueryRoute: Route = {
  hosts: ['api.x.com'],
  pathPattern: /^\/graphql\/\w+\/HomeTimeline$/,
  respond: (_request, response) =>
    sendJson(response, {
      data: {home_timeline: buildTimeline([SAMPLE_POSTS.panorama])},
    }),
};

export const BOOKMARK_ROUTES = [
  bookmarksPageRoute,
  bookmarksQueryRoute,
  homeQueryRoute,
];
