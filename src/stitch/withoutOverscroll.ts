import { LONGEST_PULL } from './grid';
import type { Pace } from './pacer';
import type { Sheet } from './sheet';
import { showsNothingMore } from './showsNothingMore';
import type { Track } from './Track';
import type { Bars } from './types';

/** Within this many rows, a page's soft edges seem to stay put. */
const NEAREST_WITNESS = 4;

/** The place that the page sprang back to from one end, if it was pulled past it. */
const restingTop = async (
  track: Track,
  bars: Bars,
  atEnd: boolean,
  pace: Pace,
): Promise<number> => {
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
  for (const rest of rests.slice(0, 2)) {
    await pace();
    if (sprangTo(rest)) return rest.top;
  }
  return extreme;
};

/** A track's sheets, less those that show the empty space beyond an end of the page. */
export const withoutOverscroll = async (
  track: Track,
  bars: Bars,
  pace: Pace,
): Promise<Sheet[]> => {
  const highest = await restingTop(track, bars, false, pace);
  const lowest = await restingTop(track, bars, true, pace);
  const inside = track.sheets.filter(
    ({ top }) => top >= highest && top <= lowest,
  );
  return inside.length > 0 ? inside : track.sheets;
};
