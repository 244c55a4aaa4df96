import {derivePostState} from '../../../lib/Helpers/postState';

const pending = {status: 'pending', errorCode: null};
const downloading = {status: 'downloading', errorCode: null};
const done = {status: 'done', errorCode: null};
const missing = {status: 'missing', errorCode: null};
const notFound = {status: 'error', errorCode: 'not_found'};
const unreachable = {status: 'error', errorCode: 'network'};

test.each([
  ['a pending fetch', {fetchOutcome: 'pending'}, 'saved', 'none'],
  [
    'media that is not requested',
    {isArchiveRequested: false, media: [pending]},
    'saved',
    'none',
  ],
  [
    'requested media before the first download',
    {media: [pending, pending]},
    'saved',
    'none',
  ],
  ['a running download', {media: [downloading, pending]}, 'archiving', 'none'],
  [
    'a finished and a queued download',
    {media: [done, pending]},
    'archiving',
    'none',
  ],
  ['only finished downloads', {media: [done, done]}, 'archived', 'none'],
  ['text only', {isArchiveRequested: false}, 'archived', 'none'],
  [
    'a fetch that needs sign-in',
    {fetchOutcome: 'auth_required'},
    'failed',
    'auth_required',
  ],
  [
    'a refused fetch with imported media',
    {fetchOutcome: 'not_found', media: [done]},
    'degraded',
    'not_found',
  ],
  [
    'only files that X no longer has',
    {media: [notFound]},
    'failed',
    'not_found',
  ],
  [
    'only failed downloads',
    {media: [notFound, unreachable]},
    'failed',
    'network',
  ],
  [
    'a finished and a failed download',
    {media: [done, unreachable]},
    'degraded',
    'network',
  ],
  ['a missing file', {media: [missing]}, 'degraded', 'none'],
  [
    'media without a downloadable file',
    {hasUnsupportedMedia: true},
    'degraded',
    'unsupported',
  ],
])('the state for %s', (_, inputs, state, failReason) => {
  const defaults = {
    fetchOutcome: 'fetched',
    isArchiveRequested: true,
    hasUnsupportedMedia: false,
    media: [],
  };

  expect(derivePostState({...defaults, ...inputs})).toEqual({
    state,
    failReason,
  });
});
