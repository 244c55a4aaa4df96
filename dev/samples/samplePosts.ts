import type {SamplePost} from './createSamplePost';
import {EDGE_CASE_POSTS} from './edgeCasePosts';
import {ORDINARY_POSTS} from './ordinaryPosts';

/** The invented posts that the stand-in server and `FakePostSource` serve. */
export const SAMPLE_POSTS = {...ORDINARY_POSTS, ...EDGE_CASE_POSTS};

export const findSamplePost = (statusId: string): SamplePost | undefined =>
  Object.values(SAMPLE_POSTS).find(sample => sample.statusId === statusId);
