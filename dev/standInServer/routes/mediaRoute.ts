import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import type {ServerResponse} from 'node:http';
import path from 'node:path';
import {setTimeout as waitMs} from 'node:timers/promises';
import {FAKE_MEDIA_HOST} from '../../samples/fakePostSource';
import {DELIVERY_SEPARATOR} from '../../samples/sampleMedia';
import {sendNotFound, type Route} from '../route';

const MEDIA_DIRECTORY = path.join(__dirname, '../../samples/media');
const THROTTLED_CHUNK_COUNT = 20;
const THROTTLED_CHUNK_DELAY_MS = 200;
const ORIGINAL_SIZES = ['orig', '4096x4096'];

/** The URL of the specification's example video names no sample file. */
const FILE_NAME_ALIASES: Record<string, string> = {'v.mp4': 'aurora.mp4'};

/** Returns the inclusive byte range that a `Range` header selects, or null for the whole file. */
const parseRange = (
  header: string | null,
  fileSize: number,
): [number, number] | null => {
  const [, start, end] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  const lastIndex = fileSize - 1;
  if (start) {
    return [Number(start), end ? Math.min(Number(end), lastIndex) : lastIndex];
  }
  return end ? [Math.max(fileSize - Number(end), 0), lastIndex] : null;
};

const sendThrottled = async (
  response: ServerResponse,
  body: Buffer,
): Promise<void> => {
  const chunkSize = Math.ceil(body.length / THROTTLED_CHUNK_COUNT);
  for (
    let offset = 0;
    offset < body.length && !response.destroyed;
    offset += chunkSize
  ) {
    response.write(body.subarray(offset, offset + chunkSize));
    await waitMs(THROTTLED_CHUNK_DELAY_MS);
  }
  response.end();
};

export const mediaRoute: Route = {
  hosts: ['pbs.twimg.com', 'video.twimg.com', FAKE_MEDIA_HOST],
  pathPattern: /\/([a-z-]+)(?:_400x400|_normal)?(?:\.(jpg|mp4))?$/,
  respond: async (request, response, [fileKey, extension = 'jpg']) => {
    const [name, delivery] = fileKey.split(DELIVERY_SEPARATOR);
    const fileName = `${name}.${extension}`;
    const filePath = path.join(
      MEDIA_DIRECTORY,
      FILE_NAME_ALIASES[fileName] ?? fileName,
    );
    const isRefused =
      delivery === 'missing' ||
      (delivery === 'no-original' &&
        ORIGINAL_SIZES.includes(request.query.name));
    if (isRefused || !existsSync(filePath)) {
      return sendNotFound(response);
    }

    const file = await readFile(filePath);
    const range = parseRange(request.range, file.length);
    const [start, end] = range ?? [0, file.length - 1];
    if (start > end) {
      response
        .writeHead(416, {'Content-Range': `bytes */${file.length}`})
        .end();
      return;
    }
    const body = file.subarray(start, end + 1);
    response.writeHead(range ? 206 : 200, {
      'Accept-Ranges': 'bytes',
      'Content-Length': body.length,
      'Content-Type': extension === 'mp4' ? 'video/mp4' : 'image/jpeg',
      ...(range && {'Content-Range': `bytes ${start}-${end}/${file.length}`}),
    });
    if (delivery === 'throttled') {
      return sendThrottled(response, body);
    }
    response.end(body);
  },
};
