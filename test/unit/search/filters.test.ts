import {
  addPostsToCollection,
  createCollection,
} from '../../../lib/Services/Organizing/collections';
import {ratePosts} from '../../../lib/Services/Organizing/postEdits';
import {addTagsToPosts, listTags} from '../../../lib/Services/Organizing/tags';
import {ContentLevel} from '../../../types/content';
import {
  createVaultWithIds,
  createVaultWithPosts,
  filterPosts,
} from './searchScenario';

const createRatedVault = async () => {
  const vault = await createVaultWithIds('1', '2', '4', '5');
  await ratePosts(vault, ['2'], 2);
  await ratePosts(vault, ['4'], 4);
  await ratePosts(vault, ['5'], 5);
  return vault;
};

const createMediaVault = () =>
  createVaultWithPosts([
    {id: '1', media: [{kind: 'video'}, {kind: 'image'}]},
    {id: '2', media: [{kind: 'gif'}]},
    {id: '3', text: 'No media'},
    {id: '4', contentLevel: ContentLevel.none},
  ]);

const createTaggedVault = async () => {
  const vault = await createVaultWithIds('1', '2', '3');
  await addTagsToPosts(vault, ['1', '2'], ['art']);
  await addTagsToPosts(vault, ['2'], ['birds']);
  return vault;
};

test('a rating of at least 4 lists the posts rated 4 and 5', async () => {
  const vault = await createRatedVault();

  expect(await filterPosts(vault, {rating: 4})).toEqual(['5', '4']);
});

test('Unrated lists the posts rated 0', async () => {
  const vault = await createRatedVault();

  expect(await filterPosts(vault, {rating: 'unrated'})).toEqual(['1']);
});

test('media types list the posts that have any of them', async () => {
  const vault = await createMediaVault();

  expect(await filterPosts(vault, {mediaTypes: ['image', 'gif']})).toEqual([
    '2',
    '1',
  ]);
});

test('the text type omits a post whose content is unknown', async () => {
  const vault = await createMediaVault();

  expect(await filterPosts(vault, {mediaTypes: ['text']})).toEqual(['3']);
});

test('hasMedia lists only the posts with media', async () => {
  const vault = await createMediaVault();

  expect(await filterPosts(vault, {hasMedia: true})).toEqual(['2', '1']);
});

test('hasMissingMedia lists the posts with a missing file', async () => {
  const vault = await createMediaVault();
  await vault.database.run(
    `UPDATE media_items SET status = 'missing' WHERE postId = '1'`,
  );

  expect(await filterPosts(vault, {hasMissingMedia: true})).toEqual(['1']);
});

test('a state lists the posts in it', async () => {
  const vault = await createMediaVault();

  expect(await filterPosts(vault, {states: ['archived']})).toEqual(['3']);
});

test('two tags list the posts that have both', async () => {
  const vault = await createTaggedVault();
  const tagIds = (await listTags(vault)).map(tag => tag.id);

  expect(await filterPosts(vault, {tags: tagIds})).toEqual(['2']);
});

test('Untagged lists the posts without tags', async () => {
  const vault = await createTaggedVault();

  expect(await filterPosts(vault, {tags: 'untagged'})).toEqual(['3']);
});

test('a collection lists its posts', async () => {
  const vault = await createVaultWithIds('1', '2', '3');
  const {id: collectionId} = await createCollection(vault, 'Trips');
  await addPostsToCollection(vault, ['1', '3'], collectionId);

  expect(await filterPosts(vault, {collectionId})).toEqual(['3', '1']);
});

test('a date range includes both of its local days in full', async () => {
  const vault = await createVaultWithPosts([
    {id: '1', postedAt: new Date('2026-03-09T23:59:59.999').toISOString()},
    {id: '2', postedAt: new Date('2026-03-10T00:00:00.000').toISOString()},
    {id: '3', postedAt: new Date('2026-03-12T23:59:59.999').toISOString()},
    {id: '4', postedAt: new Date('2026-03-13T00:00:00.000').toISOString()},
    {id: '5', postedAt: null},
  ]);

  const postIds = await filterPosts(vault, {
    dateRange: {
      field: 'postedAt',
      firstDay: '2026-03-10',
      lastDay: '2026-03-12',
    },
  });

  expect(postIds).toEqual(['3', '2']);
});
