import {SAMPLE_POSTS} from '../../../dev/samples/samplePosts';
import {CancellationError} from '../../../lib/Helpers/cancellation';
import {getHiddenWebViewStore} from '../../../lib/Services/hiddenWebViews';
import {
  exportMedia,
  getExportSummary,
} from '../../../lib/Services/MediaExport/exportMedia';
import {getPost} from '../../../lib/Services/Posts/readPosts';
import {createTestVault, waitUntil} from '../../support/testVault';

const {specExample, loopGif, twoPhotos, oneFailingFile} = SAMPLE_POSTS;

const exportPosts = (
  vault,
  samples,
  destination,
  {signal = new AbortController().signal, mediaId} = {},
) =>
  exportMedia(
    vault,
    {postIds: samples.map(sample => sample.statusId), mediaId},
    destination,
    {signal, onProgress: () => undefined},
  );

const createVaultWith = (...samples) =>
  createTestVault({postIds: samples.map(sample => sample.statusId)});

const listWebViews = vault => getHiddenWebViewStore(vault).getState().webViews;

const waitForEncoder = async vault => {
  await waitUntil(() => listWebViews(vault).length === 1);
  const {onMessage} = listWebViews(vault)[0].props;
  return {
    postMessage: message => onMessage(JSON.stringify(message), 'about:blank'),
  };
};

test('a video goes to Photos under its export name', async () => {
  const vault = await createVaultWith(specExample);

  await exportPosts(vault, [specExample], 'photos');

  expect(vault.photoLibrary.addedFiles).toEqual([
    {name: 'demo_1700000000000000000_1.mp4', type: 'video'},
  ]);
});

test('a GIF goes to Photos as a video', async () => {
  const vault = await createVaultWith(loopGif);

  await exportPosts(vault, [loopGif], 'photos');

  expect(vault.photoLibrary.addedFiles).toEqual([
    {name: `looplab_${loopGif.statusId}_1.mp4`, type: 'video'},
  ]);
});

test('a denied permission exports nothing', async () => {
  const vault = await createVaultWith(specExample);
  vault.photoLibrary.isPermissionGranted = false;

  expect(await exportPosts(vault, [specExample], 'photos')).toEqual({
    outcome: 'permission_denied',
  });
});

test('one item keeps its index within the post', async () => {
  const vault = await createVaultWith(twoPhotos);
  const {media} = await getPost(vault, twoPhotos.statusId);

  await exportPosts(vault, [twoPhotos], 'files', {mediaId: media[1].id});

  expect(vault.sharing.savedFileNames).toEqual([
    `${twoPhotos.post.authorHandle}_${twoPhotos.statusId}_2.jpg`,
  ]);
});

test('a handle cannot put a path into the file name', async () => {
  const vault = await createVaultWith(specExample);
  await vault.database.run("UPDATE posts SET authorHandle = '../a b'");

  await exportPosts(vault, [specExample], 'files');

  expect(vault.sharing.savedFileNames).toEqual([
    'ab_1700000000000000000_1.mp4',
  ]);
});

test('the summary counts the items that are not archived', async () => {
  const vault = await createVaultWith(oneFailingFile);

  expect(
    await getExportSummary(vault, {postIds: [oneFailingFile.statusId]}),
  ).toMatchObject({unarchivedCount: 1});
});

test('an absent file is counted and the other items are exported', async () => {
  const vault = await createVaultWith(twoPhotos);
  const {media} = await getPost(vault, twoPhotos.statusId);
  await vault.fileSystem.remove(
    `${vault.directories.media}/${media[0].localPath}`,
  );

  const result = await exportPosts(vault, [twoPhotos], 'photos');

  expect(result).toEqual({
    outcome: 'exported',
    exportedCount: 1,
    failedCount: 1,
  });
  expect(vault.loggedErrors.splice(0)).toHaveLength(1);
});

test('an export that does not fit is refused with the space it needs', async () => {
  const vault = await createVaultWith(specExample);
  vault.fileSystem.getFreeBytes = async () => 1000;

  await expect(exportPosts(vault, [specExample], 'files')).rejects.toThrow(
    'needs 199 KB',
  );
});

test('the frames of the encoder are written to a GIF file in order', async () => {
  const vault = await createVaultWith(loopGif);
  const exporting = exportPosts(vault, [loopGif], 'files');
  const encoder = await waitForEncoder(vault);

  encoder.postMessage({type: 'frame', base64: btoa('first '), progress: 0.5});
  encoder.postMessage({type: 'frame', base64: btoa('second'), progress: 1});
  encoder.postMessage({type: 'done'});
  await exporting;

  expect(
    await vault.fileSystem.readText(
      `${vault.root}/external/Files/looplab_${loopGif.statusId}_1.gif`,
    ),
  ).toBe('first second');
});

test('a GIF over 60 seconds is refused with the limit', async () => {
  const vault = await createVaultWith(loopGif);
  const exporting = exportPosts(vault, [loopGif], 'files');

  (await waitForEncoder(vault)).postMessage({type: 'too_long'});

  await expect(exporting).rejects.toThrow('60 seconds at most');
});

test('cancelling a conversion closes the encoder', async () => {
  const vault = await createVaultWith(loopGif);
  const controller = new AbortController();
  const exporting = exportPosts(vault, [loopGif], 'files', {
    signal: controller.signal,
  });
  await waitForEncoder(vault);

  controller.abort();

  await expect(exporting).rejects.toThrow(CancellationError);
  expect(listWebViews(vault)).toEqual([]);
});

test('an encoder that stops answering ends the export with a message', async () => {
  const vault = await createVaultWith(loopGif);
  const exporting = exportPosts(vault, [loopGif], 'files');
  await waitForEncoder(vault);

  vault.clock.advanceBy(30_000);

  await expect(exporting).rejects.toThrow("Couldn't export");
  expect(vault.loggedErrors.splice(0)).toHaveLength(1);
});
