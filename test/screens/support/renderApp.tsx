import {act, configure, render, screen} from '@testing-library/react-native';
import {App} from '../../../App';
import {
  createTestDependencies,
  launchTestVault,
  registerCleanup,
  saveTestPosts,
  waitUntil,
  type TestDependencies,
  type TestVault,
} from '../../support/testVault';
import {disableActEnvironment} from './actEnvironment';
import {createTestViews} from './testViews';

// The first render of a test file also loads React Native's modules.
configure({asyncUtilTimeout: 20_000});

interface RenderOptions {
  /** Saved, in this order, before the app starts. */
  postIds?: readonly string[];
  /** Runs before the app starts, on the same files and stand-ins. */
  prepareVault?(vault: TestVault): Promise<unknown>;
  dependencies?: TestDependencies;
}

/** Starts the app and does not wait for it: for tests of the startup itself. */
export const mountApp = (dependencies: TestDependencies) => {
  disableActEnvironment();
  const {views, ...viewHandles} = createTestViews();
  const openConnections = new Set();
  const databaseDriver = {
    ...dependencies.databaseDriver,
    open: async (name: string) => {
      const connection = await dependencies.databaseDriver.open(name);
      openConnections.add(connection);
      return {
        ...connection,
        close: async () => {
          await connection.close();
          openConnections.delete(connection);
        },
      };
    },
  };
  const {unmount} = render(
    <App dependencies={{...dependencies, databaseDriver, views}} />,
  );
  const closeApp = async () => {
    unmount();
    await act(() => waitUntil(() => openConnections.size === 0));
  };
  registerCleanup(closeApp);
  return {...dependencies, ...viewHandles, closeApp};
};

/** Renders the real app with the Node dependencies, and waits for its first screen. */
export const renderApp = async ({
  postIds = [],
  prepareVault,
  dependencies,
}: RenderOptions = {}) => {
  const phone = dependencies ?? (await createTestDependencies());
  const vault = await launchTestVault(phone);
  await saveTestPosts(vault, postIds);
  await prepareVault?.(vault);
  await vault.waitUntilIdle();
  await vault.closeSession();

  const app = mountApp(phone);
  await screen.findAllByRole(/^(tab|button)$/);
  return app;
};
