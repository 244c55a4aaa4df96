import {SAMPLE_POSTS} from '../../../dev/samples/samplePosts';
import {archivePosts} from '../../../lib/Services/Posts/archivePosts';
import {getPost} from '../../../lib/Services/Posts/readPosts';
import {savePost} from '../../../lib/Services/Posts/savePost';
import {updateSettings} from '../../../lib/Services/settings';
import {
  createTestVault,
  listPostIds,
  saveTestPosts,
} from '../../support/testVault';

const {valleyVideo, textOnly, quotePost, specExample, unsupportedMedia} =
  SAMPLE_POSTS;

test('a saved link becomes an archived post', async () => {
  const vault = await createTestVault();

  await savePost(vault, 'https://x.com/demo/status/1700000000000000000');
  await vault.waitUntilIdle();

  expect(await getPost(vault, '1700000000000000000')).toMatchObject({
    authorHandle: 'demo',
    text: 'Hello',
    state: 'archived',
    failReason: 'none',
    updatedAt: '1970-01-01T00:00:00.000Z',
    media: [{kind: 'video', status: 'done', bytes: 199292}],
  });
});

test('a media file is named after the post id and the media id', async () => {
  const vault = await createTestVault({postIds: [specExample.statusId]});

  const {media} = await getPost(vault, specExample.statusId);

  expect(await vault.fileSystem.listNames(vault.directories.media)).toEqual([
    `1700000000000000000_${media[0].id}.mp4`,
  ]);
});

test('text without a post link is refused and saves nothing', async () => {
  const vault = await createTestVault();

  await expect(savePost(vault, 'https://example.com/a')).rejects.toThrow(
    'Not a post link',
  );

  expect(await listPostIds(vault)).toEqual([]);
});

test('text over 1 MB is refused with the limit', async () => {
  const vault = await createTestVault();

  await expect(
    savePost(vault, `${valleyVideo.url} ${'a'.repeat(2_000_000)}`),
  ).rejects.toThrow('1 MB');
});

test('the same status id with a query saves no duplicate', async () => {
  const vault = await createTestVault({postIds: [textOnly.statusId]});

  const result = await savePost(vault, `${textOnly.url}?s=20`);

  expect(result).toEqual({postId: textOnly.statusId, isNew: false});
});

test('two simultaneous saves of one link create one post', async () => {
  const vault = await createTestVault();

  const results = await Promise.all([
    savePost(vault, textOnly.url),
    savePost(vault, textOnly.url),
  ]);

  expect(results.map(result => result.isNew)).toEqual([true, false]);
});

test('a text-only post is archived once its content is stored', async () => {
  const vault = await createTestVault();

  await saveTestPosts(vault, [textOnly.statusId], {shouldArchive: false});

  expect(await getPost(vault, textOnly.statusId)).toMatchObject({
    state: 'archived',
  });
});

test('with auto-archive off, only the thumbnail and the avatar are downloaded', async () => {
  const vault = await createTestVault();
  await updateSettings(vault, {autoArchive: false});

  await saveTestPosts(vault, [valleyVideo.statusId]);

  expect(await getPost(vault, valleyVideo.statusId)).toMatchObject({
    state: 'saved',
    avatarPath: expect.stringMatching(/\.jpg$/),
    media: [
      {
        status: 'pending',
        localPath: null,
        thumbnailPath: expect.stringMatching(/\.jpg$/),
      },
    ],
  });
});

test('archiving a saved post downloads its media', async () => {
  const vault = await createTestVault();
  await saveTestPosts(vault, [valleyVideo.statusId], {shouldArchive: false});

  await archivePosts(vault, [valleyVideo.statusId]);
  await vault.waitUntilIdle();

  expect(await getPost(vault, valleyVideo.statusId)).toMatchObject({
    state: 'archived',
  });
});

test('the media of a quoted post are archived with the post', async () => {
  const vault = await createTestVault({postIds: [quotePost.statusId]});

  const {media} = await getPost(vault, quotePost.statusId);

  expect(media.at(-1)).toMatchObject({isQuoted: true, status: 'done'});
});

test('a post whose media has no downloadable file is degraded and keeps its text', async () => {
  const vault = await createTestVault({postIds: [unsupportedMedia.statusId]});

  expect(await getPost(vault, unsupportedMedia.statusId)).toMatchObject({
    state: 'degraded',
    failReason: 'unsupported',
    text: unsupportedMedia.post.text,
  });
});

test('a fetched post has its own content file', async () => {
  const vault = await createTestVault({postIds: [specExample.statusId]});

  const json = await vault.fileSystem.readText(
    `${vault.directories.posts}/1700000000000000000.json`,
  );

  expect(JSON.parse(json)).toMatchObject({
    formatVersion: 1,
    authorHandle: 'demo',
    text: 'Hello',
    media: [{kind: 'video'}],
  });
});
