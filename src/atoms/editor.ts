import { atom } from 'jotai';
import { mapLive } from '@/atoms/live';
import { oncePerFrame } from '@/helpers/oncePerFrame';
import { applyEdit } from '@/project/applyEdit';
import type { History } from '@/project/history';
import { record, redo, undo } from '@/project/history';
import { layoutProject } from '@/project/layoutProject';
import type { Edit, Project } from '@/project/schema';

/** The open project's history. It is dropped once no screen shows it. */
export const historyAtom = atom<History | null>(null);
historyAtom.onMount = (set) => () => set(null);

export const openProjectAtom = atom((get) => get(historyAtom)?.present ?? null);

/** The open project with the edit under the finger. Its annotations have not been carried along: see `draftIn`. */
export const draftAtom = atom<Project | null>(null);
export const draftLayoutAtom = mapLive(draftAtom, layoutProject);

const previews = oncePerFrame();

/** Shows an edit without recording it. Each one replaces the last, so a whole drag is one step. */
export const previewEditAtom = atom(null, (get, set, edit: Edit) =>
  previews.run(() => {
    const project = get(openProjectAtom);
    if (project) set(draftAtom, edit(project));
  }),
);

const dropDraftAtom = atom(null, (_get, set) => {
  previews.cancel();
  set(draftAtom, null);
});

const stepAtom = atom(null, (get, set, step: (history: History) => History) => {
  const history = get(historyAtom);
  set(dropDraftAtom);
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

const selectedAtom = atom<Selection | null>(null);

/** A new selection can take away the handle under a finger, whose drag would then never end. */
export const selectionAtom = atom(
  (get) => get(selectedAtom),
  (_get, set, selection: Selection | null) => {
    set(dropDraftAtom);
    set(selectedAtom, selection);
  },
);
selectionAtom.onMount = (set) => () => set(null);
