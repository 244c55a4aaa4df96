import {buildStatusUrl} from '../../lib/Helpers/statusLinks';
import type {
  PostContent,
  SourceMedia,
  SourcePost,
} from '../../types/postSource';

/** How the stand-in for X answers a request for the post. */
type SampleAccess =
  | 'public'
  /** The page is an empty shell; the embed endpoint has the post. */
  | 'embed_only'
  /** The page embeds the post when the request has the session cookie. */
  | 'signed_in'
  /** With the session cookie the page is a shell whose script requests the post. */
  | 'signed_in_web_view'
  | 'deleted'
  /** No request is answered. */
  | 'timeout'
  /** Every reply has status 200 and an unknown format. */
  | 'malformed';

export type SampleAuthor = Pick<
  SourcePost,
  'authorHandle' | 'authorName' | 'avatarUrl'
>;

export interface SamplePost extends PostContent {
  label: string;
  statusId: string;
  url: string;
  access: SampleAccess;
}

interface SampleDefinition extends Partial<SourcePost> {
  label: string;
  id: string;
  author: SampleAuthor;
  text: string;
  postedAt: string;
  media?: SourceMedia[];
  access?: SampleAccess;
}

export const createSamplePost = ({
  label,
  author,
  media = [],
  access = 'public',
  ...postFields
}: SampleDefinition): SamplePost => ({
  label,
  statusId: postFields.id,
  url: buildStatusUrl(postFields.id, author.authorHandle),
  access,
  post: {
    isTextTruncated: false,
    quotedPost: null,
    article: null,
    hasUnsupportedMedia: false,
    ...author,
    ...postFields,
  },
  media,
});
