import type {FileSystem} from '../../../types/files';
import {parseJson} from '../../Helpers/json';

/** Resolves with null when the file is not JSON, and rejects when it cannot be read. */
export const readJsonFile = async (
  fileSystem: FileSystem,
  path: string,
): Promise<unknown> => {
  // iOS also rejects invalid UTF-8. That is the cause when the bytes are readable and the text is not.
  const text = await fileSystem.readText(path).catch(async () => {
    await fileSystem.readBase64(path);
    return fileSystem.readText(path).catch(() => '');
  });
  return parseJson(text) ?? null;
};
