import {readFileSync} from 'node:fs';
import path from 'node:path';
import {isDeepStrictEqual} from 'node:util';
import {z} from 'zod';
import {decodePostReply} from '../../lib/Apis/replyDecoder';
import type {FetchResult, SourceMedia} from '../../types/postSource';

/** Stands in for a null `requestedStatusId`: such a reply is a refusal that names no post. */
const ANY_STATUS_ID = '1';

const indexSchema = z.array(
  z.object({
    file: z.string(),
    requestedStatusId: z.string().nullable(),
    expected: z.looseObject({
      outcome: z.string(),
      textIncludes: z.string().nullish(),
      isRepost: z.boolean().optional(),
      mediaSource: z.string().optional(),
    }),
  }),
);

type Recording = z.infer<typeof indexSchema>[number];

const describeMedia = (media: SourceMedia[]) => ({
  mediaKinds: media.map(({kind}) => kind),
  mediaUrls: media.map(({remoteUrl}) => remoteUrl),
});

/** Returns the result under the keys of `expected` in index.json. */
const describeResult = (result: FetchResult): Record<string, unknown> => {
  if (result.outcome !== 'post') {
    return result;
  }
  const {id, authorHandle, authorName, postedAt, article, quotedPost} =
    result.post;
  return {
    outcome: result.outcome,
    statusId: id,
    authorHandle,
    authorName,
    postedAt,
    articleTitle: article?.title,
    ...describeMedia(result.media),
    quoted: quotedPost && {
      statusId: quotedPost.id,
      authorHandle: quotedPost.authorHandle,
      ...describeMedia(quotedPost.media),
    },
  };
};

const listMismatches = (directory: string, recording: Recording): string[] => {
  const {file, requestedStatusId} = recording;
  const {textIncludes, isRepost, ...expected} = recording.expected;
  // `mediaSource` describes the recording and has no counterpart in a result.
  delete expected.mediaSource;
  if (isRepost) {
    expected.statusId = requestedStatusId;
  }

  const result = decodePostReply(
    readFileSync(path.join(directory, file), 'utf8'),
    requestedStatusId ?? ANY_STATUS_ID,
  );
  const actual = describeResult(result);
  const mismatches = Object.keys(expected)
    .filter(key => !isDeepStrictEqual(actual[key], expected[key]))
    .map(
      key =>
        `${key}: expected ${JSON.stringify(expected[key])}, got ${JSON.stringify(actual[key])}`,
    );
  const text = result.outcome === 'post' ? result.post.text : '';
  if (textIncludes && !text.includes(textIncludes)) {
    mismatches.push(
      `text: expected to include ${JSON.stringify(textIncludes)}, got ${JSON.stringify(text)}`,
    );
  }
  return mismatches;
};

const checkRecordings = (directory: string): boolean => {
  const recordings = indexSchema
    .parse(JSON.parse(readFileSync(path.join(directory, 'index.json'), 'utf8')))
    .filter(({file}) => !file.startsWith('import/'));
  let failedCount = 0;
  for (const recording of recordings) {
    const mismatches = listMismatches(directory, recording);
    console.log(`${mismatches.length > 0 ? 'FAIL' : 'ok  '} ${recording.file}`);
    mismatches.forEach(mismatch => console.log(`     ${mismatch}`));
    failedCount += mismatches.length > 0 ? 1 : 0;
  }
  console.log(
    `${recordings.length - failedCount} of ${recordings.length} post recordings passed`,
  );
  return recordings.length > 0 && failedCount === 0;
};

const [recordingsDirectory] = process.argv.slice(2);
if (!recordingsDirectory) {
  console.error('Usage: npm run test:recordings -- <directory>');
}
process.exitCode =
  recordingsDirectory && checkRecordings(recordingsDirectory) ? 0 : 1;
