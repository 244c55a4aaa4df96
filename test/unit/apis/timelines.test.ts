import {buildPage} from '../../../dev/standInServer/formats/pages';
import {decodeTimelinePosts} from '../../../lib/Apis/timelines';
import {
  createConversation,
  createLegacyEntry,
  createLegacyPost,
  createRelayEntry,
  createRelayPost,
  createTombstone,
} from './rawPosts';

const createBookmarks = (entries: object[]) => ({
  data: {bookmark_timeline_v2: {timeline: {instructions: [{entries}]}}},
});
const createEntry = (id: string, members = {}) =>
  createLegacyEntry(id, createLegacyPost({}, {rest_id: id, ...members}));
const listIds = (text: string) =>
  decodeTimelinePosts(text).map(({post}) => post.id);

test('lists bookmarks in order, without tombstones and cursors', () => {
  const reply = createBookmarks([
    createEntry('23'),
    createLegacyEntry('22', createTombstone('Deleted')),
    createEntry('21'),
    {entryId: 'cursor-bottom-1', content: {value: 'next'}},
  ]);

  expect(listIds(JSON.stringify(reply))).toEqual(['23', '21']);
});

test('lists the bookmarks that a page embeds', () => {
  const entry = createRelayEntry(
    '21',
    createRelayPost('Hello', {rest_id: '21'}),
  );

  expect(listIds(buildPage([createBookmarks([entry])]))).toEqual(['21']);
});

test('does not list a quoted post', () => {
  const entry = createEntry('21', {
    quoted_status_result: {result: createLegacyPost()},
  });

  expect(listIds(JSON.stringify(createBookmarks([entry])))).toEqual(['21']);
});

test('does not list an advertisement', () => {
  const itemContent = {
    promotedMetadata: {},
    tweet_results: {result: createLegacyPost()},
  };

  expect(
    listIds(JSON.stringify(createBookmarks([{content: {itemContent}}]))),
  ).toEqual([]);
});

test('does not list the posts of another operation', () => {
  expect(
    listIds(JSON.stringify(createConversation([createEntry('21')]))),
  ).toEqual([]);
});
