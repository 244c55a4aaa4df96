import type {
  FetchResult,
  PostContent,
  PostSource,
  SignedInAccess,
} from '../../types/postSource';
import type {SamplePost} from './createSamplePost';
import {findSamplePost} from './samplePosts';
import {hasSampleSession} from './sampleSession';

export const FAKE_MEDIA_HOST = 'example.test';

/** Returns a deep copy of the content with every media URL on `FAKE_MEDIA_HOST`. */
const copyWithFakeMediaHost = ({post, media}: PostContent): PostContent =>
  JSON.parse(
    JSON.stringify({post, media}).replace(
      /(?:pbs|video)\.twimg\.com/g,
      FAKE_MEDIA_HOST,
    ),
  );

const getSampleResult = (
  sample: SamplePost,
  isSignedIn: boolean,
): FetchResult => {
  const postResult: FetchResult = {
    outcome: 'post',
    ...copyWithFakeMediaHost(sample),
  };
  switch (sample.access) {
    case 'public':
    case 'embed_only':
      return postResult;
    case 'signed_in':
    case 'signed_in_web_view':
      return isSignedIn ? postResult : {outcome: 'auth_required'};
    case 'deleted':
      return {outcome: 'not_found'};
    case 'timeout':
      return {outcome: 'network'};
    case 'malformed':
      return {outcome: 'unsupported'};
  }
};

/** Serves the sample posts at once and without HTTP. Any other id is `not_found`. */
export class FakePostSource implements PostSource {
  readonly mediaHosts = [FAKE_MEDIA_HOST];

  async fetchPost(
    statusId: string,
    signedInAccess?: SignedInAccess | null,
  ): Promise<FetchResult> {
    const sample = findSamplePost(statusId);
    const isSignedIn = hasSampleSession(signedInAccess?.cookieHeader ?? null);
    return sample
      ? getSampleResult(sample, isSignedIn)
      : {outcome: 'not_found'};
  }
}
