import type {AppDriver} from './appDriver';

/** Removes every media file, lets Repair find that out, and follows its link to the missing media. */
export const openMissingMedia = async (app: AppDriver): Promise<void> => {
  for (const name of await app.listFiles('/app/data/media')) {
    await app.removeFile(`/app/data/media/${name}`);
  }
  await app.openSettingsRow('Repair My Vault');
  await app.page.getByRole('button', {name: 'Start repair'}).click();
  await app.page.getByRole('button', {name: /^See missing media/}).click();
};
