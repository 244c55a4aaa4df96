import {act, fireEvent, screen} from '@testing-library/react-native';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';
import {createSnapshot} from '../../lib/Services/Backups/createSnapshot';
import {loadSettings} from '../../lib/Services/settings';
import {version} from '../../package.json';
import {renderApp} from './support/renderApp';

const pressControl = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, {name})));

const renderSettings = async () => {
  const app = await renderApp();
  await pressControl('tab', 'Settings');
  return app;
};

test('a palette recolors the screen at once', async () => {
  await renderSettings();

  await pressControl('radio', 'Ember');

  expect(screen.getByRole('heading', {name: 'Settings'})).toHaveStyle({
    color: '#27190f',
  });
});

test('the dark appearance overrides the system', async () => {
  await renderSettings();

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', {name: 'Settings'})).toHaveStyle({
    color: '#f1f5f9',
  });
});

test.each([
  ['Clipboard detection', {clipboardDetect: false}],
  ['Auto-archive', {autoArchive: false}],
  ['Wi-Fi-only downloads', {wifiOnly: true}],
])('the %s switch stores its setting', async (name, expected) => {
  const app = await renderSettings();

  await pressControl('switch', new RegExp(name));

  expect((await loadSettings(app)).getState()).toMatchObject(expected);
});

test('a setting that cannot be stored reverts with a message', async () => {
  const {settingsStorage} = await renderSettings();
  settingsStorage.setItem = () => Promise.reject(new Error('ENOSPC'));

  await pressControl('switch', /Auto-archive/);

  expect(
    await screen.findByText(/Couldn't save this setting/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: /Auto-archive/})).toBeChecked();
});

test('the Storage row counts the media files', async () => {
  await renderApp({postIds: [SAMPLE_POSTS.twoPhotos.statusId]});

  await pressControl('tab', 'Settings');

  expect(await screen.findByText(/ KB in 2 media files$/)).toBeOnTheScreen();
});

test('the Backups row shows the last snapshot', async () => {
  await renderApp({prepareVault: vault => createSnapshot(vault)});

  await pressControl('tab', 'Settings');

  expect(await screen.findByText(/^Last snapshot: Today, /)).toBeOnTheScreen();
});

test('About shows the version and the icon license', async () => {
  await renderSettings();

  await pressControl('button', /^About/);

  expect(await screen.findByText(`Version ${version}`)).toBeOnTheScreen();
  expect(screen.getByText(/CC BY 4\.0/)).toBeOnTheScreen();
});
