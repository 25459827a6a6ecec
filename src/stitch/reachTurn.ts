import { follows } from './anchor';
import { checkedStep } from './checkedStep';
import { compareStrips, QUICK } from './compareStrips';
import { FINEST_GAP, type Frame } from './Frame';
import type { Pace } from './pacer';
import type { Track } from './Track';

/** A page goes no further than this many screens between two reads and back. */
const FURTHEST = 0.45;

/** Where a scroll turned back. */
export interface Turn {
  /** The furthest frame that was read, and its place on the page. */
  frame: Frame;
  top: number;
  /** 1 if the scroll had been going down the page, -1 if up. */
  way: number;
  /** The times of the reads before and after it. */
  from: number;
  to: number;
}

/** Where `frame` lies on the page, if that is beyond doubt. */
const topOf = async (
  frame: Frame,
  known: Turn,
  track: Track,
  pace: Pace,
): Promise<number | undefined> => {
  const { axis, anchor, current, wholeRows } = track;
  const [a, b] = [await known.frame.strip(axis), await frame.strip(axis)];
  const gap = Math.abs(frame.seconds - known.frame.seconds);
  const step = await checkedStep(
    await compareStrips(a, b, QUICK, pace),
    { gap, canSplit: true, speed: 0, wholeRows },
    pace,
  );
  if (step.kind !== 'moved') return undefined;
  const top = known.top + Math.round(step.evidence.shift);
  return anchor && follows(anchor, b, top - current.top) ? top : undefined;
};

/** Near an end of the page, narrows in on the frame that went furthest, which may show rows that no other has. */
export const reachTurn = async (
  turn: Turn,
  track: Track,
  read: (seconds: number) => Promise<Frame>,
  pace: Pace,
): Promise<void> => {
  const { way } = turn;
  const end = way > 0 ? track.lowest : track.highest;
  if (way * (end - turn.top) > FURTHEST * track.length) return;
  let best = turn;
  for (;;) {
    const { seconds } = best.frame;
    const side = seconds - best.from > best.to - seconds ? 'from' : 'to';
    if (Math.abs(best[side] - seconds) <= FINEST_GAP) return;
    const frame = await read((best[side] + seconds) / 2);
    const top = await topOf(frame, turn, track, pace);
    if (top !== undefined)
      track.add(await frame.strip(track.axis), frame.seconds, top);
    best =
      top !== undefined && way * (top - best.top) > 0
        ? { ...best, frame, top, [side === 'from' ? 'to' : 'from']: seconds }
        : { ...best, [side]: frame.seconds };
  }
};
