import {SAMPLE_POSTS} from '../../../dev/samples/samplePosts';
import {DEFAULT_QUERY} from '../../../lib/Helpers/defaultQuery';
import {listMediaPages} from '../../../lib/Services/Posts/mediaPages';
import {getPost} from '../../../lib/Services/Posts/readPosts';
import {createTestVault} from '../../support/testVault';

const {loopGif, textOnly, onePhoto, mixedMedia} = SAMPLE_POSTS;

const listPagesAroundPhoto = async query => {
  const vault = await createTestVault({
    postIds: [loopGif, textOnly, onePhoto, mixedMedia].map(
      sample => sample.statusId,
    ),
  });
  const {id, media} = await getPost(vault, onePhoto.statusId);
  const position = {postId: id, mediaId: media[0].id, pageIndex: -4};
  const pages = await listMediaPages(vault, position, query);
  return pages.map(({pageIndex, post, item}) => [
    pageIndex,
    post.id,
    item.kind,
  ]);
};

test('with a query, the neighbors are the nearest items of the adjacent posts with media', async () => {
  expect(await listPagesAroundPhoto(DEFAULT_QUERY)).toEqual([
    [-5, mixedMedia.statusId, 'gif'],
    [-4, onePhoto.statusId, 'image'],
    [-3, loopGif.statusId, 'gif'],
  ]);
});

test('without a query, the pages end with the post', async () => {
  expect(await listPagesAroundPhoto(undefined)).toEqual([
    [-4, onePhoto.statusId, 'image'],
  ]);
});

test('an unknown item has no pages', async () => {
  const vault = await createTestVault({postIds: [onePhoto.statusId]});
  const position = {postId: onePhoto.statusId, mediaId: 'other', pageIndex: 0};

  expect(await listMediaPages(vault, position)).toEqual([]);
});
