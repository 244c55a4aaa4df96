import {describePostStatus} from '../../../lib/Helpers/postStatus';

const ONLINE = {isOnline: true, downloadWait: null};

const createPost = members => ({
  state: 'archived',
  fetchOutcome: 'fetched',
  isArchiveRequested: true,
  isFetchQueued: false,
  hasUnsupportedMedia: false,
  media: [],
  ...members,
});

test('an archived post has no cause', () => {
  expect(describePostStatus(createPost({}), ONLINE)).toEqual({
    label: 'Archived',
    cause: null,
    isWaiting: false,
  });
});

test.each([
  ['network', "Couldn't reach X"],
  ['not_found', "This post was deleted or isn't available on X"],
  ['unsupported', "X sent this post in a format Nuthatch can't read"],
  ['auth_required', 'X shows this post only when you sign in'],
])('the fetch outcome %s has its own cause', (fetchOutcome, expected) => {
  expect(
    describePostStatus(createPost({state: 'degraded', fetchOutcome}), ONLINE)
      .cause,
  ).toBe(expected);
});

test('a post added offline says that it will be saved later', () => {
  const post = createPost({state: 'degraded', fetchOutcome: 'network'});

  expect(describePostStatus(post, {...ONLINE, isOnline: false}).cause).toBe(
    "Will save when you're back online",
  );
});

test.each([
  [{status: 'error', errorCode: 'network'}, "Couldn't download 1 file"],
  [{status: 'error', errorCode: 'not_found'}, 'X no longer has 1 file'],
  [
    {status: 'error', errorCode: 'storage_full'},
    'Not enough free space for 1 file',
  ],
  [{status: 'missing', errorCode: null}, '1 file is missing from this phone'],
])('the media item %j has its own cause', (item, expected) => {
  const post = createPost({state: 'degraded', media: [{status: 'done'}, item]});

  expect(describePostStatus(post, ONLINE).cause).toBe(expected);
});

test('requested media that waits for Wi-Fi replaces the state label', () => {
  expect(
    describePostStatus(createPost({state: 'saved'}), {
      ...ONLINE,
      downloadWait: 'wifi',
    }).label,
  ).toBe('Waiting for Wi-Fi');
});

test('a waiting thumbnail leaves the label of a post without requested media', () => {
  const post = createPost({state: 'saved', isArchiveRequested: false});

  expect(
    describePostStatus(post, {...ONLINE, downloadWait: 'wifi'}).label,
  ).toBe('Saved');
});
