import type { Comparison } from './compareStrips';
import type { Changes } from './findChanges';
import { doubtOf } from './judgeShifts';
import { isFractional } from './refineShift';
import type { Evidence } from './weighShift';

/** Part of the screen's length, in shares of it. */
export interface Span {
  from: number;
  to: number;
}

/** What happened between two frames. `closer` asks for a frame in between. */
export type Step =
  | { kind: 'moved'; evidence: Evidence; span: Span; backdrop: boolean }
  | { kind: 'changed'; span: Span }
  | { kind: 'still' }
  | { kind: 'closer' }
  | { kind: 'lost' };

/** What is known when a step is judged. */
export interface Context {
  /** Seconds between the two frames. */
  gap: number;
  /** Whether there may be another frame between them. */
  canSplit: boolean;
  /** Rows a second, over the step before. */
  speed: number;
  /** Whether the page has so far moved by whole rows, as it does unless the video was scaled. */
  wholeRows?: boolean;
  /** Where the screen last scrolled. */
  viewport?: Span;
  /** Where it has been seen to change without scrolling, in this pause. */
  animated?: Span;
}

/** A longer jump, in screens, leaves some rows seen only once, perhaps under a button. */
const LONGEST_JUMP = 0.45;
/** Frames this close, in seconds, show the same page unless it was replaced outright. */
const BRIEF = 0.13;
/** A page cannot leave the screen this quickly, so what did not scroll by then changed in place. */
const INSTANT = 0.04;
/** A change over this much of the viewport is another page. */
const WHOLE_VIEWPORT = 0.85;
/** About two lines of text, as a share of the screen. */
const SLACK = 0.07;
/** A playing video can cast this much doubt on a true shift; a fading panel casts more. */
const MOST_DOUBT = 0.45;
/** A move of fewer rows than this is mostly blur in a scaled video, and too small to lose a line. */
const CREEP = 4;
/** With this much doubt it is no creep either, but a panel that dims the page. */
const FADED = 0.65;
/** How far, in screens, an unproven shift may be from what the speed foretold. */
const SURPRISE = 0.15;
/** A header that collapses and pins itself takes less of the viewport than this, in screens. */
const DEEPEST_PIN = 0.2;
/** In screens a second. */
const FASTEST_PAN = 0.2;
const FLAWLESS = 0.015;
/** Enough for a shift that both fits best and keeps the speed. */
const NEARLY_FLAWLESS = 0.03;
/** A move explains at least this share of what changed, where the rest of the page stood still. */
const EXPLAINED = 0.5;

const lengthOf = ({ from, to }: Span): number => to - from;

/** Among several possible shifts, the one that carries on at about the speed before. */
const likeliest = (
  { possible, changes }: Comparison,
  { gap, speed, canSplit }: Context,
): Evidence | undefined => {
  const best = possible.at(0);
  if (!best || gap > BRIEF) return undefined;
  const creeps =
    !canSplit && Math.abs(best.shift) < (doubtOf(best) < FADED ? CREEP : 1);
  if (doubtOf(best) > MOST_DOUBT && !creeps) return undefined;
  const rivals = possible.filter(
    (other) =>
      Math.abs(other.shift - best.shift) > 2 &&
      doubtOf(other) < 2 * doubtOf(best) &&
      3 * other.hits > best.hits,
  );
  const off = ({ shift }: Evidence): number => Math.abs(shift - speed * gap);
  if (rivals.length === 0) {
    const surprise = canSplit ? SURPRISE : 2 * SURPRISE;
    return off(best) < surprise * changes.screen ? best : undefined;
  }
  // Rows that are truly alike leave only the speed to go by.
  if (canSplit || gap > INSTANT) return undefined;
  const [nearest, next] = [best, ...rivals].sort((a, b) => off(a) - off(b));
  const allowed = nearest === best ? NEARLY_FLAWLESS : FLAWLESS;
  return doubtOf(best) <= allowed && 3 * off(nearest) < off(next)
    ? nearest
    : undefined;
};

/** A video moves by fractions where the page never has, or drifts below rows that used to scroll. */
const isVideo = (
  { shift }: Evidence,
  { held, from, screen }: Changes,
  { wholeRows, viewport, gap }: Context,
): boolean =>
  (wholeRows === true && isFractional(shift)) ||
  (viewport !== undefined &&
    held.above &&
    from > viewport.from + DEEPEST_PIN &&
    Math.abs(shift) < FASTEST_PAN * screen * gap);

/** A little noise on a page that stood still can match among look-alike rows. */
export const isChance = (
  { hits }: Evidence,
  { held, count }: Changes,
): boolean => held.among && hits < EXPLAINED * count;

/** A fade seems to shift every edge by part of a row. */
const isFade = (shift: number, sure: boolean): boolean =>
  Math.abs(shift) < 0.5 ||
  (!sure && Math.abs(shift) < 1 && isFractional(shift));

export const judgeStep = (comparison: Comparison, context: Context): Step => {
  const { count, held, from, to, screen, backdrop } = comparison.changes;
  const { canSplit, gap, viewport, animated } = context;
  if (count === 0) return { kind: 'still' };
  const span = { from, to };
  const unlikely = (evidence: Evidence): boolean =>
    gap <= INSTANT && isChance(evidence, comparison.changes);
  const fits = (evidence: Evidence): boolean =>
    !isVideo(evidence, comparison.changes, context) && !unlikely(evidence);
  const { sure, possible } = comparison;
  const fitting = { ...comparison, possible: possible.filter(fits) };
  const evidence =
    sure && fits(sure)
      ? sure
      : (likeliest(fitting, context) ??
        (canSplit || (sure && unlikely(sure)) ? undefined : sure));
  if (evidence && isFade(evidence.shift, evidence === sure))
    return { kind: 'changed', span };
  if (evidence) {
    const far = Math.abs(evidence.shift) > LONGEST_JUMP * screen;
    if (far && canSplit) return { kind: 'closer' };
    // A page that has barely moved passes for a wallpaper.
    const crept = Math.abs(evidence.shift) < CREEP;
    return { kind: 'moved', evidence, span, backdrop: backdrop && !crept };
  }
  const replaced =
    viewport &&
    !held.among &&
    lengthOf(span) > WHOLE_VIEWPORT * lengthOf(viewport);
  if ((held.above || held.among || held.below) && !replaced) {
    const known =
      animated && from > animated.from - SLACK && to < animated.to + SLACK;
    const slight = lengthOf(span) < SLACK;
    if (known || slight || gap <= INSTANT || !canSplit)
      return { kind: 'changed', span };
  }
  return { kind: canSplit ? 'closer' : 'lost' };
};
