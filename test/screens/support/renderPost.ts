import {screen} from '@testing-library/react-native';
import {buildAppLink} from '../../../lib/Helpers/statusLinks';
import {
  createTestDependencies,
  saveTestPosts,
  type TestVault,
} from '../../support/testVault';
import {renderApp} from './renderApp';

interface RenderPostOptions {
  shouldArchive?: boolean;
  /** Runs after the post is saved, before the app starts. */
  prepareVault?(vault: TestVault): Promise<unknown>;
}

/** Saves a sample post and launches the app with its app link. */
export const renderPost = async (
  {statusId}: {statusId: string},
  {shouldArchive = true, prepareVault}: RenderPostOptions = {},
) => {
  const dependencies = await createTestDependencies();
  const app = await renderApp({
    dependencies,
    prepareVault: async vault => {
      await saveTestPosts(vault, [statusId], {shouldArchive});
      await prepareVault?.(vault);
      dependencies.links.initialUrl = buildAppLink(statusId);
    },
  });
  await screen.findByTestId(`post-${statusId}`);
  return app;
};
