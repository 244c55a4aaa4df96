import {findSamplePost} from '../../samples/samplePosts';
import {buildEmbedPost} from '../formats/postObjects';
import {sendJson, sendNotFound, type Route} from '../route';

export const embedRoute: Route = {
  hosts: ['cdn.syndication.twimg.com'],
  pathPattern: /^\/tweet-result$/,
  respond: ({query}, response) => {
    if (!query.token) {
      return sendJson(response, {});
    }
    const sample = findSamplePost(query.id);
    switch (sample?.access) {
      case 'public':
      case 'embed_only':
        return sendJson(response, buildEmbedPost(sample));
      case 'signed_in':
      case 'signed_in_web_view':
        return sendJson(response, {
          __typename: 'TweetTombstone',
          tombstone: {},
        });
      case 'malformed':
        return sendJson(response, {__typename: 'UnknownFormat'});
      case 'timeout':
        return;
      default:
        return sendNotFound(response);
    }
  },
};
