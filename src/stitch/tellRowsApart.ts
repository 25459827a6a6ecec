import { sameEdge, type Changes } from './findChanges';
import { COLUMNS, GRAIN, RIM, USUAL_BAR } from './grid';
import type { Pace } from './pacer';
import { proposeShifts } from './proposeShifts';
import { refineShift } from './refineShift';
import { softError } from './softError';
import { weighShift, type Evidence } from './weighShift';

/** One for each row of a list that could be on screen, in both directions. */
const MOST_SHIFTS = 32;
/** Shifts with less of the leader's votes than this do not line the rows up at all. */
const VOTE_SHARE = 0.02;
/** A page moves less than this share of the screen from one frame to the next. */
export const FURTHEST = 0.45;
/** A landmark tells two shifts apart if it fits one this much better, summed over three rows. */
const TELLING = 2 * GRAIN;
/** About half a digit. */
const FEWEST_WINS = 4;
/** How many landmarks must speak for the winner for each that speaks against it. */
const MARGIN = 2;

/** A landmark that a shift puts under a bar, or under something else that stood still. */
const [UNSEEN, HIDDEN] = [-1, -2];

/** For each of the later frame's moving landmarks, how far off it is under a shift. */
const errorsUnder = ({ a, b, screen }: Changes, shift: number): Int16Array => {
  const { abs } = Math;
  const [ours, theirs, row] = [b.strip.grey, a.strip.grey, COLUMNS];
  const offset = Math.floor(shift) * row;
  const first = Math.max(RIM, Math.round(USUAL_BAR * screen)) * row;
  const end = screen * row - first;
  const errors = new Int16Array(b.moving.length).fill(UNSEEN);
  for (let i = 0, n = errors.length; i < n; i++) {
    const cell = b.moving[i];
    const there = cell + offset;
    if (cell < first || cell >= end || there < first || there >= end) continue;
    const error = softError(ours, theirs, cell, shift);
    const hidden =
      error > TELLING &&
      abs(theirs[there] - a.strip.ground) > GRAIN &&
      sameEdge(theirs, ours, there, 0);
    errors[i] = hidden ? HIDDEN : error;
  }
  return errors;
};

const fitsMost = (errors: Int16Array): boolean => {
  const seen = errors.filter((error) => error !== UNSEEN);
  const fitting = seen.filter((error) => error >= 0 && error <= 2 * TELLING);
  return fitting.length >= 2 * FEWEST_WINS && 2 * fitting.length > seen.length;
};

/** The landmarks that fit only one of two shifts, and those that fit neither. */
const duel = (
  ours: Int16Array,
  theirs: Int16Array,
): { wins: number; losses: number; neither: number } => {
  let [wins, losses, neither] = [0, 0, 0];
  for (let i = 0, n = ours.length; i < n; i++) {
    const own = ours[i];
    const other = theirs[i];
    if (own < 0 || other < 0) continue;
    if (other > 2 * own + TELLING) wins++;
    else if (own > 2 * other + TELLING) losses++;
    else if (own > 2 * TELLING) neither++;
  }
  return { wins, losses, neither };
};

/**
 * Compression spoils look-alike rows about as much as a wrong digit does, so the totals of their
 * shifts are too close to call. Two shifts at a time, only the landmarks that they disagree on count.
 */
export const tellRowsApart = async (
  changes: Changes,
  pace: Pace,
): Promise<Evidence | undefined> => {
  const { a, b, screen } = changes;
  const proposals = proposeShifts(a, b, MOST_SHIFTS);
  if (proposals.length === 0) return undefined;
  const shifts = [{ shift: 0, votes: 0, errors: errorsUnder(changes, 0) }];
  for (const { shift: rough, votes } of proposals) {
    if (votes < VOTE_SHARE * proposals[0].votes) break;
    if (Math.abs(rough) > FURTHEST * screen) continue;
    await pace();
    const shift = refineShift(a.strip, b, rough);
    shifts.push({ shift, votes, errors: errorsUnder(changes, shift) });
  }
  const winner = shifts.reduce((best, other) => {
    const { wins, losses } = duel(best.errors, other.errors);
    return losses > wins ? other : best;
  });
  if (winner.shift === 0 || !fitsMost(winner.errors)) return undefined;
  for (const other of shifts) {
    if (Math.abs(other.shift - winner.shift) <= 2) continue;
    await pace();
    const { wins, losses, neither } = duel(winner.errors, other.errors);
    if (wins < FEWEST_WINS + MARGIN * (losses + neither)) return undefined;
  }
  return weighShift(changes, winner);
};
