import { follows } from './anchor';
import { FINEST_GAP, type Frame } from './Frame';
import type { Pace } from './pacer';
import { rigidShift } from './rigidShift';
import type { Track } from './Track';

/** A page goes no further than this many screens between two reads and back. */
const FURTHEST = 0.45;
/** A finger takes longer than this, in seconds, to bring a page back and stop it. */
const QUICKEST_RETURN = 0.13;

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
  const { axis, anchor, current } = track;
  const shift = await rigidShift(known.frame, frame, track, pace);
  if (!shift || !anchor) return undefined;
  const top = known.top + Math.round(shift);
  const strip = await frame.strip(axis);
  return follows(anchor, strip, top - current.top) ? top : undefined;
};

const isNearEnd = (track: Track, top: number, way: number): boolean =>
  (way > 0 ? track.lowest - top : top - track.highest) <=
  FURTHEST * track.length;

/** Near an end of the page, narrows in on the frame that went furthest, which may show rows that no other has. */
export const reachTurn = async (
  turn: Turn,
  track: Track,
  read: (seconds: number) => Promise<Frame>,
  pace: Pace,
): Promise<void> => {
  const { way } = turn;
  if (!isNearEnd(track, turn.top, way)) return;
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

/** A page that seems to have stopped may have gone further between two reads, and come back. */
export const lookAroundStop = async (
  stop: Turn,
  track: Track,
  read: (seconds: number) => Promise<Frame>,
  pace: Pace,
): Promise<void> => {
  const { frame, top, way } = stop;
  if (!isNearEnd(track, top, way)) return;
  for (const side of ['from', 'to'] as const) {
    if (Math.abs(stop[side] - frame.seconds) < QUICKEST_RETURN) continue;
    const between = await read((stop[side] + frame.seconds) / 2);
    const found = await topOf(between, stop, track, pace);
    if (found === undefined || way * (found - top) <= 0) continue;
    track.add(await between.strip(track.axis), between.seconds, found);
    const turn = { ...stop, frame: between, top: found };
    return reachTurn(
      { ...turn, [side === 'from' ? 'to' : 'from']: frame.seconds },
      track,
      read,
      pace,
    );
  }
};
