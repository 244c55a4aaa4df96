import {normalizePost} from '../../../lib/Apis/postNormalizer';
import {
  createEmbedPost,
  createLegacyPost,
  createMp4Variant,
  createPhotoEntity,
  createVideoEntity,
  HLS_VARIANT,
} from './rawPosts';

const normalizeEntities = (...media: object[]) =>
  normalizePost(createLegacyPost({extended_entities: {media}}));

const createCardPost = (name: string, key: string, value: string) =>
  createLegacyPost(
    {},
    {
      card: {
        legacy: {name, binding_values: [{key, value: {string_value: value}}]},
      },
    },
  );

const CAROUSEL_JSON = JSON.stringify({
  component_objects: {slides: {data: {media_list: [{id: '3_2'}, {id: '3_1'}]}}},
  media_entities: {
    '3_1': createPhotoEntity('Second'),
    '3_2': createPhotoEntity('First'),
  },
});

test('takes a photo at its original size, with its alt text', () => {
  const entity = createPhotoEntity('Ab', {ext_alt_text: 'A ridge'});

  expect(normalizeEntities(entity)?.media).toEqual([
    {
      key: 'Ab',
      kind: 'image',
      remoteUrl: 'https://pbs.twimg.com/media/Ab?format=png&name=orig',
      thumbnailUrl: 'https://pbs.twimg.com/media/Ab?format=png&name=small',
      width: 1200,
      height: 800,
      durationSec: null,
      altText: 'A ridge',
    },
  ]);
});

test('takes the MP4 with the highest bitrate, and its own size', () => {
  const entity = createVideoEntity([
    createMp4Variant(832000, 'vid/640x360/b.mp4?tag=14'),
    createMp4Variant(2176000, 'vid/1280x720/a.mp4?tag=14'),
    HLS_VARIANT,
    createMp4Variant(288000, 'vid/480x270/c.mp4?tag=14'),
  ]);

  expect(normalizeEntities(entity)?.media).toEqual([
    {
      key: 'Poster',
      kind: 'video',
      remoteUrl: 'https://video.twimg.com/vid/1280x720/a.mp4?tag=14',
      thumbnailUrl:
        'https://pbs.twimg.com/thumb/1/img/Poster?format=jpg&name=small',
      width: 1280,
      height: 720,
      durationSec: 6.5,
      altText: '',
    },
  ]);
});

test('keeps more than four items of mixed kinds in order', () => {
  const variants = [createMp4Variant(0, 'tweet_video/g.mp4')];
  const content = normalizeEntities(
    createPhotoEntity('A', {expanded_url: 'https://x.com/a/status/1/video/1'}),
    createVideoEntity(variants),
    createVideoEntity(variants, {type: 'animated_gif'}),
    createPhotoEntity('B'),
    createPhotoEntity('C'),
  );

  expect(content?.media.map(({kind}) => kind)).toEqual([
    'image',
    'video',
    'gif',
    'image',
    'image',
  ]);
});

test.each([
  ['an HLS-only video', createVideoEntity([HLS_VARIANT])],
  ['an unknown type', createPhotoEntity('B', {type: 'model3d'})],
  [
    'a file on another host',
    createPhotoEntity('B', {media_url_https: 'https://example.test/B.jpg'}),
  ],
])('reports %s as unsupported and keeps the other media', (_, entity) => {
  expect(normalizeEntities(entity, createPhotoEntity('A'))).toMatchObject({
    post: {hasUnsupportedMedia: true},
    media: [{key: 'A'}],
  });
});

test.each([
  ['GraphQL', createCardPost('unified_card', 'unified_card', CAROUSEL_JSON)],
  [
    'embed',
    createEmbedPost({
      card: {binding_values: {unified_card: {string_value: CAROUSEL_JSON}}},
    }),
  ],
])('reads the media of a %s card in display order', (_, raw) => {
  expect(normalizePost(raw)?.media.map(({key}) => key)).toEqual([
    'First',
    'Second',
  ]);
});

test.each([
  ['promo_video_convo', 'player_stream_url', true],
  ['745291183405076480:broadcast', 'broadcast_id', true],
  ['3691233323:audiospace', 'id', true],
  ['poll2choice_text_only', 'choice1_label', false],
  ['summary', 'title', false],
  ['unified_card', 'unified_card', false],
])(
  'a %s card with %s has no media, and hasUnsupportedMedia is %s',
  (name, key, hasUnsupportedMedia) => {
    expect(normalizePost(createCardPost(name, key, 'not JSON'))).toMatchObject({
      post: {hasUnsupportedMedia},
      media: [],
    });
  },
);
