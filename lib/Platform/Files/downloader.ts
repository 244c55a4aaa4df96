import type {FileSystem} from '../../../types/files';
import type {DownloadModule} from './downloadJob';
import {runDownloadJob} from './downloadJob';

type LocalFiles = Omit<FileSystem, 'download'>;

/**
 * Gives each download a file of its own and moves it when the transfer ends. An aborted Android
 * job runs until its next read and truncates its file on the way, which would corrupt a retry
 * that had the same destination.
 */
export const createDownloader = (
  downloadModule: DownloadModule,
  files: LocalFiles,
): FileSystem['download'] => {
  let jobCount = 0;
  let staleFileRemoval: Promise<void> | undefined;

  const prepareJobPath = async (): Promise<string> => {
    const directory = `${await files.getNoBackupDirectory()}/download-jobs`;
    // Stale files of the previous process only use space, so a failed removal blocks no download.
    staleFileRemoval ??= files.remove(directory).catch(() => {});
    await staleFileRemoval;
    await files.createDirectory(directory);
    jobCount += 1;
    return `${directory}/${jobCount}.part`;
  };

  return async request => {
    const jobPath = await prepareJobPath();
    try {
      const response = await runDownloadJob(downloadModule, {
        ...request,
        destinationPath: jobPath,
      });
      // Neither platform writes the body of other statuses. For 2xx, the move also exposes a
      // write failure that iOS only logs.
      if (response.statusCode >= 200 && response.statusCode < 300) {
        await files.remove(request.destinationPath);
        await files.moveFile(jobPath, request.destinationPath);
      }
      return response;
    } catch (error) {
      await files.remove(jobPath);
      throw error;
    }
  };
};
