import type {PostContent} from '../../types/postSource';
import {getArray, getString, getValue} from './jsonAccess';
import {normalizePost} from './postNormalizer';
import {extractPayloads} from './replyPayloads';

interface TimelineItem {
  /** Such as `tweet-{statusId}`. */
  entryId: string;
  /** Holds `tweet_results` when the item is a post. */
  content: unknown;
}

/** Returns the items of a timeline in order, with the items of a module in its position. */
export const listTimelineItems = (timeline: unknown): TimelineItem[] =>
  getArray(timeline, 'instructions', 'timeline.instructions')
    .flatMap(instruction => getArray(instruction, 'entries'))
    .flatMap(entry => [entry, ...getArray(entry, 'content.items')])
    .map(entry => ({
      entryId: getString(entry, 'entry_id', 'entryId') ?? '',
      content: getValue(
        entry,
        'content.content',
        'content.itemContent',
        'item.content',
        'item.itemContent',
      ),
    }));

/**
 * Returns the posts of a bookmarks reply, or of a page that embeds one, in order. Quoted posts,
 * advertisements and the replies to every other operation give no entry.
 */
export const decodeTimelinePosts = (replyText: string): PostContent[] =>
  extractPayloads(replyText)
    .flatMap(payload =>
      listTimelineItems(getValue(payload, 'data.bookmark_timeline_v2')),
    )
    .filter(
      ({content}) =>
        !getValue(content, 'promoted_metadata', 'promotedMetadata'),
    )
    .map(({content}) =>
      normalizePost(getValue(content, 'tweet_results.result')),
    )
    .filter(content => content !== null);
