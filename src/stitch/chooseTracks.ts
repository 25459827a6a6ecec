import type { Axis } from '@/helpers/geometry';
import { barsOf } from './barVotes';
import { sharesBars } from './sharesBars';
import type { Track } from './Track';

/** A panel or an app that slides in travels less than this many screens; a page that is read, more. */
const DELIBERATE_TRAVEL = 1;

/** A keyboard or a sheet slides over less of the screen than this. */
const TALLEST_SHEET = 0.6;

/** In seconds, with some slack. */
const ONE_FRAME = 0.05;

const travelAlong = (tracks: Track[], axis: Axis): number =>
  tracks.reduce((sum, t) => sum + (t.axis === axis ? t.travel : 0), 0);

/** Sideways only if the page clearly went that way: pushing a new page also slides it sideways. */
export const axisOf = (tracks: Track[]): Axis => {
  const down = travelAlong(tracks, 'vertical');
  const sideways = travelAlong(tracks, 'horizontal');
  const slid = sideways <= DELIBERATE_TRAVEL && down > sideways / 4;
  return sideways > down && !slid ? 'horizontal' : 'vertical';
};

/** A panel or another app slides or fades in. A page that jumps does so in one frame, on the same ground. */
const jumps = (from: Track, to: Track): boolean =>
  Math.abs(to.since - from.current.id) < ONE_FRAME &&
  Math.abs(from.face.ground - to.face.ground) <= 1;

/** The tracks that belong in the picture: not the system panel or another app at either end. */
export const chooseTracks = (all: Track[]): Track[] => {
  const axis = axisOf(all);
  const along = all.filter((track) => track.axis === axis);
  const main = [...along].sort((a, b) => b.travel - a.travel).at(0);
  if (!main?.scrolled) return [];
  const tracks = along.filter(
    (track) => track === main || !track.floats || track.travel > TALLEST_SHEET,
  );
  const belongs = (track: Track): boolean =>
    track === main ||
    track.travel >= DELIBERATE_TRAVEL ||
    (track.lasted &&
      ((track.travel > TALLEST_SHEET && barsOf(track.votes).start > 0) ||
        [main.face, main.opening].some((one) => sharesBars(track.face, one)) ||
        jumps(main, track) ||
        jumps(track, main)));
  let [first, last] = [0, tracks.length - 1];
  while (!belongs(tracks[first])) first++;
  while (!belongs(tracks[last])) last--;
  return tracks.slice(first, last + 1);
};
