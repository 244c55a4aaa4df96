/* eslint-env serviceworker */

/**
 * Serves the stand-in file system's URIs, sends requests for X's media hosts to the stand-in
 * server, and fails every request to X while the network type is `none`.
 */
const FILES_PATH = '/preview/files/';

const {
  documentStartScript,
  offlineCacheName,
  standInPrefix,
  standInUrlsByMediaOrigin,
} = JSON.parse(new URL(location.href).searchParams.get('config'));

const readFile = async segments => {
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments.slice(0, -1)) {
    directory = await directory.getDirectoryHandle(segment);
  }
  return (await directory.getFileHandle(segments.at(-1))).getFile();
};

const serveFile = async (request, path) => {
  const file = await readFile(path.split('/').map(decodeURIComponent)).catch(
    () => null,
  );
  if (!file) {
    return new Response(null, {status: 404});
  }
  const headers = {'Accept-Ranges': 'bytes', 'Cache-Control': 'no-store'};
  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.get('Range'));
  if (!range) {
    return new Response(file, {headers});
  }
  const start = Number(range[1]);
  const end = Math.min(Number(range[2] || Infinity), file.size - 1);
  return new Response(file.slice(start, end + 1, file.type), {
    status: 206,
    headers: {
      ...headers,
      'Content-Length': end + 1 - start,
      'Content-Range': `bytes ${start}-${end}/${file.size}`,
    },
  });
};

const fetchIfOnline = async (...fetchArguments) =>
  (await caches.has(offlineCacheName))
    ? Response.error()
    : fetch(...fetchArguments).catch(() => Response.error());

const fetchDocument = async request => {
  const response = await fetchIfOnline(request);
  if (!response.headers.get('Content-Type')?.startsWith('text/html')) {
    return response;
  }
  const html = await response.text();
  return new Response(
    html.replace(/^(<!doctype[^>]*>)?/i, `$1${documentStartScript}`),
    response,
  );
};

const fetchMedia = (request, url) => {
  const standInUrl = standInUrlsByMediaOrigin[url.origin];
  const range = request.headers.get('Range');
  return standInUrl
    ? fetchIfOnline(standInUrl + url.pathname.slice(1) + url.search, {
        credentials: 'omit',
        headers: range ? {Range: range} : {},
      })
    : Response.error();
};

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('activate', event => event.waitUntil(clients.claim()));

// A page that was loaded with a forced reload has no controller until it asks for one.
self.addEventListener('message', event => event.waitUntil(clients.claim()));

self.addEventListener('fetch', event => {
  const {request} = event;
  const url = new URL(request.url);
  if (url.origin !== location.origin) {
    event.respondWith(fetchMedia(request, url));
  } else if (url.pathname.startsWith(FILES_PATH)) {
    event.respondWith(
      serveFile(request, url.pathname.slice(FILES_PATH.length)),
    );
  } else if (request.url.startsWith(standInPrefix)) {
    event.respondWith(
      request.mode === 'navigate'
        ? fetchDocument(request)
        : fetchIfOnline(request),
    );
  }
});
