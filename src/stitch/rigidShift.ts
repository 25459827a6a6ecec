import { checkedStep } from './checkedStep';
import { compareStrips, QUICK } from './compareStrips';
import type { Frame } from './Frame';
import type { Pace } from './pacer';
import { strainOf, STRETCHED } from './strain';
import type { Track } from './Track';

/** How far the page moved between two frames that are not neighbours, if that is beyond doubt and it kept its shape. */
export const rigidShift = async (
  known: Frame,
  frame: Frame,
  { axis, wholeRows }: Track,
  pace: Pace,
): Promise<number | undefined> => {
  if (!known.has(axis) || !frame.has(axis)) return undefined;
  const [a, b] = [await known.strip(axis), await frame.strip(axis)];
  const gap = Math.abs(frame.seconds - known.seconds);
  const comparison = await compareStrips(a, b, QUICK, pace);
  const step = await checkedStep(
    comparison,
    { gap, canSplit: true, speed: 0, wholeRows },
    pace,
  );
  if (step.kind === 'closer' || step.kind === 'lost') return undefined;
  const shift = step.kind === 'moved' ? step.evidence.shift : 0;
  return strainOf(comparison.changes, shift) > STRETCHED ? undefined : shift;
};
