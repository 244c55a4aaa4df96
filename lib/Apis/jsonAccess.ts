/*
 * X's replies have several schemas and omit members freely. These accessors take a dotted path and
 * never throw, so that one odd member costs that member and not the whole post.
 */

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Returns the value at the first of `paths` that holds one. */
export const getValue = (root: unknown, ...paths: string[]): unknown => {
  for (const path of paths) {
    const value = path
      .split('.')
      .reduce((node, key) => (isObject(node) ? node[key] : undefined), root);
    if (value !== undefined && value !== null) {
      return value;
    }
  }
  return undefined;
};

export const getString = (
  root: unknown,
  ...paths: string[]
): string | undefined => {
  const value = getValue(root, ...paths);
  return typeof value === 'string' ? value : undefined;
};

/** Reads a non-negative integer. X's data export writes numbers as strings. */
export const getInteger = (
  root: unknown,
  ...paths: string[]
): number | undefined => {
  const value = getValue(root, ...paths);
  const integer = typeof value === 'string' ? parseInt(value, 10) : value;
  return typeof integer === 'number' &&
    Number.isSafeInteger(integer) &&
    integer >= 0
    ? integer
    : undefined;
};

export const getArray = (root: unknown, ...paths: string[]): unknown[] => {
  const value = getValue(root, ...paths);
  return Array.isArray(value) ? value : [];
};

/** Returns every object and array in `root`. It does not recurse, so any depth is safe. */
export const listNestedObjects = (root: unknown): object[] => {
  const objects: object[] = isObject(root) ? [root] : [];
  for (let index = 0; index < objects.length; index++) {
    for (const member of Object.values(objects[index])) {
      if (isObject(member)) {
        objects.push(member);
      }
    }
  }
  return objects;
};
