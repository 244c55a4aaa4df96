import fs from 'node:fs';
import {basename} from 'node:path';
import {fileURLToPath} from 'node:url';

export const TREE_URI = 'content://provider/tree/1';

/** DocumentTreeModule.kt over a directory. As the local storage provider does, it renames a taken name. */
export const createDocumentTree = (rootPath: string) => {
  const getPath = uri =>
    uri.startsWith('file:') ? fileURLToPath(uri) : atob(uri.slice(10));
  const readDocument = path => ({
    uri: `content://${btoa(path)}`,
    name: basename(path),
    size: fs.statSync(path).size,
  });

  return {
    getRootDirectory: jest.fn(async () => readDocument(rootPath)),
    listDocuments: jest.fn(async uri =>
      fs
        .readdirSync(getPath(uri))
        .map(name => readDocument(`${getPath(uri)}/${name}`)),
    ),
    createDocument: async (uri, name, isDirectory) => {
      const requestedPath = `${getPath(uri)}/${name}`;
      const path = fs.existsSync(requestedPath)
        ? `${requestedPath} (1)`
        : requestedPath;
      if (isDirectory) {
        fs.mkdirSync(path);
      } else {
        fs.writeFileSync(path, '');
      }
      return readDocument(path);
    },
    // Android 10 and later do not truncate a document that is opened with the mode "w".
    copyDocument: async (sourceUri, destinationUri) => {
      const bytes = fs.readFileSync(getPath(sourceUri));
      const path = getPath(destinationUri);
      fs.writeFileSync(path, bytes, {flag: fs.existsSync(path) ? 'r+' : 'w'});
      return bytes.length;
    },
    deleteDocument: async uri => fs.rmSync(getPath(uri), {recursive: true}),
  };
};
