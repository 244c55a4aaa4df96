import {SAMPLE_POSTS} from '../../../dev/samples/samplePosts';
import {retryPosts} from '../../../lib/Services/Posts/archivePosts';
import {getPost} from '../../../lib/Services/Posts/readPosts';
import {savePost} from '../../../lib/Services/Posts/savePost';
import {ScriptedPostSource} from '../../support/scriptedPostSource';
import {
  advanceTime,
  createTestDependencies,
  launchTestVault,
  saveTestPosts,
  waitUntil,
} from '../../support/testVault';

const {
  textOnly,
  valleyVideo,
  deleted,
  needsSignIn,
  malformed,
  timeout,
  truncated,
} = SAMPLE_POSTS;
const DAY_MS = 24 * 60 * 60 * 1000;

const createScriptedVault = async () => {
  const postSource = new ScriptedPostSource();
  const vault = await launchTestVault({
    ...(await createTestDependencies()),
    postSource,
  });
  return {vault, postSource};
};

test.each([
  ['not_found', deleted, 'degraded'],
  ['auth_required', needsSignIn, 'failed'],
  ['unsupported', malformed, 'degraded'],
  ['network', timeout, 'degraded'],
])(
  'a post refused as %s is kept with its URL',
  async (failReason, sample, state) => {
    const {vault} = await createScriptedVault();

    await savePost(vault, sample.url);
    await vault.waitUntilIdle();

    expect(await getPost(vault, sample.statusId)).toMatchObject({
      state,
      failReason,
      url: sample.url,
    });
  },
);

test('the row is committed before the first request', async () => {
  const {vault, postSource} = await createScriptedVault();
  let answerRequest;
  postSource.nextResults = [new Promise(resolve => (answerRequest = resolve))];

  await savePost(vault, textOnly.url);
  await waitUntil(() => postSource.requestedIds.length > 0);

  expect(await getPost(vault, textOnly.statusId)).toMatchObject({
    state: 'saved',
    isFetchQueued: true,
  });
  answerRequest({outcome: 'not_found'});
});

test('a post added offline is degraded by network and makes no request', async () => {
  const {vault, postSource} = await createScriptedVault();
  vault.networkMonitor.setNetworkType('none');

  await saveTestPosts(vault, [valleyVideo.statusId]);

  expect(await getPost(vault, valleyVideo.statusId)).toMatchObject({
    state: 'degraded',
    failReason: 'network',
  });
  expect(postSource.requestedIds).toEqual([]);
});

test('a post added offline is archived when the network returns', async () => {
  const {vault} = await createScriptedVault();
  vault.networkMonitor.setNetworkType('none');
  await saveTestPosts(vault, [valleyVideo.statusId]);

  vault.networkMonitor.setNetworkType('wifi');
  await vault.waitUntilIdle();

  expect(await getPost(vault, valleyVideo.statusId)).toMatchObject({
    state: 'archived',
  });
});

test('a network failure is retried after a delay', async () => {
  const {vault, postSource} = await createScriptedVault();
  postSource.nextResults = [{outcome: 'network'}];
  await saveTestPosts(vault, [textOnly.statusId]);

  await advanceTime(vault, 15_000);

  expect(await getPost(vault, textOnly.statusId)).toMatchObject({
    state: 'archived',
  });
});

test('a network failure is retried at the next launch', async () => {
  const {vault, postSource} = await createScriptedVault();
  postSource.nextResults = [{outcome: 'network'}];
  await saveTestPosts(vault, [textOnly.statusId]);

  const relaunched = await vault.relaunch();
  await relaunched.waitUntilIdle();

  expect(await getPost(relaunched, textOnly.statusId)).toMatchObject({
    state: 'archived',
  });
});

test('other refusals are not retried automatically', async () => {
  const {vault, postSource} = await createScriptedVault();
  await saveTestPosts(vault, [deleted.statusId]);

  await advanceTime(vault, DAY_MS);

  expect(postSource.requestedIds).toEqual([deleted.statusId]);
});

test('retrying a refused post fetches it again', async () => {
  const {vault, postSource} = await createScriptedVault();
  postSource.nextResults = [{outcome: 'not_found'}];
  await saveTestPosts(vault, [textOnly.statusId]);

  await retryPosts(vault, [textOnly.statusId]);
  await vault.waitUntilIdle();

  expect(await getPost(vault, textOnly.statusId)).toMatchObject({
    state: 'archived',
  });
});

test('fetches of a selection are one second apart', async () => {
  const {vault, postSource} = await createScriptedVault();
  await saveTestPosts(vault, ['1', '2', '3']);
  postSource.requestedIds = [];
  await retryPosts(vault, ['1', '2', '3']);

  await advanceTime(vault, 1000);
  await advanceTime(vault, 1000);
  await advanceTime(vault, 999);

  expect(postSource.requestedIds).toEqual(['1', '2']);
});

test('a save by the user precedes a queued selection', async () => {
  const {vault, postSource} = await createScriptedVault();
  await saveTestPosts(vault, ['1', '2']);
  postSource.requestedIds = [];
  await retryPosts(vault, ['1', '2']);

  await savePost(vault, 'https://x.com/demo/status/3');
  await vault.waitUntilIdle();

  expect(postSource.requestedIds).toEqual(['3']);
});

test('truncated text is fetched again three times at most', async () => {
  const {vault, postSource} = await createScriptedVault();
  await saveTestPosts(vault, [truncated.statusId]);

  for (let day = 0; day < 5; day += 1) {
    await advanceTime(vault, DAY_MS);
  }

  expect(postSource.requestedIds).toHaveLength(4);
});

test('a later complete copy replaces truncated text', async () => {
  const {vault, postSource} = await createScriptedVault();
  await saveTestPosts(vault, [truncated.statusId]);
  postSource.nextResults = [
    {
      outcome: 'post',
      post: {...truncated.post, text: 'The full text', isTextTruncated: false},
      media: [],
    },
  ];

  await advanceTime(vault, DAY_MS);

  expect(await getPost(vault, truncated.statusId)).toMatchObject({
    text: 'The full text',
    isTextTruncated: false,
  });
});

test('a failed refetch changes neither the content nor the state', async () => {
  const {vault, postSource} = await createScriptedVault();
  await saveTestPosts(vault, [truncated.statusId]);
  const postBefore = await getPost(vault, truncated.statusId);
  postSource.nextResults = [{outcome: 'not_found'}];

  await advanceTime(vault, DAY_MS);

  expect(await getPost(vault, truncated.statusId)).toEqual(postBefore);
});

test('a post that cannot be stored does not block the next one', async () => {
  const {vault, postSource} = await createScriptedVault();
  postSource.nextResults = [
    {
      outcome: 'post',
      post: {...textOnly.post, id: '1'},
      media: [{...valleyVideo.media[0], kind: 'unknown'}],
    },
  ];

  await saveTestPosts(vault, ['1', textOnly.statusId]);

  expect(await getPost(vault, textOnly.statusId)).toMatchObject({
    state: 'archived',
  });
  expect(vault.loggedErrors.splice(0)).toHaveLength(1);
});
