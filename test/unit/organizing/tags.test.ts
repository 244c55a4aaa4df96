import {UserError} from '../../../lib/Helpers/userError';
import {
  addTagsToPosts,
  deleteTag,
  listTags,
  listTagsOfPosts,
  mergeTags,
  removeTagsFromPosts,
  renameTag,
  suggestTags,
} from '../../../lib/Services/Organizing/tags';
import {deletePosts} from '../../../lib/Services/Posts/deletePosts';
import {
  createVaultWithIds,
  createVaultWithPosts,
  filterPosts,
} from '../search/searchScenario';

const formatTags = tags => tags.map(tag => `${tag.name}: ${tag.postCount}`);

const describeTags = async vault => formatTags(await listTags(vault));

const createTaggedVault = async () => {
  const vault = await createVaultWithIds('1', '2', '3');
  await addTagsToPosts(vault, ['1', '2'], ['art']);
  await addTagsToPosts(vault, ['2', '3'], ['Birds']);
  const [artId, birdsId] = (await listTags(vault)).map(tag => tag.id);
  return {vault, artId, birdsId};
};

test.each([
  ['Été', 'éTÉ'],
  ['Été', ' E\u0301te\u0301 '],
  ['Straße', 'STRASSE'],
  ['οδος', 'ΟΔΟΣ'],
  ['Москва', 'МОСКВА'],
  ['street art', 'Street \n Art'],
])('the tag %j is reused for %j', async (name, otherSpelling) => {
  const vault = await createVaultWithIds('1', '2');
  await addTagsToPosts(vault, ['1'], [name]);

  await addTagsToPosts(vault, ['2'], [otherSpelling]);

  expect(await describeTags(vault)).toEqual([`${name}: 2`]);
});

test('names that differ in accents are two tags', async () => {
  const vault = await createVaultWithIds('1');

  await addTagsToPosts(vault, ['1'], ['cote', 'côte']);

  expect(await describeTags(vault)).toEqual(['cote: 1', 'côte: 1']);
});

test('a name of 30 emoji is accepted', async () => {
  const vault = await createVaultWithIds('1');

  await addTagsToPosts(vault, ['1'], ['🌋'.repeat(30)]);

  expect(await describeTags(vault)).toEqual([`${'🌋'.repeat(30)}: 1`]);
});

test.each([
  ['  ', 'Enter a tag name.'],
  ['a'.repeat(31), 'A tag name can have up to 30 characters. Remove 1.'],
])('the name %j is rejected and no tag is added', async (name, message) => {
  const vault = await createVaultWithIds('1');

  await expect(addTagsToPosts(vault, ['1'], ['art', name])).rejects.toEqual(
    new UserError(message),
  );

  expect(await listTags(vault)).toEqual([]);
});

test('a deleted post is not counted', async () => {
  const {vault} = await createTaggedVault();

  await deletePosts(vault, ['1'], {shouldKeepMedia: false});

  expect(await describeTags(vault)).toEqual(['art: 1', 'Birds: 2']);
});

test('a tag stays when its last post is untagged', async () => {
  const {vault, artId} = await createTaggedVault();

  await removeTagsFromPosts(vault, ['1', '2'], [artId]);

  expect(await describeTags(vault)).toEqual(['art: 0', 'Birds: 2']);
});

test('the tags of a selection are counted within it', async () => {
  const {vault} = await createTaggedVault();

  expect(formatTags(await listTagsOfPosts(vault, ['3']))).toEqual(['Birds: 1']);
});

test('a rename can change only the case', async () => {
  const {vault, artId} = await createTaggedVault();

  await renameTag(vault, artId, 'ART');

  expect(await describeTags(vault)).toEqual(['ART: 2', 'Birds: 2']);
});

test('a rename onto another tag is rejected', async () => {
  const {vault, artId} = await createTaggedVault();

  await expect(renameTag(vault, artId, 'birds')).rejects.toThrow(
    'A tag named “Birds” already exists.',
  );
});

test('a merge gives the target every post once', async () => {
  const {vault, artId, birdsId} = await createTaggedVault();

  await mergeTags(vault, artId, birdsId);

  expect(await describeTags(vault)).toEqual(['Birds: 3']);
});

test('merging a tag into itself keeps it', async () => {
  const {vault, artId} = await createTaggedVault();

  await mergeTags(vault, artId, artId);

  expect(await describeTags(vault)).toEqual(['art: 2', 'Birds: 2']);
});

test('a merge into a deleted tag keeps the source', async () => {
  const {vault, artId, birdsId} = await createTaggedVault();
  await deleteTag(vault, birdsId);

  await expect(mergeTags(vault, artId, birdsId)).rejects.toThrow(UserError);

  expect(await describeTags(vault)).toEqual(['art: 2']);
});

test('deleting a tag keeps its posts', async () => {
  const {vault, artId} = await createTaggedVault();

  await deleteTag(vault, artId);

  expect(await filterPosts(vault, {})).toEqual(['3', '2', '1']);
});

describe('suggestTags', () => {
  const createSuggestionVault = async () => {
    const vault = await createVaultWithPosts([
      {id: '1', text: `#Sunset #BIRDS #${'a'.repeat(31)}`},
      {id: '2'},
      {id: '3'},
    ]);
    await addTagsToPosts(vault, ['2', '3'], ['Café']);
    await addTagsToPosts(vault, ['2'], ['birds', 'Africa']);
    return vault;
  };

  test('lists hashtags that fit, then tags by use, each once', async () => {
    const vault = await createSuggestionVault();

    expect(await suggestTags(vault, ['1'], '')).toEqual([
      'Sunset',
      'birds',
      'Café',
      'Africa',
    ]);
  });

  test('lists names that start with the typed text first', async () => {
    const vault = await createSuggestionVault();

    expect(await suggestTags(vault, ['1'], 'ÁF')).toEqual(['Africa', 'Café']);
  });

  test('omits a tag only when every selected post has it', async () => {
    const vault = await createSuggestionVault();

    expect(await suggestTags(vault, ['2', '3'], '')).toEqual([
      'Africa',
      'birds',
    ]);
  });
});
