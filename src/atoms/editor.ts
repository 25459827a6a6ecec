import { atom } from 'jotai';
import { applyEdit } from '@/project/applyEdit';
import type { History } from '@/project/history';
import { record, redo, undo } from '@/project/history';
import type { Edit, Project } from '@/project/schema';

/** The open project's history. It is dropped once no screen shows it. */
export const historyAtom = atom<History | null>(null);
historyAtom.onMount = (set) => () => set(null);

/** The project as it would be if the finger let go now. */
const draftAtom = atom<Project | null>(null);
draftAtom.onMount = (set) => () => set(null);

export const draggingAtom = atom((get) => get(draftAtom) !== null);

export const openProjectAtom = atom(
  (get) => get(draftAtom) ?? get(historyAtom)?.present ?? null,
);

/** Shows an edit without recording it. Each one replaces the last, so a whole drag is one step. */
export const previewEditAtom = atom(null, (get, set, edit: Edit) => {
  const history = get(historyAtom);
  if (history) set(draftAtom, applyEdit(history.present, edit));
});

const stepAtom = atom(null, (get, set, step: (history: History) => History) => {
  const history = get(historyAtom);
  set(draftAtom, null);
  if (history) set(historyAtom, step(history));
});

export const applyEditAtom = atom(null, (_get, set, edit: Edit) =>
  set(stepAtom, (history) => record(history, applyEdit(history.present, edit))),
);

export const undoAtom = atom(
  (get) => Boolean(get(historyAtom)?.past.length),
  (_get, set) => set(stepAtom, undo),
);

export const redoAtom = atom(
  (get) => Boolean(get(historyAtom)?.future.length),
  (_get, set) => set(stepAtom, redo),
);

/** An item, the seam before it, or an annotation. */
export interface Selection {
  kind: 'item' | 'seam' | 'mark';
  id: string;
}

export const selectionAtom = atom<Selection | null>(null);
selectionAtom.onMount = (set) => () => set(null);
