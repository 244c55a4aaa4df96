/** Skips empty parts, so that `''` can stand for a root. */
export const joinPath = (...parts: string[]): string =>
  parts.filter(part => part !== '').join('/');

/** `''` for a path with one segment. */
export const getParentPath = (path: string): string =>
  path.slice(0, Math.max(path.lastIndexOf('/'), 0));

export const getFileName = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);

export const getFileUri = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const parseFileUri = (uri: string): string =>
  decodeURIComponent(uri.replace(/^file:\/\//, '').replace(/\/$/, ''));
