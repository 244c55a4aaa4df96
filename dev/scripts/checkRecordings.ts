import {readFileSync} from 'node:fs';
import path from 'node:path';
import {isDeepStrictEqual} from 'node:util';
import {z} from 'zod';
import {decodePostReply} from '../../lib/Apis/replyDecoder';
import type {FetchResult, SourceMedia} from '../../types/postSource';
import {parseLocalFiles} from './parseLocalFiles';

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

/** For an import file, `expected` describes its first post and lists the ids of all its posts. */
const readRecording = async (
  directory: string,
  {file, requestedStatusId}: Recording,
): Promise<{result: FetchResult; statusIds?: string[]}> => {
  const filePath = path.join(directory, file);
  if (!file.startsWith('import/')) {
    const text = readFileSync(filePath, 'utf8');
    return {result: decodePostReply(text, requestedStatusId ?? ANY_STATUS_ID)};
  }
  const {posts} = await parseLocalFiles([filePath]);
  const [{content}] = posts;
  return {
    result: content ? {outcome: 'post', ...content} : {outcome: 'unsupported'},
    statusIds: posts.map(post => post.statusId),
  };
};

const listMismatches = async (
  directory: string,
  recording: Recording,
): Promise<string[]> => {
  const {textIncludes, isRepost, ...expected} = recording.expected;
  // `mediaSource` describes the recording and has no counterpart in a result.
  delete expected.mediaSource;
  if (isRepost) {
    expected.statusId = recording.requestedStatusId;
  }

  const {result, statusIds} = await readRecording(directory, recording);
  const actual: Record<string, unknown> = {
    ...describeResult(result),
    statusIds,
    itemCount: statusIds?.length,
  };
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

const checkRecordings = async (directory: string): Promise<boolean> => {
  const recordings = indexSchema.parse(
    JSON.parse(readFileSync(path.join(directory, 'index.json'), 'utf8')),
  );
  let failedCount = 0;
  for (const recording of recordings) {
    const mismatches = await listMismatches(directory, recording).catch(
      (error: Error) => [error.message],
    );
    console.log(`${mismatches.length > 0 ? 'FAIL' : 'ok  '} ${recording.file}`);
    mismatches.forEach(mismatch => console.log(`     ${mismatch}`));
    failedCount += mismatches.length > 0 ? 1 : 0;
  }
  console.log(
    `${recordings.length - failedCount} of ${recordings.length} recordings passed`,
  );
  return recordings.length > 0 && failedCount === 0;
};

const [recordingsDirectory] = process.argv.slice(2);
if (recordingsDirectory) {
  checkRecordings(recordingsDirectory).then(hasPassed => {
    process.exitCode = hasPassed ? 0 : 1;
  });
} else {
  console.error('Usage: npm run test:recordings -- <directory>');
  process.exitCode = 1;
}
