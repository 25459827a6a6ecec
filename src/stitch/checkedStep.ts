import type { Comparison } from './compareStrips';
import { doubtOf } from './judgeShifts';
import { isChance, judgeStep, type Context, type Step } from './judgeStep';
import { outlineShift } from './outlineShift';
import type { Pace } from './pacer';
import { FURTHEST, tellRowsApart } from './tellRowsApart';

/** The least doubt in a winner, and the most in its rival, that make a close call. */
const CLOSE_CALL = { winner: 0.01, scaled: 0.02, rival: 0.2 };
/** How far, in screens, a close call may be from what the speed foretold. */
const SURPRISE = 0.02;

/** Whether a list of look-alike rows could have misled the judgement of a step. */
const mayBeMisled = (
  step: Step,
  { possible, changes }: Comparison,
  { speed, gap, wholeRows }: Context,
): boolean => {
  switch (step.kind) {
    case 'closer':
      return false;
    case 'lost':
      return possible.length > 1;
    // A list that moved by a whole number of its rows differs only in the digits.
    case 'still':
      return true;
    case 'changed':
      return changes.held.among || changes.backdrop;
    case 'moved': {
      const { shift } = step.evidence;
      const rivalled = possible.some(
        (other) =>
          Math.abs(other.shift - shift) > 2 &&
          doubtOf(other) < CLOSE_CALL.rival,
      );
      // In a scaled video, the wrong row may be the only one that happens to lie on whole pixels.
      const least = rivalled
        ? CLOSE_CALL.winner
        : wholeRows
          ? Infinity
          : CLOSE_CALL.scaled;
      return (
        doubtOf(step.evidence) > least &&
        Math.abs(shift - speed * gap) > SURPRISE * changes.screen
      );
    }
  }
};

/** Judges a step, and looks again at the digits where rows look alike. */
export const checkedStep = async (
  comparison: Comparison,
  context: Context,
  pace: Pace,
): Promise<Step> => {
  const step = judgeStep(comparison, context);
  if (!mayBeMisled(step, comparison, context)) return step;
  const { changes } = comparison;
  const evidence = await tellRowsApart(changes, pace);
  const unsettled: Step = { kind: context.canSplit ? 'closer' : 'lost' };
  if (
    !evidence ||
    isChance(evidence, changes) ||
    outlineShift(changes, evidence.shift) !== undefined
  ) {
    if (step.kind !== 'moved') return step;
    const guessed = context.canSplit && !comparison.sure;
    const leapt = Math.abs(step.evidence.shift) > FURTHEST * changes.screen;
    return guessed || leapt ? unsettled : step;
  }
  if (
    step.kind === 'moved' &&
    Math.abs(step.evidence.shift - evidence.shift) <= 2
  )
    return step;
  if (context.canSplit) return unsettled;
  const span = context.viewport ?? { from: changes.from, to: changes.to };
  return { kind: 'moved', evidence, span, backdrop: false };
};
