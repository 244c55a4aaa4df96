import {fireEvent, screen} from '@testing-library/react-native';
import {createSnapshot} from '../../lib/Services/Backups/createSnapshot';
import {readManifest, writeManifest} from '../../lib/Services/Backups/manifest';
import {
  createCollection,
  addPostsToCollection,
} from '../../lib/Services/Organizing/collections';
import {updateSettings} from '../../lib/Services/settings';
import {PHOTO_ID, TEXT_ID} from '../support/backupFixtures';
import {createTestDependencies} from '../support/testVault';
import {pressControl} from './support/pressControl';
import {renderApp} from './support/renderApp';

afterEach(() => jest.restoreAllMocks());

const openBackups = async () => {
  fireEvent.press(screen.getByRole('tab', {name: 'Settings'}));
  await pressControl(/^Backups/);
};

const createNewerSnapshot = async vault => {
  const {id} = await createSnapshot(vault);
  const directory = `${vault.directories.snapshots}/${id}`;
  const manifest = await readManifest(vault.fileSystem, directory);
  await writeManifest(vault, directory, {...manifest, schemaVersion: 99});
};

test('Backups stays open when Back is pressed during a restore', async () => {
  await renderApp({postIds: [TEXT_ID], prepareVault: createSnapshot});
  await openBackups();
  await pressControl(/Manual/);
  await screen.findByRole('radio', {name: /^Overwrite/});
  await pressControl('Continue');

  await pressControl('Merge');
  fireEvent.press(screen.getByLabelText('Back', {includeHiddenElements: true}));

  expect(screen.getByText(/You can leave when/)).toBeOnTheScreen();
  expect(await screen.findByText('Vault restored')).toBeOnTheScreen();
});

test('Backups syncs again after the user picks a revoked directory anew', async () => {
  const phone = await createTestDependencies();
  Object.assign(phone.cloudDrive, {kind: 'directory', isAvailable: false});
  await renderApp({
    dependencies: phone,
    prepareVault: vault => updateSettings(vault, {cloudSync: true}),
  });
  await openBackups();
  await screen.findByText(/Choose the folder again/);
  phone.cloudDrive.isAvailable = true;

  await pressControl('Choose folder');

  expect(await screen.findByText(/up to date/)).toBeOnTheScreen();
});

test('a snapshot of a newer schema asks for an update and offers no restore', async () => {
  await renderApp({postIds: [TEXT_ID], prepareVault: createNewerSnapshot});
  await openBackups();

  await pressControl(/Needs a newer Nuthatch/);

  expect(screen.getByText('This snapshot needs a newer app')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Continue'})).toBeNull();
});

test('a failed local listing loads on Try again', async () => {
  const app = await renderApp({
    postIds: [TEXT_ID],
    prepareVault: createSnapshot,
  });
  const listNames = jest
    .spyOn(app.fileSystem, 'listNames')
    .mockRejectedValue(new Error('EIO'));
  await openBackups();
  await screen.findByText(/Couldn't list your snapshots/);

  listNames.mockRestore();
  await pressControl('Try again');

  expect(await screen.findByText(/Manual/)).toBeOnTheScreen();
  expect(app.loggedErrors.splice(0)).toContainEqual(new Error('EIO'));
});

test('a failed cloud listing keeps the local snapshots listed', async () => {
  const app = await renderApp({
    postIds: [TEXT_ID],
    prepareVault: async vault => {
      await createSnapshot(vault);
      await updateSettings(vault, {cloudSync: true});
    },
  });
  await openBackups();
  await screen.findByText(/up to date/);
  await pressControl('Back');
  app.cloudDrive.isAvailable = false;

  await pressControl(/^Backups/);

  expect(await screen.findByText(/Couldn't reach the cloud/)).toBeOnTheScreen();
  expect(screen.getByText(/Manual/)).toBeOnTheScreen();
});

test("Export collection starts with that collection's posts only", async () => {
  await renderApp({
    postIds: [TEXT_ID, PHOTO_ID],
    prepareVault: async vault => {
      const {id} = await createCollection(vault, 'Trips');
      await addPostsToCollection(vault, [PHOTO_ID], id);
    },
  });
  await pressControl('Collections');
  await pressControl('Options for Trips');

  await pressControl('Export collection');

  await screen.findByText(/^1 media file/);
  expect(screen.getByRole('button', {name: 'Trips'})).toHaveTextContent(
    /1 post/,
  );
  expect(
    screen.getByRole('heading', {name: 'Export collection'}),
  ).toBeOnTheScreen();
});
