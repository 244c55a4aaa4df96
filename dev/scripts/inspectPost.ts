import {readFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import axios, {type AxiosInstance} from 'axios';
import {decodePostReply} from '../../lib/Apis/replyDecoder';
import {createXPostSource} from '../../lib/Apis/xPostSource';
import {findStatusLink} from '../../lib/Helpers/statusLinks';
import {systemClock} from '../../lib/Helpers/systemClock';
import type {FetchResult, SourceMedia} from '../../types/postSource';

const USAGE =
  'Usage: npm run -s inspect:post -- <text> (--file <path> | --origin <url> | --live)';

/** Sends every request, redirects included, to `origin` with its path unchanged. */
const createOriginClient = (origin: string): AxiosInstance => {
  const {protocol, host, hostname, port} = new URL(origin);
  const http = axios.create({
    proxy: false,
    beforeRedirect: options =>
      Object.assign(options, {protocol, host, hostname, port}),
  });
  http.interceptors.request.use(config => {
    const {pathname, search} = new URL(config.url ?? '');
    config.url = `${protocol}//${host}${pathname}${search}`;
    return config;
  });
  return http;
};

const readPost = async (
  statusId: string,
  {file, origin}: {file?: string; origin?: string},
): Promise<FetchResult> => {
  if (file !== undefined) {
    return decodePostReply(await readFile(file, 'utf8'), statusId);
  }
  const http =
    origin === undefined ? axios.create() : createOriginClient(origin);
  return createXPostSource({http, clock: systemClock}).fetchPost(statusId);
};

const summarizeMedia = (media: SourceMedia[]): object[] =>
  media.map(({kind, remoteUrl}) => ({kind, remoteUrl}));

const summarizeResult = (result: FetchResult): object => {
  if (result.outcome !== 'post') {
    return result;
  }
  const {id, authorHandle, authorName, text, postedAt, isTextTruncated} =
    result.post;
  const {quotedPost} = result.post;
  return {
    outcome: result.outcome,
    post: {id, authorHandle, authorName, text, postedAt, isTextTruncated},
    media: summarizeMedia(result.media),
    quotedPost: quotedPost && {
      ...quotedPost,
      media: summarizeMedia(quotedPost.media),
    },
  };
};

const inspectPost = async (): Promise<object> => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      file: {type: 'string'},
      origin: {type: 'string'},
      live: {type: 'boolean'},
    },
  });
  if (positionals.length !== 1 || Object.keys(values).length !== 1) {
    throw new Error('Expected one text and exactly one source.');
  }
  const link = findStatusLink(positionals[0]);
  return link
    ? summarizeResult(await readPost(link.statusId, values))
    : {outcome: 'invalid_link'};
};

inspectPost().then(
  summary => console.log(JSON.stringify(summary, null, 2)),
  (error: Error) => {
    console.error(`${error.message}\n${USAGE}`);
    process.exitCode = 1;
  },
);
