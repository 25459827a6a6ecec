/** Strips have 32 columns: about one a character, which is enough to tell two digits apart. */
export const COLUMN_BITS = 5;
export const COLUMNS = 1 << COLUMN_BITS;

/** Scroll indicators run down the outer columns. */
export const isOuter = (column: number): boolean =>
  column === 0 || column === COLUMNS - 1;

/** More columns than a button or a date takes. */
export const WIDE = COLUMNS / 3;

/** An edge that crosses this many columns is a bar's own border. */
export const WHOLE_BREADTH = COLUMNS - 4;

/** Rows at each end of a strip that hold no landmark, so that its neighbours can always be read. */
export const RIM = 6;

/** Greys closer than this are one grey after compression. */
export const GRAIN = 8;

/** The share of the screen at each end where there is nearly always a bar. */
export const USUAL_BAR = 0.15;

/** The share of the screen at each end that bars, pinned strips and banners can reach. */
export const DEEPEST_BAR = 0.3;

/** A rubber band gives at most about this share of the screen. */
export const LONGEST_PULL = 0.45;

/** The share of the screen that holds the clock, which changes whatever the page does. */
export const STATUS_BAR = 0.06;
