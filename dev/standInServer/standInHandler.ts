import type {IncomingMessage, ServerResponse} from 'node:http';
import {sendHtml, sendNotFound, type Route, type StandInRequest} from './route';
import {BOOKMARK_ROUTES} from './routes/bookmarkRoutes';
import {embedRoute} from './routes/embedRoute';
import {mediaRoute} from './routes/mediaRoute';
import {postPageRoute, postQueryRoute} from './routes/postPageRoutes';
import {SIGN_IN_ROUTES} from './routes/signInRoutes';
import {FORWARDED_HEADER_PREFIX, mapFromStandInUrl} from './standInUrl';

const ROUTES: Route[] = [
  postPageRoute,
  postQueryRoute,
  embedRoute,
  mediaRoute,
  ...SIGN_IN_ROUTES,
  ...BOOKMARK_ROUTES,
];

export interface StandInHandler {
  /** Every request so far, oldest first. */
  requests: StandInRequest[];
  /** Answers every request. On a shared origin, pass only paths under `STAND_IN_PATH_PREFIX`. */
  handleRequest(message: IncomingMessage, response: ServerResponse): void;
}

const parseRequest = (message: IncomingMessage): StandInRequest => {
  const url = `http://localhost${message.url}`;
  const originalUrl = mapFromStandInUrl(url);
  const {host, pathname, searchParams} = new URL(originalUrl ?? url);
  const getHeader = (name: string): string | null =>
    (
      message.headers[`${FORWARDED_HEADER_PREFIX}${name}`] ??
      message.headers[name]
    )?.toString() || null;
  return {
    method: message.method ?? 'GET',
    host: originalUrl && host,
    path: pathname,
    query: Object.fromEntries(searchParams),
    cookie: getHeader('cookie'),
    userAgent: getHeader('user-agent'),
    referer: getHeader('referer'),
    range: getHeader('range'),
  };
};

const dispatchRequest = async (
  request: StandInRequest,
  response: ServerResponse,
): Promise<void> => {
  // A cached reply would hide a request from `requests` and from an offline test.
  response.setHeader('Cache-Control', 'no-store');
  for (const {hosts, pathPattern, respond} of ROUTES) {
    const match = pathPattern.exec(request.path);
    if (match && (request.host === null || hosts.includes(request.host))) {
      return respond(request, response, match.slice(1));
    }
  }
  sendNotFound(response);
};

export const createStandInHandler = (): StandInHandler => {
  const requests: StandInRequest[] = [];
  return {
    requests,
    handleRequest: (message, response) => {
      const request = parseRequest(message);
      requests.push(request);
      dispatchRequest(request, response).catch(error => {
        console.error(`Stand-in route failed: path=${request.path}`, error);
        sendHtml(response, 'Internal server error', 500);
      });
    },
  };
};
