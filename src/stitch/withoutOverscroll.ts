import { COLUMNS, GRAIN, isOuter, LONGEST_PULL } from './grid';
import { BAND, bottomOf, distanceFrom, type Sheet } from './sheet';
import type { Track } from './Track';
import type { Bars } from './types';

/** Android stretches the page instead, which passes for a scroll of up to this share. */
const LONGEST_STRETCH = 0.015;

/** Among this many other frames, all but this share of a wallpaper shows between the bubbles. */
const WALLPAPER_WITNESSES = 24;
const UNSEEN_SHARE = 0.01;

/** Whether a stretch of page shows nothing but background, or a wallpaper that others have there too. */
const isEmpty = (
  sheet: Sheet,
  from: number,
  to: number,
  others: Sheet[],
): boolean => {
  const { bands, firstBand } = sheet;
  const end = (Math.floor(to / BAND) - 1 - firstBand) * COLUMNS;
  const first = (Math.ceil(from / BAND) + 1 - firstBand) * COLUMNS;
  const allowed = others.length > 0 ? UNSEEN_SHARE * (end - first) : 0;
  let odd = 0;
  for (let cell = first; cell < end; cell++) {
    const column = cell % COLUMNS;
    if (isOuter(column)) continue;
    const grey = bands[cell];
    if (Math.abs(grey - bands[first + column]) <= GRAIN) continue;
    const seen = others.some(
      (other) => distanceFrom(other, cell, grey) <= 2 * GRAIN,
    );
    if (!seen && ++odd > allowed) return false;
  }
  return true;
};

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
  const others = sheets.filter(
    (sheet) => track.backdrop && pullOf(sheet) > LONGEST_PULL * length,
  );
  const sprangTo = (rest: Sheet): boolean => {
    if (pullOf(rest) < LONGEST_STRETCH * length) return true;
    const [from, to] = atEnd
      ? [bottomOf(rest) - bars.end, bottomOf(pulled) - bars.end]
      : [pulled.top + bars.start, rest.top + bars.start];
    return isEmpty(pulled, from, to, others.slice(0, WALLPAPER_WITNESSES));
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
