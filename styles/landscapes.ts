export interface LandscapeColors {
  /** Top, then horizon. */
  sky: readonly [string, string];
  sun: string;
  /** Farthest first. */
  ridges: readonly [string, string, string, string];
}

/** Illustrations stand for photos, so they keep their colors in every theme. */
export const LANDSCAPES = {
  forest: {
    sky: ['#bfe0d6', '#f1f5df'],
    sun: '#ffffff',
    ridges: ['#a3cbbb', '#6ea896', '#3d7c6c', '#17463f'],
  },
  sunset: {
    sky: ['#3b2166', '#ff8f6b'],
    sun: '#fff1c9',
    ridges: ['#c4487a', '#8e2f6c', '#5a1f5c', '#2a1240'],
  },
  lavender: {
    sky: ['#9cc8ff', '#f3e6fb'],
    sun: '#ffffff',
    ridges: ['#c9b8f0', '#a488de', '#7c56c2', '#4c2a91'],
  },
  night: {
    sky: ['#061a33', '#1fb5a3'],
    sun: '#e6fff8',
    ridges: ['#16707a', '#0f4f61', '#0a3347', '#051b2b'],
  },
} as const satisfies Record<string, LandscapeColors>;
