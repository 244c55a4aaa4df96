import {expect} from '@playwright/test';
import {buildAppLink} from '../../lib/Helpers/statusLinks';
import type {AppDriver} from './appDriver';

/** Opens Post Detail through the app link of a saved post. */
export const openPost = async (
  app: AppDriver,
  {statusId}: {statusId: string},
): Promise<void> => {
  await app.openLink(buildAppLink(statusId));
  await expect(app.page.getByTestId(`post-${statusId}`)).toBeVisible();
};
