import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';
import {updateSettings} from '../../lib/Services/settings';
import {pressControl} from './support/pressControl';
import {renderPost} from './support/renderPost';

const {valleyVideo, loopGif, mixedMedia, onePhoto} = SAMPLE_POSTS;

// The surfaces are hidden from screen readers; the controls around them carry the labels.
const HIDDEN = {includeHiddenElements: true};
const listVideos = () => screen.queryAllByTestId('video-view', HIDDEN);
const getVideo = () => screen.getByTestId('video-view', HIDDEN);

const playVideo = async () => {
  await pressControl('Play video');
  fireEvent(getVideo(), 'load', 60);
};

test('a GIF loops muted without a tap', async () => {
  await renderPost(loopGif);

  expect(getVideo().props).toMatchObject({
    isPaused: false,
    isLooping: true,
    isMuted: true,
  });
});

test('a GIF is not streamed over cellular while Wi-Fi-only is on', async () => {
  await renderPost(loopGif, {
    shouldArchive: false,
    prepareVault: async vault => {
      await updateSettings(vault, {wifiOnly: true});
      vault.networkMonitor.setNetworkType('cellular');
    },
  });

  expect(screen.getByRole('button', {name: 'Play GIF'})).toBeOnTheScreen();
  expect(listVideos()).toEqual([]);
});

test('media without a file says so when the network is off', async () => {
  const {networkMonitor} = await renderPost(valleyVideo, {
    shouldArchive: false,
  });

  await act(async () => networkMonitor.setNetworkType('none'));

  expect(
    screen.getByText('Not archived – connect to download'),
  ).toBeOnTheScreen();
});

describe('when the download finishes during streaming', () => {
  const archiveWhileStreaming = async () => {
    const app = await renderPost(valleyVideo, {shouldArchive: false});
    await playVideo();
    await pressControl('Archive media');
    await screen.findByText('Archived');
    return app;
  };

  test('the stream continues', async () => {
    await archiveWhileStreaming();

    expect(getVideo().props).toMatchObject({
      uri: expect.stringMatching(/^https:/),
      isPaused: false,
    });
  });

  test('the file takes over at the same position when the stream fails', async () => {
    const {videoHandle} = await archiveWhileStreaming();
    fireEvent(getVideo(), 'progress', 12);

    fireEvent(getVideo(), 'error');
    fireEvent(getVideo(), 'load', 60);

    expect(getVideo().props.uri).toMatch(/^file:/);
    expect(videoHandle.seek).toHaveBeenLastCalledWith(12);
  });
});

test('a video that failed plays again on a tap', async () => {
  await renderPost(valleyVideo);
  await pressControl('Play video');
  fireEvent(getVideo(), 'error');

  await pressControl(/Couldn't open this file/);

  expect(getVideo().props.isPaused).toBe(false);
});

test('an image that fails to load says so', async () => {
  await renderPost(onePhoto);

  fireEvent(screen.getByTestId('media-image', HIDDEN), 'error');

  expect(screen.getByText(/Couldn't open this file/)).toBeOnTheScreen();
});

test('starting a second video pauses the first', async () => {
  await renderPost(mixedMedia, {
    prepareVault: vault =>
      vault.database.run(
        "UPDATE media_items SET kind = 'video' WHERE kind = 'gif'",
      ),
  });

  fireEvent.press(screen.getAllByRole('button', {name: 'Play video'})[0]);
  await pressControl('Play video');

  expect(listVideos().map(video => video.props.isPaused)).toEqual([
    true,
    false,
  ]);
});

test('a video pauses when the app moves to the background', async () => {
  const {appLifecycle} = await renderPost(valleyVideo);
  await playVideo();

  await act(async () => appLifecycle.setInForeground(false));

  expect(getVideo().props.isPaused).toBe(true);
});

test('Mute silences the video', async () => {
  await renderPost(valleyVideo);
  await playVideo();

  await pressControl('Mute');

  expect(getVideo().props.isMuted).toBe(true);
});

test('a screen reader moves the position by a tenth of the duration', async () => {
  const {videoHandle} = await renderPost(valleyVideo);
  await playVideo();

  fireEvent(screen.getByLabelText('Position'), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  expect(videoHandle.seek).toHaveBeenLastCalledWith(6);
});

describe('full screen', () => {
  const openFullScreenAt = async positionSec => {
    const app = await renderPost(valleyVideo);
    await playVideo();
    fireEvent(getVideo(), 'progress', positionSec);
    await pressControl('Full screen');
    await screen.findByRole('button', {name: 'Export this item'});
    fireEvent(await waitFor(getVideo), 'load', 60);
    return app;
  };

  test('continues at the position of the inline player', async () => {
    const {videoHandle} = await openFullScreenAt(20);

    expect(videoHandle.seek).toHaveBeenLastCalledWith(20);
    expect(getVideo().props.isPaused).toBe(false);
  });

  test('hands its position back on closing', async () => {
    const {videoHandle} = await openFullScreenAt(20);
    fireEvent(getVideo(), 'progress', 35);

    await pressControl('Close viewer');
    fireEvent(getVideo(), 'load', 60);

    expect(videoHandle.seek).toHaveBeenLastCalledWith(35);
  });
});
