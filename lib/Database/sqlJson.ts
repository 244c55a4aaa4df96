/** An SQL expression that yields JSON `true` or `false`, where SQLite would yield 1 or 0. */
export const buildJsonBoolean = (condition: string): string =>
  `json(iif(${condition}, 'true', 'false'))`;

/** The `'name', name` argument pairs of `json_object` for columns that keep their names. */
export const buildJsonMembers = (columns: readonly string[]): string =>
  columns.map(column => `'${column}', ${column}`).join(', ');
