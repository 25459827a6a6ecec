import type { Changes } from './findChanges';
import { COLUMN_BITS, COLUMNS, DEEPEST_BAR, GRAIN, USUAL_BAR } from './grid';
import { flatAt, outlineOf, STEP, type Brink } from './outline';
import { isFractional, refineShift } from './refineShift';
import { softError } from './softError';

/** A video drifts against its page by less than this share of the screen between two frames. */
export const FASTEST_DRIFT = 0.1;

/** Most steps are plainly the page's, which this many landmarks show. */
const GLANCE = 100;
/** At most this many brinks are tried under every shift. */
const SAMPLE = 150;
/** About half of one edge of a video. */
const FEWEST_HITS = 12;
/** How many times as much of the outline must follow another shift. */
const MARGIN = 3;
/** Two measures of one shift differ by less of a row than this. */
const NOISE = 0.25;
/** A picture has fewer brinks than this for each landmark. */
const IN_A_PICTURE = 0.05;

/** Compression and scaling blur a brink, so the shift that is on trial is judged kindly. */
const countFollowing = (
  { a, b }: Changes,
  outline: Brink[],
  shift: number,
): number =>
  outline.filter(
    ({ cell }) => softError(b.strip.grey, a.strip.grey, cell, shift) <= STEP,
  ).length;

const countHits = ({ a }: Changes, outline: Brink[], rows: number): number => {
  let hits = 0;
  for (let i = 0, n = outline.length; i < n; i++) {
    const { cell, inward, grey } = outline[i];
    const off = flatAt(a.strip.grey, cell + rows * COLUMNS, inward) - grey;
    if (off <= GRAIN && off >= -GRAIN) hits++;
  }
  return hits;
};

/** The whole shift near `shift` that most of `outline` follows, if far more does than follows `shift`. */
const bestNear = (
  changes: Changes,
  outline: Brink[],
  shift: number,
): number | undefined => {
  const following = countFollowing(changes, outline, shift);
  let most = Math.max(FEWEST_HITS, MARGIN * following);
  if (most >= outline.length) return undefined;
  let found: number | undefined;
  for (let drift = 0; drift < FASTEST_DRIFT * changes.screen; drift++) {
    for (const rows of [Math.round(shift) - drift, Math.round(shift) + drift]) {
      // Buttons keep their place whatever the page does.
      if (rows === 0) continue;
      const hits = countHits(changes, outline, rows);
      if (hits > most) [found, most] = [rows, hits];
    }
  }
  return found;
};

/** From one frame to the next a video drifts by part of a row, which makes a whole shift look scaled. */
const wholeNear = (
  { a, b }: Changes,
  outline: Brink[],
  shift: number,
): number | undefined => {
  if (!isFractional(shift) || outline.length < FEWEST_HITS) return undefined;
  const moving = Int32Array.from(outline, ({ cell }) => cell);
  const own = refineShift(a.strip, { ...b, moving }, Math.round(shift));
  const differs = Math.abs(own - shift) > NOISE && Math.abs(own - shift) < 1;
  return differs && !isFractional(own) ? Math.round(own) : undefined;
};

/** A bar is a flat area too, and ends toward the middle of the screen. */
const mayBeABar = ({ cell, inward }: Brink, screen: number): boolean => {
  const row = cell >> COLUMN_BITS;
  return (inward < 0 ? row : screen - row) < DEEPEST_BAR * screen;
};

/** Whether only a picture moved, and slowly, beside detail that stood still. */
const pageStood = (
  changes: Changes,
  outline: Brink[],
  shift: number,
): boolean => {
  const { b, held, screen } = changes;
  if (!held.above && !held.below) return false;
  if (Math.abs(shift) > FASTEST_DRIFT * screen) return false;
  const inner = outline.filter((brink) => !mayBeABar(brink, screen));
  return (
    countFollowing(changes, outline, shift) < IN_A_PICTURE * b.moving.length &&
    countFollowing(changes, inner, shift) <= countHits(changes, inner, 0)
  );
};

/**
 * A video that pans can hold most of the detail, but its edges and the text around it move with the
 * page. Gives their shift if they clearly did not move by `shift`.
 */
export const outlineShift = (
  changes: Changes,
  shift: number,
): number | undefined => {
  const { b, screen } = changes;
  const from = USUAL_BAR * screen + Math.max(0, -shift);
  const to = (1 - USUAL_BAR) * screen - Math.max(0, shift);
  const glance = outlineOf(b, from, to, Math.ceil(b.moving.length / GLANCE));
  const plain =
    countFollowing(changes, glance, shift) >
    Math.max(FEWEST_HITS, glance.length / 2);
  if (plain && !isFractional(shift)) return undefined;
  const all = outlineOf(b, from, to, 1);
  if (pageStood(changes, all, shift)) return 0;
  const inner = all.filter((brink) => !mayBeABar(brink, screen));
  const stride = Math.ceil(inner.length / SAMPLE);
  const outline = inner.filter((_, index) => index % stride === 0);
  return (
    bestNear(changes, outline, shift) ?? wholeNear(changes, outline, shift)
  );
};
