import { sameEdge } from './findChanges';
import { COLUMN_BITS, COLUMNS, STATUS_BAR, USUAL_BAR } from './grid';
import type { Strip } from './strip';

/** A title or a few icons. */
const FEWEST_LANDMARKS = 24;
/** Part of the zone is page, which need not agree. */
const SMALLEST_SHARE = 0.2;
/** The home indicator and Android's buttons are the same in every app. */
const SYSTEM_FOOT = 0.04;

/** Whether two strips look like screens of one app, wherever each is scrolled to. */
export const sharesBars = (a: Strip, b: Strip): boolean => {
  if (a.length !== b.length) return false;
  let [all, same] = [0, 0];
  for (let i = 0; i < a.landmarks.length; i++) {
    const cell = a.landmarks[i];
    const down =
      a.axis === 'vertical'
        ? (cell >> COLUMN_BITS) / a.length
        : (cell % COLUMNS) / COLUMNS;
    const inBar =
      (down > STATUS_BAR && down < USUAL_BAR) ||
      (down > 1 - USUAL_BAR && down < 1 - SYSTEM_FOOT);
    if (!inBar) continue;
    all++;
    if (sameEdge(a.grey, b.grey, cell, 0)) same++;
  }
  return same >= FEWEST_LANDMARKS && same >= SMALLEST_SHARE * all;
};
