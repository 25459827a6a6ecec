import type { Changes } from './findChanges';
import { COLUMNS, DEEPEST_BAR, RIM, USUAL_BAR } from './grid';
import { doubtOf } from './judgeShifts';
import { outlineShift } from './outlineShift';
import { sharesBars } from './sharesBars';
import { softError } from './softError';
import type { Strip } from './strip';
import type { Evidence } from './weighShift';

/**
 * Landmarks that moved in the last scroll, and so are known to be page. They tell the page from a
 * keyboard, a sheet or a panel that slides over it, which two frames alone cannot.
 */
export interface Anchor {
  strip: Strip;
  cells: number[];
}

const SAMPLE = 200;
/** This share of any page's landmarks may be found on another by chance. */
const CHANCE = 0.15;
/** Fewer landmarks than this prove nothing. */
const FEW = 8;
/** A shift with less doubt than this explains the whole screen, and leaves no room for a second. */
const LEAVES_NOTHING = 0.015;

const isAt = (
  { grey }: Strip,
  other: Strip,
  cell: number,
  shift: number,
): boolean => {
  const contrast = Math.abs(
    grey[cell - 2 * COLUMNS] - grey[cell + 2 * COLUMNS],
  );
  return softError(grey, other.grey, cell, shift) <= 8 + contrast / 2;
};

/** What followed `shift` from one screen to the next, and what may have come from under a bar. */
export const anchorOf = ({ a, b }: Changes, shift: number): Anchor => {
  const { strip, moving } = b;
  const stride = Math.ceil(moving.length / SAMPLE);
  const cells: number[] = [];
  for (let i = 0; i < moving.length; i += stride) {
    const was = (moving[i] / COLUMNS + shift) / strip.length;
    const entered = (shift > 0 ? 1 - was : was) < DEEPEST_BAR;
    if (entered || isAt(strip, a.strip, moving[i], shift))
      cells.push(moving[i]);
  }
  return { strip, cells };
};

export const standsStill = (anchor: Anchor, strip: Strip): boolean =>
  anchor.cells.filter((cell) => isAt(anchor.strip, strip, cell, 0)).length >
  2 * CHANCE * anchor.cells.length;

/** Whether the page moved by `shift` to `strip`, and not by `rival` or out of sight. */
export const follows = (
  anchor: Anchor,
  strip: Strip,
  shift: number,
  rival = 0,
): boolean => {
  const first = Math.max(RIM, USUAL_BAR * strip.length);
  let [seen, found, lead] = [0, 0, 0];
  for (const cell of anchor.cells) {
    const row = cell / COLUMNS - shift;
    if (row < first || row > strip.length - first) continue;
    const ours = Number(isAt(anchor.strip, strip, cell, -shift));
    seen++;
    found += ours;
    lead += ours - Number(isAt(anchor.strip, strip, cell, -rival));
  }
  return seen < FEW || (found >= CHANCE * seen && lead > -CHANCE * seen);
};

/** A keyboard can slide away at one speed while the page scrolls at another, and have more detail. */
export const pagesMove = (
  anchor: Anchor,
  changes: Changes,
  best: Evidence,
  possible: Evidence[],
): Evidence =>
  possible
    .slice(0, 2)
    .find(
      ({ shift }) =>
        doubtOf(best) > LEAVES_NOTHING &&
        Math.abs(shift) >= 1 &&
        Math.abs(shift - best.shift) > 2 &&
        !follows(anchor, changes.b.strip, best.shift, shift) &&
        follows(anchor, changes.b.strip, shift) &&
        outlineShift(changes, shift) === undefined,
    ) ?? best;

/** Whether the page and its bars have both gone, perhaps by fading a little in each frame. */
export const hasGone = (anchor: Anchor, strip: Strip): boolean =>
  !standsStill(anchor, strip) && !sharesBars(anchor.strip, strip);
