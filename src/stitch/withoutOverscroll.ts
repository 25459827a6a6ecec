import { LONGEST_PULL } from './grid';
import type { Sheet } from './sheet';
import { showsNothingMore } from './showsNothingMore';
import type { Track } from './Track';
import type { Bars } from './types';

/** Within this many rows, a page's soft edges seem to stay put. */
const NEAREST_WITNESS = 4;

/** The place that the page sprang back to from one end, if it was pulled past it. */
const restingTop = (track: Track, bars: Bars, atEnd: boolean): number => {
  const { sheets, length, current } = track;
  const extreme = atEnd ? track.lowest : track.highest;
  const pulled = sheets.find(({ top }) => top === extreme);
  // A recording that opens or closes there shows the page at rest.
  const closes =
    extreme === current.top && (!track.interrupted || pulled?.held !== 0);
  if (!pulled || extreme === 0 || closes) return extreme;
  const pullOf = ({ top }: Sheet): number => Math.abs(top - extreme);
  const { backdrop } = track;
  const sprangTo = (rest: Sheet): boolean => {
    // Every witness adds chance matches, but a wallpaper shows only in part in each.
    const others = sheets.filter(
      (sheet) =>
        sheet === rest ||
        (pullOf(sheet) > NEAREST_WITNESS &&
          (backdrop || pullOf(sheet) < pullOf(rest))),
    );
    return showsNothingMore(pulled, rest, others, { bars, backdrop });
  };
  const rests = sheets
    .filter((sheet) => sheet.held > 0 || sheet.top === 0 || sheet === current)
    .filter(
      (sheet) => pullOf(sheet) > 0 && pullOf(sheet) < LONGEST_PULL * length,
    )
    .sort((a, b) => pullOf(a) - pullOf(b));
  return rests.slice(0, 2).find(sprangTo)?.top ?? extreme;
};

/** A track's sheets, less those that show the empty space beyond an end of the page. */
export const withoutOverscroll = (track: Track, bars: Bars): Sheet[] => {
  const highest = restingTop(track, bars, false);
  const lowest = restingTop(track, bars, true);
  const inside = track.sheets.filter(
    ({ top }) => top >= highest && top <= lowest,
  );
  return inside.length > 0 ? inside : track.sheets;
};
