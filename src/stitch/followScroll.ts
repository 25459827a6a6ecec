import { clamp } from '@/helpers/clamp';
import type { Axis } from '@/helpers/geometry';
import { Follower } from './Follower';
import { Footing } from './Footing';
import { FINEST_GAP, Frame } from './Frame';
import type { Pace } from './pacer';
import { lookAroundStop, reachTurn } from './reachTurn';
import type { Track } from './Track';
import {
  LOOK_BACK_SECONDS,
  type FrameSource,
  type RecordingJob,
} from './types';

/** How far the page should move between two reads, in screens: each row is then seen two or three times. */
const STRIDE = 0.3;
/** The longest wait while the page moves, in seconds, so that a turn is not missed by much. */
const MOVING_STEP = 0.25;
/** Past this much vertical travel, in screens, the recording is not a sideways one. */
const SETTLED_TRAVEL = 1;

export interface Followed {
  tracks: Track[];
  framesRead: number;
  /** Where reading stopped, if the page had grown past any hope of fitting. */
  stoppedAt?: number;
}

const nextStep = ({ speed, track, lostFor }: Follower): number => {
  if (lostFor > 0) return clamp(lostFor / 2, 4 * FINEST_GAP, LOOK_BACK_SECONDS);
  if (speed === 0) return LOOK_BACK_SECONDS;
  return clamp(
    (STRIDE * track.length) / Math.abs(speed),
    FINEST_GAP,
    MOVING_STEP,
  );
};

/** Reads as few frames as it can: far apart while all is plain, and halfway back when in doubt. */
export const followScroll = async (
  source: FrameSource,
  job: RecordingJob,
  pace: Pace,
  onPlaced: (tracks: Track[]) => void,
): Promise<Followed> => {
  const end = Math.min(job.to, source.duration);
  let axes: Axis[] = ['vertical', 'horizontal'];
  let framesRead = 0;
  const read = (seconds: number): Promise<Frame> => {
    framesRead++;
    return Frame.read(source, seconds, axes, pace);
  };
  const follower = await Follower.start(await read(job.from), pace);
  const footing = new Footing(follower.last, follower.track, pace);
  /** Frames that were read but could not be placed yet, latest first. */
  const waiting: Frame[] = [];
  /** When the latest move began. */
  let movedFrom = job.from;
  while (follower.last.seconds < end) {
    const { last, speed, track: before } = follower;
    const { seconds } = last;
    const { top } = before.current;
    const frame =
      waiting.pop() ??
      (await read(Math.min(end, seconds + nextStep(follower))));
    // Through a long animation nothing will match however close it is, so look less and less closely.
    const { lostFor } = follower;
    const finest = lostFor > 0 ? 2 * FINEST_GAP + lostFor / 8 : FINEST_GAP;
    if (
      !(await follower.take(frame, frame.seconds - seconds > finest * 1.001))
    ) {
      waiting.push(frame, await read((seconds + frame.seconds) / 2));
      continue;
    }
    const { track, tracks } = follower;
    if (track === before && speed !== 0 && speed * follower.speed <= 0) {
      const turn = { frame: last, top, way: Math.sign(speed) };
      const between = { from: movedFrom, to: frame.seconds };
      const look = follower.speed === 0 ? lookAroundStop : reachTurn;
      await look({ ...turn, ...between }, track, read, pace);
    }
    if (track !== before || track.current.top !== top) movedFrom = seconds;
    await footing.check(frame, track, follower.strain);
    if (track.axis === 'vertical' && track.travel > SETTLED_TRAVEL) {
      axes = ['vertical'];
    }
    onPlaced(tracks);
    job.onProgress((frame.seconds - job.from) / (end - job.from));
    const screens = tracks.reduce((sum, { travel }) => sum + travel + 1, 0);
    if (screens > job.maxCuts + 2 && frame.seconds < end) {
      return { tracks, framesRead, stoppedAt: frame.seconds };
    }
    await pace();
  }
  return { tracks: follower.tracks, framesRead };
};
