import {
  buildPhotoUrl,
  getFallbackUrls,
  getMediaExtension,
  getMediaKey,
  isAllowedMediaUrl,
} from '../../../lib/Helpers/mediaUrls';

test.each([
  ['https://pbs.twimg.com/media/Ab?format=jpg&name=orig', true],
  ['https://PBS.twimg.com/media/Ab.jpg', true],
  ['http://pbs.twimg.com/media/Ab.jpg', false],
  ['https://pbs.twimg.com.example.test/Ab.jpg', false],
  ['https://pbs.twimg.com@example.test/Ab.jpg', false],
  ['https://pbs.twimg.com\\@example.test/Ab.jpg', false],
  ['https://pbs.twimg.com:8443/Ab.jpg', false],
  ['https://example.test/https://pbs.twimg.com/Ab.jpg', false],
  ['https://pbs.twimg.com/Ab.jpg\n', false],
  ['file:///pbs.twimg.com/Ab.jpg', false],
])('isAllowedMediaUrl(%j) is %s', (url, isExpectedToBeAllowed) => {
  expect(isAllowedMediaUrl(url, ['pbs.twimg.com'])).toBe(isExpectedToBeAllowed);
});

test.each([
  'https://pbs.twimg.com/media/A-b_1.png',
  'https://pbs.twimg.com/media/A-b_1.png:large',
  'https://pbs.twimg.com/media/A-b_1?format=png&name=thumb',
])('the original of %s keeps its format', url => {
  expect(buildPhotoUrl(url, 'orig')).toBe(
    'https://pbs.twimg.com/media/A-b_1?format=png&name=orig',
  );
});

test('the key is the file name without its extension', () => {
  expect(getMediaKey('https://pbs.twimg.com/thumb/1/img/A-b.jpg?x=/y')).toBe(
    'A-b',
  );
});

test('an original photo falls back to each smaller size', () => {
  expect(
    getFallbackUrls('https://pbs.twimg.com/media/Ab?format=png&name=orig'),
  ).toEqual([
    'https://pbs.twimg.com/media/Ab?format=png&name=4096x4096',
    'https://pbs.twimg.com/media/Ab?format=png&name=large',
    'https://pbs.twimg.com/media/Ab?format=png&name=medium',
    'https://pbs.twimg.com/media/Ab?format=png&name=small',
  ]);
});

test('a video has no fallback', () => {
  expect(getFallbackUrls('https://video.twimg.com/a/Ab.mp4?tag=12')).toEqual(
    [],
  );
});

test.each([
  ['https://pbs.twimg.com/media/Ab?format=png&name=orig', 'image', 'png'],
  ['https://pbs.twimg.com/media/Ab.WEBP', 'image', 'webp'],
  ['https://pbs.twimg.com/media/Ab?format=html', 'image', 'jpg'],
  ['https://pbs.twimg.com/media/Ab?format=../x', 'image', 'jpg'],
  ['https://video.twimg.com/tweet_video/Ab.mp4', 'gif', 'mp4'],
  ['https://video.twimg.com/a/Ab.exe?tag=12', 'video', 'mp4'],
] as const)(
  'the extension of %s as %s is %s',
  (url, kind, expectedExtension) => {
    expect(getMediaExtension(url, kind)).toBe(expectedExtension);
  },
);
