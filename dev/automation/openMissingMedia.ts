import type {AppDriver} from './appDriver';

/** Removes every media file, lets Repair find that out, and follows its link to the missing media. */
export const openMissingMedia = async (app: AppDriver): Promise<void> => {
  for (const name of await app.listFiles('/app/data/media')) {
    await app.removeFile(`/app/data/media/${name}`);
  }
  await app.openTab('Settings');
  for (const name of [
    /^Repair My Vault/,
    /^Start repair/,
    /^See missing media/,
  ]) {
    await app.page.getByRole('button', {name}).click();
  }
};
