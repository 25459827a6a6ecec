import type { Axis } from '@/helpers/geometry';
import { sharesBars } from './sharesBars';
import type { Track } from './Track';

/** A panel or an app that slides in travels less than this many screens; a page that is read, more. */
const DELIBERATE_TRAVEL = 1;

const travelAlong = (tracks: Track[], axis: Axis): number =>
  tracks.reduce((sum, t) => sum + (t.axis === axis ? t.travel : 0), 0);

/** Sideways only if the page clearly went that way: pushing a new page also slides it sideways. */
export const axisOf = (tracks: Track[]): Axis => {
  const down = travelAlong(tracks, 'vertical');
  const sideways = travelAlong(tracks, 'horizontal');
  const slid = sideways <= DELIBERATE_TRAVEL && down > sideways / 4;
  return sideways > down && !slid ? 'horizontal' : 'vertical';
};

/** The tracks that belong in the picture: not the system panel or another app at either end. */
export const chooseTracks = (all: Track[]): Track[] => {
  const axis = axisOf(all);
  const tracks = all.filter((track) => track.axis === axis);
  const main = [...tracks].sort((a, b) => b.travel - a.travel).at(0);
  if (!main?.scrolled) return [];
  const belongs = (track: Track): boolean =>
    track === main ||
    track.travel >= DELIBERATE_TRAVEL ||
    sharesBars(track.strip, main.strip) ||
    sharesBars(track.strip, main.opening);
  let [first, last] = [0, tracks.length - 1];
  while (!belongs(tracks[first])) first++;
  while (!belongs(tracks[last])) last--;
  return tracks.slice(first, last + 1);
};
