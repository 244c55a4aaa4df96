import {act, fireEvent, screen} from '@testing-library/react-native';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';
import {updateSettings} from '../../lib/Services/settings';
import {renderApp} from './support/renderApp';

const {onePhoto, twoPhotos} = SAMPLE_POSTS;

const pressButton = async name => {
  const button = await screen.findByRole('button', {name});
  await act(async () => fireEvent.press(button));
};
const openAddTab = () =>
  fireEvent.press(screen.getByRole('tab', {name: 'Add'}));
const getField = () => screen.getByLabelText('Post link');

const saveText = async text => {
  openAddTab();
  fireEvent.changeText(getField(), text);
  await pressButton('Save');
};

test('an invalid link shows an error and stays in the field', async () => {
  await renderApp();

  await saveText('https://example.com/a');

  expect(await screen.findByText('Not a post link')).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue('https://example.com/a');
});

test('text over 1 MB is refused with the limit', async () => {
  await renderApp();

  await saveText(`${onePhoto.url} ${'a'.repeat(1024 * 1024)}`);

  expect(await screen.findByText(/over 1 MB/)).toBeOnTheScreen();
});

test('Paste with an empty clipboard says what to do', async () => {
  await renderApp();
  openAddTab();

  await pressButton('Paste');

  expect(
    await screen.findByText('Nothing to paste. Copy a post link first.'),
  ).toBeOnTheScreen();
});

test('Back from a saved post leads to Vault', async () => {
  await renderApp();
  await saveText(onePhoto.url);

  await pressButton('Back');

  expect(await screen.findByRole('tab', {name: 'Vault'})).toBeSelected();
});

test('an app link is saved and archived', async () => {
  await renderApp();

  await saveText(`nuthatch://post/${onePhoto.statusId}`);

  expect(await screen.findByText('Archived')).toBeOnTheScreen();
});

test('"Archive media now" starts as Auto-archive', async () => {
  await renderApp({
    prepareVault: vault => updateSettings(vault, {autoArchive: false}),
  });

  openAddTab();

  expect(
    await screen.findByRole('switch', {name: /Archive media now/}),
  ).not.toBeChecked();
});

test('a post saved with "Archive media now" off offers to archive its media', async () => {
  await renderApp();
  openAddTab();
  fireEvent.press(screen.getByRole('switch', {name: /Archive media now/}));

  await saveText(onePhoto.url);

  expect(
    await screen.findByRole('button', {name: /^Archive media/}),
  ).toBeOnTheScreen();
});

test('text with several links offers Import', async () => {
  await renderApp();
  openAddTab();

  fireEvent.changeText(getField(), `${onePhoto.url} ${twoPhotos.url}`);

  expect(await screen.findByText('2 post links found')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import all'})).toBeOnTheScreen();
});

test('losing the network shows the offline hint', async () => {
  const {networkMonitor} = await renderApp();
  openAddTab();

  await act(async () => networkMonitor.setNetworkType('none'));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

describe('the clipboard', () => {
  test('is not read on a return from the background while another tab is focused', async () => {
    const {appLifecycle, clipboard} = await renderApp();
    clipboard.text = onePhoto.url;
    openAddTab();
    await screen.findByText('Save copied link?');
    fireEvent.press(screen.getByRole('tab', {name: 'Settings'}));

    await act(async () => {
      appLifecycle.setInForeground(false);
      appLifecycle.setInForeground(true);
    });

    expect(clipboard.readCount).toBe(1);
  });

  test('is not read while detection is off', async () => {
    const {clipboard} = await renderApp({
      prepareVault: vault => updateSettings(vault, {clipboardDetect: false}),
    });
    clipboard.text = onePhoto.url;

    await act(async () => openAddTab());

    expect(clipboard.readCount).toBe(0);
  });

  test('banner closes on Dismiss', async () => {
    const {clipboard} = await renderApp();
    clipboard.text = onePhoto.url;
    openAddTab();

    await pressButton('Dismiss');

    expect(screen.queryByText('Save copied link?')).toBeNull();
  });
});
