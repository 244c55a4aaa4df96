import {
  addPostsToCollection,
  createCollection,
} from '../../lib/Services/Organizing/collections';
import {ratePosts, setPostNote} from '../../lib/Services/Organizing/postEdits';
import {addTagsToPosts} from '../../lib/Services/Organizing/tags';
import {savePost} from '../../lib/Services/Posts/savePost';
import type {Vault} from '../../lib/Services/Vault/vault';
import {SAMPLE_POSTS} from '../samples/samplePosts';

const COLLECTION_NAMES = ['Favorites', 'Trip ideas', 'Read later'] as const;

interface SampleEntry {
  key: keyof typeof SAMPLE_POSTS;
  shouldArchive?: boolean;
  rating?: number;
  tags?: string[];
  note?: string;
  collections?: (typeof COLLECTION_NAMES)[number][];
}

const SAVE_INTERVAL_MS = 19 * 60 * 60 * 1000;

/** Most recently saved first. */
const ENTRIES: SampleEntry[] = [
  {
    key: 'valleyVideo',
    rating: 5,
    tags: ['travel', 'drone'],
    note: 'Fly this route in June, just after sunrise.',
    collections: ['Trip ideas', 'Favorites'],
  },
  {
    key: 'fourPhotos',
    rating: 4,
    tags: ['photography', 'travel'],
    collections: ['Trip ideas'],
  },
  {key: 'loopGif', rating: 3, tags: ['design']},
  {key: 'textOnly', tags: ['ideas'], collections: ['Read later']},
  {key: 'deleted'},
  {
    key: 'auroraVideo',
    rating: 5,
    tags: ['night sky'],
    collections: ['Favorites'],
  },
  {key: 'needsSignIn'},
  {
    key: 'onePhoto',
    rating: 4,
    tags: ['photography'],
    collections: ['Favorites'],
  },
  {key: 'twoPhotos', shouldArchive: false, rating: 2},
  {key: 'quotePost', tags: ['ideas']},
  {
    key: 'longPost',
    rating: 4,
    tags: ['ideas'],
    note: 'Worth rereading before the next project.',
    collections: ['Read later'],
  },
  {key: 'mixedMedia', rating: 3, tags: ['travel'], collections: ['Trip ideas']},
  {key: 'japanese', tags: ['photography']},
  {key: 'arabic'},
  {key: 'threePhotos', tags: ['photography']},
  {key: 'article', collections: ['Read later']},
];

const organizePost = async (
  vault: Vault,
  {key, rating, tags, note}: SampleEntry,
): Promise<void> => {
  const {statusId} = SAMPLE_POSTS[key];
  if (rating) {
    await ratePosts(vault, [statusId], rating);
  }
  if (tags) {
    await addTagsToPosts(vault, [statusId], tags);
  }
  if (note) {
    await setPostNote(vault, statusId, note);
  }
};

export const fillSampleVault = async (vault: Vault): Promise<void> => {
  for (const [index, entry] of ENTRIES.entries()) {
    const savedAtMs = vault.clock.now() - index * SAVE_INTERVAL_MS;
    const backdatedVault = {
      ...vault,
      clock: {...vault.clock, now: () => savedAtMs},
    };
    await savePost(backdatedVault, SAMPLE_POSTS[entry.key].url, {
      shouldArchive: entry.shouldArchive ?? true,
    });
    await organizePost(vault, entry);
  }
  for (const name of COLLECTION_NAMES) {
    const collection = await createCollection(vault, name);
    const postIds = ENTRIES.filter(({collections}) =>
      collections?.includes(name),
    ).map(({key}) => SAMPLE_POSTS[key].statusId);
    await addPostsToCollection(vault, postIds, collection.id);
  }
};
