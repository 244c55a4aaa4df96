import {exportMedia} from '../../../lib/Services/MediaExport/exportMedia';
import {createDownloadScenario} from '../queues/downloadScenario';

const sendGif = response =>
  response.writeHead(200, {'Content-Type': 'image/gif'}).end('GIF89a');

/** Saves a post whose GIF is a GIF file, as an import can name one, and not X's usual MP4. */
const saveGifFilePost = async () => {
  const scenario = await createDownloadScenario([sendGif]);
  await scenario.saveVideoPost('21', ['loop.gif'], {kind: 'gif'});
  await scenario.vault.waitUntilIdle();
  return scenario;
};

const exportPost = (vault, destination) =>
  exportMedia(vault, {postIds: ['21']}, destination, {
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });

test('a GIF file is archived', async () => {
  const {getState} = await saveGifFilePost();

  expect(await getState('21')).toBe('archived');
});

test('a GIF file goes to Photos as a photo', async () => {
  const {vault} = await saveGifFilePost();

  await exportPost(vault, 'photos');

  expect(vault.photoLibrary.addedFiles).toEqual([
    {name: expect.stringMatching(/_21_1\.gif$/), type: 'photo'},
  ]);
});

test('a GIF file goes to Files with no conversion', async () => {
  const {vault} = await saveGifFilePost();

  await exportPost(vault, 'files');

  const [name] = vault.sharing.savedFileNames;
  expect(
    await vault.fileSystem.readText(`${vault.root}/external/Files/${name}`),
  ).toBe('GIF89a');
});
