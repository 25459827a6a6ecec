export const LIMITS = {
  minPhotos: 2,
  maxPhotos: 50,
  maxItems: 200,
  webShots: 40,
  nameLength: 60,
  spacing: 100,
  borderWidth: 40,
  cornerRadius: 60,
  /** Of the smaller neighbour. */
  overlapShare: 0.9,
  undoSteps: 50,
  inputPixels: 200_000_000,
  outputSide: 20_000,
  outputPixels: 60_000_000,
  webpSide: 16_383,
  minQuality: 50,
  maxQuality: 100,
  videoSeconds: 600,
  minInterval: 0.5,
  maxInterval: 5,
  minPieces: 2,
  maxPieces: 20,
  /** Between a guide and its neighbours. */
  guideGap: 50,
} as const;

/** Screenshots, even a tablet's, stay under this and need no working copies. */
export const BIG_PIXELS = 6_000_000;

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export type Space = keyof typeof SPACE;

export const RADIUS = { sm: 8, md: 14, pill: 999 } as const;

export const TYPE_SIZE = {
  display: 28,
  title: 20,
  body: 16,
  caption: 13,
} as const;

/** The most that text grows with the system's setting: in a page, in a dock, and in a bar of one line. */
export const TEXT_GROWTH = { page: 2, dock: 1.5, bar: 1.2 } as const;

export const FONT = {
  heading: 'Signika_600SemiBold',
  body: 'Roboto_400Regular',
  strong: 'Roboto_500Medium',
} as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_SIZE = 44;

/** Text and controls stop widening here, on tablets. */
export const COLUMN_WIDTH = 640;
