import type {Sharing} from '../../../types/device';
import type {Spec as DocumentTree} from '../Specs/NativeDocumentTreeAndroid';
import type {Picker} from './filePicker';
import {catchCancellation} from './filePicker';
import {getFileName, getFileUri} from './paths';

type SaveToFiles = Sharing['saveToFiles'];
type SaveOptions = Parameters<Picker['saveDocuments']>[0];

const saveDocuments = async (
  picker: Picker,
  options: SaveOptions,
): Promise<boolean> => {
  const results = await catchCancellation(picker.saveDocuments(options));
  const failure = results?.find(({error}) => error);
  if (failure) {
    throw new Error(
      `Document was not saved: uri=${failure.uri}, cause=${failure.error}`,
    );
  }
  return results !== null;
};

export const createIosSaveToFiles =
  (picker: Picker): SaveToFiles =>
  paths =>
    saveDocuments(picker, {sourceUris: paths.map(getFileUri), copy: true});

/**
 * Android's save dialog takes one file, so several go to a picked directory. The dialog is kept
 * for one file because the directory picker refuses the Download directory.
 */
export const createAndroidSaveToFiles = (
  picker: Picker,
  documentTree: DocumentTree,
): SaveToFiles => {
  const saveFile = (path: string): Promise<boolean> => {
    const {mimeType} = picker.isKnownType({
      kind: 'extension',
      value: path.slice(path.lastIndexOf('.') + 1),
    });
    return saveDocuments(picker, {
      sourceUris: [getFileUri(path)],
      fileName: getFileName(path),
      mimeType: mimeType ?? 'application/octet-stream',
    });
  };

  const saveToDirectory: SaveToFiles = async paths => {
    const picked = await catchCancellation(picker.pickDirectory());
    if (!picked) {
      return false;
    }
    const root = await documentTree.getRootDirectory(picked.uri);
    if (!root) {
      throw new Error(`Picked directory is not accessible: uri=${picked.uri}`);
    }
    for (const path of paths) {
      const name = getFileName(path);
      const {uri} = await documentTree.createDocument(root.uri, name, false);
      await documentTree.copyDocument(getFileUri(path), uri);
    }
    return true;
  };

  return paths =>
    paths.length === 1 ? saveFile(paths[0]) : saveToDirectory(paths);
};
