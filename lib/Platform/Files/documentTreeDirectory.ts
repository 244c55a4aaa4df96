import {Mutex} from 'async-mutex';
import type {ExternalDirectory} from '../../../types/files';
import type {
  Spec as DocumentTree,
  TreeDocument,
} from '../Specs/NativeDocumentTreeAndroid';
import {getFileName, getFileUri, getParentPath} from './paths';

type Listing = Map<string, TreeDocument>;

/**
 * An Android directory tree; null when it is gone or its grant was revoked. The framework finds
 * a name only by listing its directory, so each listing is cached and kept current. Operations
 * are serialized, which keeps two of them from creating the same directory.
 */
export const openDocumentTreeDirectory = async (
  documentTree: DocumentTree,
  treeUri: string,
): Promise<ExternalDirectory | null> => {
  const root = await documentTree.getRootDirectory(treeUri);
  if (!root) {
    return null;
  }
  const listingsByUri = new Map<string, Listing>();
  const mutex = new Mutex();

  const loadListing = async ({uri}: TreeDocument): Promise<Listing> => {
    const documents = await documentTree.listDocuments(uri);
    const listing = new Map(documents.map(child => [child.name, child]));
    listingsByUri.set(uri, listing);
    return listing;
  };

  const getListing = async (directory: TreeDocument): Promise<Listing> =>
    listingsByUri.get(directory.uri) ?? loadListing(directory);

  const findDocument = async (path: string): Promise<TreeDocument | null> => {
    if (path === '') {
      return root;
    }
    const parent = await findDocument(getParentPath(path));
    return (
      (parent && (await getListing(parent)).get(getFileName(path))) ?? null
    );
  };

  const createDocument = async (
    path: string,
    isDirectory: boolean,
  ): Promise<TreeDocument> => {
    const parentPath = getParentPath(path);
    const parent =
      (await findDocument(parentPath)) ??
      (await createDocument(parentPath, true));
    const listing = await getListing(parent);
    const name = getFileName(path);
    const created = await documentTree.createDocument(
      parent.uri,
      name,
      isDirectory,
    );
    if (created.name !== name) {
      listingsByUri.delete(parent.uri);
      await documentTree.deleteDocument(created.uri);
      throw new Error(
        `The provider renamed a new document: path=${path}, actualName=${created.name}`,
      );
    }
    listing.set(name, created);
    return created;
  };

  const removeDocument = async (path: string): Promise<void> => {
    const existing = await findDocument(path);
    const parent = await findDocument(getParentPath(path));
    if (!existing || !parent) {
      return;
    }
    await documentTree.deleteDocument(existing.uri);
    (await getListing(parent)).delete(existing.name);
    // A provider can reuse the URIs of the directory and its descendants.
    if (listingsByUri.has(existing.uri)) {
      listingsByUri.clear();
    }
  };

  return {
    name: root.name,
    listNames: path =>
      mutex.runExclusive(async () => {
        const directory = await findDocument(path);
        return directory
          ? Array.from((await loadListing(directory)).keys())
          : [];
      }),
    getFileSize: path =>
      mutex.runExclusive(async () => (await findDocument(path))?.size ?? null),
    copyFromLocal: (localPath, path) =>
      mutex.runExclusive(async () => {
        // Not every provider truncates a document that is opened for writing.
        await removeDocument(path);
        const created = await createDocument(path, false);
        created.size = await documentTree.copyDocument(
          getFileUri(localPath),
          created.uri,
        );
      }),
    copyToLocal: (path, localPath) =>
      mutex.runExclusive(async () => {
        const source = await findDocument(path);
        if (!source) {
          throw new Error(`Document not found: path=${path}`);
        }
        await documentTree.copyDocument(source.uri, getFileUri(localPath));
      }),
    remove: path => mutex.runExclusive(() => removeDocument(path)),
    release: async () => listingsByUri.clear(),
  };
};
