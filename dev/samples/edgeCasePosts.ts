import {createSamplePost} from './createSamplePost';
import {AUTHORS} from './sampleAuthors';
import {createPhoto, createVideo} from './sampleMedia';

const LONGEST_TEXT_LENGTH = 25000;

const LONGEST_TEXT = Array.from(
  {length: 200},
  (_, index) =>
    `Day ${index + 1}. Left at sunrise, followed the river until the road ran out, and camped where the map said there was nothing to see. The map was wrong again.`,
)
  .join('\n\n')
  .slice(0, LONGEST_TEXT_LENGTH - 1)
  .concat('.');

/** Invented posts with extreme content, and posts whose fetch or download fails. */
export const EDGE_CASE_POSTS = {
  longName: createSamplePost({
    label: 'Very long name',
    id: '2140000000000000016',
    author: AUTHORS.society,
    postedAt: '2026-10-02T06:00:00.000Z',
    text: 'Summit forecast: clear until noon, then gusts of 70 km/h from the west. Be off the plateau by two.',
    media: [createPhoto('alpine-lake')],
  }),
  longestPost: createSamplePost({
    label: '25,000 characters',
    id: '2140000000000000017',
    author: AUTHORS.slowRoads,
    postedAt: '2026-09-21T21:05:00.000Z',
    text: LONGEST_TEXT,
  }),
  panorama: createSamplePost({
    label: 'Very wide image',
    id: '2140000000000000018',
    author: AUTHORS.trailNotes,
    postedAt: '2026-10-17T07:02:00.000Z',
    text: 'The whole range in one frame. Turn your phone sideways.',
    media: [createPhoto('ridge-panorama')],
  }),
  tallPhoto: createSamplePost({
    label: 'Very tall image',
    id: '2140000000000000019',
    author: AUTHORS.nightSky,
    postedAt: '2026-10-26T23:30:00.000Z',
    text: 'From the valley floor to the stars, through a gap in the shutters.',
    media: [createPhoto('peak-strip')],
  }),
  embedOnly: createSamplePost({
    label: 'Embed endpoint only',
    id: '2140000000000000020',
    author: AUTHORS.loopLab,
    postedAt: '2026-08-30T10:45:00.000Z',
    text: 'Color study for the next loop: five purples and one sun.',
    media: [createPhoto('lavender-hills')],
    access: 'embed_only',
  }),
  truncated: createSamplePost({
    label: 'Truncated text',
    id: '2140000000000000021',
    author: AUTHORS.fieldGuide,
    postedAt: '2026-09-09T11:25:00.000Z',
    text: 'How to tell a nuthatch from a treecreeper in three seconds: watch which way it goes. A treecreeper starts at the bottom of a trunk and spirals up, propped on its tail. A nuthatch is the only bird here that walks down head first, which lets it find the insects that',
    isTextTruncated: true,
    access: 'embed_only',
  }),
  unsupportedMedia: createSamplePost({
    label: 'Live broadcast',
    id: '2140000000000000022',
    author: AUTHORS.nightSky,
    postedAt: '2026-12-13T23:00:00.000Z',
    text: 'Live from the observatory roof for the meteor shower. Bring questions.',
    hasUnsupportedMedia: true,
  }),
  slowVideo: createSamplePost({
    label: 'Slow download',
    id: '2140000000000000023',
    author: AUTHORS.trailNotes,
    postedAt: '2026-11-07T16:35:00.000Z',
    text: 'The last pass before the snow closed the road. Full quality, so give it a moment.',
    media: [createVideo('valley-flight', 'throttled')],
  }),
  noOriginalSize: createSamplePost({
    label: 'Image without its original size',
    id: '2140000000000000024',
    author: AUTHORS.slowRoads,
    postedAt: '2026-07-14T13:00:00.000Z',
    text: 'Found this one on an old memory card.',
    media: [createPhoto('desert-dunes', 'no-original')],
  }),
  oneFailingFile: createSamplePost({
    label: 'One failing file',
    id: '2140000000000000025',
    author: AUTHORS.fieldGuide,
    postedAt: '2026-11-12T10:10:00.000Z',
    text: 'The same wood before and after the fog lifted.',
    media: [
      createPhoto('misty-forest'),
      createPhoto('lavender-hills', 'missing'),
    ],
  }),
  allFilesFailing: createSamplePost({
    label: 'Every file failing',
    id: '2140000000000000026',
    author: AUTHORS.loopLab,
    postedAt: '2026-10-09T18:48:00.000Z',
    text: 'A first test of the new camera rig.',
    media: [createVideo('aurora', 'missing')],
  }),
  deleted: createSamplePost({
    label: 'Deleted',
    id: '2140000000000000027',
    author: AUTHORS.fieldGuide,
    postedAt: '2026-06-01T09:00:00.000Z',
    text: 'Posted from the wrong account.',
    access: 'deleted',
  }),
  needsSignIn: createSamplePost({
    label: 'Needs sign-in',
    id: '2140000000000000028',
    author: AUTHORS.slowRoads,
    postedAt: '2026-12-02T19:15:00.000Z',
    text: 'For followers only: the lake I never name.',
    media: [createPhoto('alpine-lake')],
    access: 'signed_in',
  }),
  needsWebView: createSamplePost({
    label: 'Needs sign-in and the web view',
    id: '2140000000000000029',
    author: AUTHORS.haru,
    postedAt: '2026-12-05T06:55:00.000Z',
    text: 'Followers only: first light from the hut.',
    media: [createPhoto('dawn-ridges')],
    access: 'signed_in_web_view',
  }),
  timeout: createSamplePost({
    label: 'Times out',
    id: '2140000000000000030',
    author: AUTHORS.nightSky,
    postedAt: '2026-11-22T01:30:00.000Z',
    text: 'Still waiting for the clouds to clear.',
    access: 'timeout',
  }),
  malformed: createSamplePost({
    label: 'Unknown format',
    id: '2140000000000000031',
    author: AUTHORS.loopLab,
    postedAt: '2026-11-25T15:00:00.000Z',
    text: 'Trying a new kind of post.',
    access: 'malformed',
  }),
};
