import {execFile} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {SAMPLE_POSTS} from '../../../dev/samples/samplePosts';
import {startStandInServer} from '../../../dev/standInServer/standInServer';

const runScript = (scriptName: string, ...args: string[]) =>
  promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    `dev/scripts/${scriptName}.ts`,
    ...args,
  ]);

const inspectPost = async (...args: string[]) =>
  JSON.parse((await runScript('inspectPost', ...args)).stdout);

let directory: string;
let replyPath: string;
beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'nuthatch-'));
  replyPath = path.join(directory, 'reply.json');
  await writeFile(replyPath, '{"data":{"tweetResult":{}}}');
});
afterEach(() => rm(directory, {recursive: true}));

describe('inspect:post', () => {
  test('prints the post that an origin serves', async () => {
    const {origin, close} = await startStandInServer();

    const output = await inspectPost(
      SAMPLE_POSTS.specExample.url,
      '--origin',
      origin,
    ).finally(close);

    expect(output).toEqual({
      outcome: 'post',
      post: {
        id: '1700000000000000000',
        authorHandle: 'demo',
        authorName: 'Demo',
        text: 'Hello',
        postedAt: '2023-09-08T04:16:00.000Z',
        isTextTruncated: false,
      },
      media: [{kind: 'video', remoteUrl: 'https://video.twimg.com/v.mp4'}],
      quotedPost: null,
    });
  });

  test.each([
    ['x.com/a/status/21', 'not_found'],
    ['https://example.com/a', 'invalid_link'],
  ])('prints only the outcome for %s', async (text, outcome) => {
    expect(await inspectPost(text, '--file', replyPath)).toEqual({outcome});
  });

  test('fails without a source', async () => {
    await expect(inspectPost('https://example.com/a')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('exactly one source'),
    });
  });
});

test('test:recordings fails and names a mismatch', async () => {
  const index = [
    {file: 'reply.json', requestedStatusId: '21', expected: {outcome: 'post'}},
  ];
  await writeFile(path.join(directory, 'index.json'), JSON.stringify(index));

  await expect(runScript('checkRecordings', directory)).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining(
      'outcome: expected "post", got "not_found"',
    ),
  });
});
