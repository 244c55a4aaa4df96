import fc from 'fast-check';
import {ORDINARY_POSTS} from '../../../dev/samples/ordinaryPosts';
import {
  buildPage,
  buildRelayReply,
} from '../../../dev/standInServer/formats/pages';
import {
  buildEmbedPost,
  buildLegacyPost,
  buildRelayPost,
} from '../../../dev/standInServer/formats/postObjects';
import {listNestedObjects} from '../../../lib/Apis/jsonAccess';
import {decodePostReply} from '../../../lib/Apis/replyDecoder';
import {
  createConversation,
  createRelayEntry,
  createRelayPost,
  STATUS_ID,
} from './rawPosts';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 1000};
const samples = fc.constantFrom(...Object.values(ORDINARY_POSTS));
const postBuilders = fc.constantFrom(
  buildRelayPost,
  buildLegacyPost,
  buildEmbedPost,
);

const decodePost = (text: string, statusId: string) => {
  const result = decodePostReply(text, statusId);
  return result.outcome === 'post' ? result.post : undefined;
};

/** Returns the JSON of `post` with the member that `position` selects replaced by `value`. */
const replaceMember = (post: object, position: number, value: unknown) => {
  const copy = JSON.parse(JSON.stringify(post));
  const members = listNestedObjects(copy).flatMap(parent =>
    Object.keys(parent).map(key => ({parent, key})),
  );
  const {parent, key} = members[position % members.length];
  Object.assign(parent, {[key]: value});
  return JSON.stringify(copy);
};

test('arbitrary text and JSON give no post', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({unit: 'binary'}), fc.json()), text => {
      expect(decodePost(text, STATUS_ID)).toBeUndefined();
    }),
    PROPERTY_OPTIONS,
  );
});

test('a post with any one member replaced gives the requested post or none', () => {
  fc.assert(
    fc.property(
      samples,
      postBuilders,
      fc.nat(),
      fc.jsonValue(),
      (sample, buildPost, position, value) => {
        const text = replaceMember(buildPost(sample), position, value);

        expect([sample.statusId, undefined]).toContain(
          decodePost(text, sample.statusId)?.id,
        );
      },
    ),
    {...PROPERTY_OPTIONS, numRuns: 3000},
  );
});

test('a page that is cut off gives the whole post or none', () => {
  fc.assert(
    fc.property(samples, fc.nat(), (sample, position) => {
      const page = buildPage([
        buildRelayReply(sample.statusId, buildRelayPost(sample)),
      ]);
      const text = page.slice(0, position % page.length);

      expect([sample.post, undefined]).toContainEqual(
        decodePost(text, sample.statusId),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a page of posts with neighboring ids gives the text of the requested one only', () => {
  const statusIds = fc
    .integer({min: 10, max: 20})
    .map(suffix => `18123456789012345${suffix}`);
  fc.assert(
    fc.property(
      fc.uniqueArray(statusIds),
      statusIds,
      (pageIds, requestedId) => {
        const entries = pageIds.map(id =>
          createRelayEntry(id, createRelayPost(id, {rest_id: id})),
        );
        const page = buildPage([createConversation(entries)]);

        expect(decodePost(page, requestedId)?.text).toBe(
          pageIds.find(id => id === requestedId),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
