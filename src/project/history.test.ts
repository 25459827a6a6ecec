import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createProject } from '@/project/createProject';
import { moveItem, setLook } from '@/project/edits/arrange';
import { record, redo, startHistory, undo } from '@/project/history';
import {
  anyEdits,
  anyNewProject,
  SEEDED,
} from '../../tests/support/arbitraryProjects';

const play = (project, edits) =>
  edits.reduce(
    (history, edit) => record(history, edit(history.present)),
    startHistory(project),
  );
const repeat = (step, history, times) =>
  times ? repeat(step, step(history), times - 1) : history;
const asset = { assetPath: 'a.png', width: 100, height: 200 };

test('undoing any run of edits restores the project, and redoing restores the edits', () => {
  fc.assert(
    fc.property(anyNewProject, anyEdits, (project, edits) => {
      const original = structuredClone(project);
      const played = play(project, edits);
      const undone = repeat(undo, played, edits.length);
      expect(undone.present).toEqual(original);
      expect(repeat(redo, undone, edits.length).present).toEqual(
        played.present,
      );
    }),
    SEEDED,
  );
});

test('keeps the last 50 steps', () => {
  const edits = Array.from({ length: 60 }, (_, n) =>
    setLook({ spacing: n + 1 }),
  );
  const undone = repeat(
    undo,
    play(createProject('photos', [asset]), edits),
    60,
  );
  expect(undone.present.spacing).toBe(10);
});

test('an edit that changes nothing is not a step, and a real one clears redo', () => {
  const project = createProject('photos', [asset, asset]);
  const history = undo(
    play(project, [setLook({ spacing: 5 }), moveItem(project.items[0].id, 0)]),
  );
  expect(history.past).toEqual([]);
  expect(
    record(history, setLook({ spacing: 9 })(history.present)).future,
  ).toEqual([]);
});
