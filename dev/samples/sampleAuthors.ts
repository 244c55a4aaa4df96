import type {SampleAuthor} from './createSamplePost';
import {buildAvatarUrl, type PhotoName} from './sampleMedia';

const createAuthor = (
  authorHandle: string,
  authorName: string,
  avatarName: PhotoName,
): SampleAuthor => ({
  authorHandle,
  authorName,
  avatarUrl: buildAvatarUrl(avatarName),
});

/** Every account is invented. */
export const AUTHORS = {
  demo: createAuthor('demo', 'Demo', 'alpine-lake'),
  fieldGuide: createAuthor('fieldguide', 'Field Guide', 'misty-forest'),
  haru: createAuthor('haru_yama', '山田 はる', 'lake-sunset'),
  layla: createAuthor('layla_sahra', 'ليلى منصور', 'desert-dunes'),
  loopLab: createAuthor('looplab', 'Loop Lab', 'lavender-hills'),
  nightSky: createAuthor('nightsky', 'Night Sky', 'moonlit-peaks'),
  slowRoads: createAuthor('slowroads', 'Inès Moreau', 'red-canyon'),
  society: createAuthor(
    'highland_survey',
    'Northern Highlands Mountain Weather Survey Society',
    'alpine-lake',
  ),
  trailNotes: createAuthor('trailnotes', 'Trail Notes', 'dawn-ridges'),
};
