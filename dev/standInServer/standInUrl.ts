import {FAKE_MEDIA_HOST} from '../samples/fakePostSource';

/** Every mapped URL starts with this path, so the stand-in can share an origin with Metro. */
export const STAND_IN_PATH_PREFIX = '/stand-in/';

/** A browser cannot set `Cookie` or `User-Agent`, so they travel under this prefix. */
export const FORWARDED_HEADER_PREFIX = 'x-stand-in-';

const STAND_IN_HOSTS = [
  'x.com',
  'api.x.com',
  'cdn.syndication.twimg.com',
  'pbs.twimg.com',
  'video.twimg.com',
  FAKE_MEDIA_HOST,
];

/** Maps `https://{host}/{path}` to `{baseUrl}/stand-in/{host}/{path}`. `baseUrl` is an origin. */
export const mapToStandInUrl = (url: string, baseUrl: string): string => {
  const {protocol, host, pathname, search} = new URL(url);
  if (protocol !== 'https:' || !STAND_IN_HOSTS.includes(host)) {
    throw new Error(`URL is not an https URL on a host of X: url=${url}`);
  }
  return `${baseUrl}${STAND_IN_PATH_PREFIX}${host}${pathname}${search}`;
};

const MAPPED_PATH_REGEXP = new RegExp(`^${STAND_IN_PATH_PREFIX}([^/]+/.*)$`);

/** The inverse of `mapToStandInUrl`. Returns null when `url` is not a mapped URL. */
export const mapFromStandInUrl = (url: string): string | null => {
  const {pathname, search} = new URL(url);
  const hostAndPath = MAPPED_PATH_REGEXP.exec(pathname)?.[1];
  return hostAndPath ? `https://${hostAndPath}${search}` : null;
};
