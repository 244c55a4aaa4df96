/** The segments of the storage bar. They differ from each other in every palette and appearance. */
export const STORAGE_COLORS = {
  video: '#3b82f6',
  gif: '#d946ef',
  image: '#f59e0b',
  thumbnails: '#84cc16',
  snapshots: '#14b8a6',
  database: '#8b5cf6',
  keptMedia: '#f43f5e',
  corruptDatabases: '#78716c',
} as const;
