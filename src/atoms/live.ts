import type { Atom } from 'jotai';
import { atom } from 'jotai';

/**
 * What a value would be if the finger let go now, and null while no drag changes it. Screens render
 * what is settled, and follow this with `useFollow`, `useShared` or `useReadout`.
 */
export type Live<Value> = Atom<Value | null>;

export const mapLive = <Whole, Part>(
  live: Live<Whole>,
  partOf: (whole: Whole) => Part | undefined,
): Live<Part> =>
  atom((get) => {
    const whole = get(live);
    return whole === null ? null : (partOf(whole) ?? null);
  });

/** Counts what fingers do that is no edit, so that chores can keep out of their way. */
export const movesAtom = atom(0);

export const noteMoveAtom = atom(null, (get, set) =>
  set(movesAtom, get(movesAtom) + 1),
);
