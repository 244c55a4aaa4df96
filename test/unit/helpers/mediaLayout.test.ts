import {
  getFittedSize,
  getFrameAspectRatio,
  groupMediaRows,
} from '../../../lib/Helpers/mediaLayout';

const image = {kind: 'image', width: 300, height: 200} as const;
const gif = {...image, kind: 'gif'} as const;
const video = {...image, kind: 'video'} as const;
const panorama = {...image, width: 2000};

test.each([
  [300, 200, 1.5],
  [4000, 200, 2.5],
  [200, 4000, 0.75],
  [0, 0, 4 / 3],
])('the frame of %i by %i has the ratio %d', (width, height, expectedRatio) => {
  expect(getFrameAspectRatio({width, height})).toBe(expectedRatio);
});

test('images and GIFs share rows of two', () => {
  expect(groupMediaRows([image, gif, image])).toEqual([[image, gif], [image]]);
});

test('a video and a panorama each take a row', () => {
  expect(groupMediaRows([image, video, panorama, image])).toEqual([
    [image],
    [video],
    [panorama],
    [image],
  ]);
});

test('an item is fitted to the narrower side of its container', () => {
  expect(getFittedSize(image, {width: 600, height: 900})).toEqual({
    width: 600,
    height: 400,
  });
});
