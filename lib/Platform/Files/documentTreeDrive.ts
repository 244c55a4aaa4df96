import type {KeyValueStorage} from '../../../types/device';
import type {CloudDrive} from '../../../types/files';
import type {Spec as DocumentTree} from '../Specs/NativeDocumentTreeAndroid';
import {openDocumentTreeDirectory} from './documentTreeDirectory';
import type {Picker} from './filePicker';
import {catchCancellation} from './filePicker';

const TREE_URI_KEY = 'platform.cloudTreeUri';

interface DocumentTreeDriveModules {
  picker: Picker;
  documentTree: DocumentTree;
  storage: KeyValueStorage;
}

/** Android's cloud storage: a picked directory whose grant persists across launches. */
export const createDocumentTreeDrive = ({
  picker,
  documentTree,
  storage,
}: DocumentTreeDriveModules): CloudDrive => ({
  kind: 'directory',
  requestAccess: async () => {
    const picked = await catchCancellation(
      picker.pickDirectory({requestLongTermAccess: true}),
    );
    if (!picked) {
      return false;
    }
    if (picked.bookmarkStatus === 'error') {
      throw new Error(
        `Directory grant was not persisted: uri=${picked.uri}, cause=${picked.bookmarkError}`,
      );
    }
    const previousUri = await storage.getItem(TREE_URI_KEY);
    await storage.setItem(TREE_URI_KEY, picked.uri);
    if (previousUri !== null && previousUri !== picked.uri) {
      await picker.releaseLongTermAccess([previousUri]);
    }
    return true;
  },
  openDirectory: async () => {
    const treeUri = await storage.getItem(TREE_URI_KEY);
    return treeUri === null
      ? null
      : openDocumentTreeDirectory(documentTree, treeUri);
  },
});
