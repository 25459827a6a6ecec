import isEqual from 'fast-deep-equal';
import { LIMITS } from '@/constants';
import type { Project } from '@/project/schema';

/** Whole projects rather than patches: edits share whatever they leave alone, so a step is small. */
export interface History {
  past: Project[];
  present: Project;
  future: Project[];
}

export const startHistory = (present: Project): History => ({
  past: [],
  present,
  future: [],
});

/** An edit that changes nothing is not a step. */
export const record = (history: History, next: Project): History =>
  isEqual(next, history.present)
    ? history
    : {
        past: [...history.past, history.present].slice(-LIMITS.undoSteps),
        present: next,
        future: [],
      };

export const undo = (history: History): History => {
  const { past, present, future } = history;
  return past.length === 0
    ? history
    : {
        past: past.slice(0, -1),
        present: past[past.length - 1],
        future: [present, ...future],
      };
};

export const redo = (history: History): History => {
  const { past, present, future } = history;
  return future.length === 0
    ? history
    : { past: [...past, present], present: future[0], future: future.slice(1) };
};
