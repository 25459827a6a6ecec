import type { Piece } from './chooseRows';
import { axisOf } from './chooseTracks';
import { cutsOf } from './layOutPage';
import { bottomOf, type Sheet } from './sheet';
import type { Track } from './Track';
import type { RecordingJob } from './types';

/** The preview gains a frame each time the page has grown by this many screens. */
const GROWTH = 0.4;

/** Each sheet gives way to the next in the middle of the rows that they share. */
const roughPieces = (sheets: Sheet[]): Piece[] => {
  const seam = (index: number): number =>
    Math.floor((bottomOf(sheets[index - 1]) + sheets[index].top) / 2);
  return sheets.map((sheet, index) => ({
    sheet,
    from: index === 0 ? sheet.top : seam(index),
    to: index === sheets.length - 1 ? bottomOf(sheet) : seam(index + 1),
  }));
};

/** Reports a rough page as it grows. A frame once reported stays, so that each is fetched once. */
export const growthReporter = ({
  onGrow,
}: RecordingJob): ((tracks: Track[]) => void) => {
  const shown = new WeakMap<Track, Sheet[]>();
  const grew = (track: Track): boolean => {
    const sheets = shown.get(track) ?? [track.sheets[0]];
    shown.set(track, sheets);
    const { current, length } = track;
    const above = sheets[0].top - current.top;
    const below = current.top - sheets[sheets.length - 1].top;
    if (Math.max(above, below) < GROWTH * length) return false;
    if (above > below) sheets.unshift(current);
    else sheets.push(current);
    return true;
  };
  return (all) => {
    if (!onGrow) return;
    const axis = axisOf(all);
    const tracks = all.filter((track) => track.axis === axis && track.scrolled);
    if (!tracks.map(grew).includes(true)) return;
    const pages = tracks.map((track) => ({
      pieces: roughPieces(shown.get(track) ?? []),
    }));
    const cuts = cutsOf(pages, () => 'doubtful');
    onGrow({
      axis,
      cuts: cuts.map(({ id, ...cut }) => ({ ...cut, seconds: id })),
    });
  };
};
