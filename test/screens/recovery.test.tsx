import {render, screen} from '@testing-library/react-native';
import {StartupFailureScreen} from '../../components/App/StartupFailureScreen';
import {MIGRATIONS} from '../../lib/Database/migrations';
import {TEXT_ID} from '../support/backupFixtures';
import {
  createTestDependencies,
  createTestVault,
  launchTestVault,
} from '../support/testVault';
import {pressControl} from './support/pressControl';
import {mountApp, renderApp} from './support/renderApp';

afterEach(() => jest.restoreAllMocks());

describe('a rendering error', () => {
  const crashBackupsScreen = async () => {
    // React reports each error that a boundary catches on the console.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const app = await renderApp();
    const error = new Error('Injected rendering error');
    Object.defineProperty(app.cloudDrive, 'kind', {
      get: () => {
        throw error;
      },
    });
    await pressControl('Restore from a backup');
    expect(app.loggedErrors.splice(0)).toEqual([error]);
  };

  test('shows the recovery screen', async () => {
    await crashBackupsScreen();

    expect(screen.getByText(/Your posts and media are safe/)).toBeOnTheScreen();
  });

  test('ends with Try again, which returns to the Vault', async () => {
    await crashBackupsScreen();

    await pressControl('Try again');

    expect(await screen.findByText('No saved posts yet')).toBeOnTheScreen();
  });
});

describe('a failed startup', () => {
  const createClosedVault = async () => {
    const vault = await createTestVault({postIds: [TEXT_ID]});
    await vault.closeSession();
    return vault;
  };

  const renderFailedMigration = async vault => {
    const failingMigration = transaction =>
      transaction.run('DROP TABLE absent');
    const error = await launchTestVault(vault, [
      ...MIGRATIONS,
      failingMigration,
    ]).catch(rejection => rejection);
    const onRetry = jest.fn();
    render(<StartupFailureScreen error={error} onRetry={onRetry} />);
    return onRetry;
  };

  test('opens the vault on Try again once the cause is gone', async () => {
    const phone = await createTestDependencies();
    const error = new Error('disk I/O error');
    jest.spyOn(phone.databaseDriver, 'open').mockRejectedValueOnce(error);
    mountApp(phone);

    await pressControl('Try again');

    expect(await screen.findByText('No saved posts yet')).toBeOnTheScreen();
    expect(phone.loggedErrors.splice(0)).toEqual([error]);
  });

  test('offers a retry of a failed migration', async () => {
    const onRetry = await renderFailedMigration(await createClosedVault());

    await pressControl('Try again');

    expect(screen.getByText("The update didn't finish")).toBeOnTheScreen();
    expect(onRetry).toHaveBeenCalledTimes(1);
  });

  test('names the space that the snapshot before a migration needs', async () => {
    const vault = await createClosedVault();
    vault.fileSystem.getFreeBytes = async () => 2_000_000;

    await renderFailedMigration(vault);

    expect(screen.getByText('This phone is almost full')).toBeOnTheScreen();
    expect(screen.getByText(/Free 8.5 MB on this phone/)).toBeOnTheScreen();
  });

  test('asks for an update when the database is newer', async () => {
    const vault = await createTestVault();
    await vault.database.run('PRAGMA user_version = 99');
    await vault.closeSession();

    mountApp(vault);

    expect(await screen.findByText('Update Nuthatch')).toBeOnTheScreen();
    expect(vault.loggedErrors.splice(0)).toHaveLength(1);
  });
});
