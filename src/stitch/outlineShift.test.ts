import { expect, it } from 'vitest';
import type { PageKind } from '../../tests/support/scrollingPage';
import {
  expectWhole,
  MOVES,
  pageOf,
  plan,
  record,
} from '../../tests/support/scrollingPageRecording';
import type { Fault } from '../../tests/support/scrollingPageScreen';

it.each<[PageKind, keyof typeof MOVES, Fault[]]>([
  ['sparse', 'down', []],
  ['sparse', 'up', ['ringing', 'glass']],
  ['sparse', 'flings', ['noise', 'button']],
  ['chat', 'up', ['wallpaper']],
])(
  'follows %s %s with %j, and not the video that pans in it',
  async (kind, move, faults) => {
    const page = pageOf(kind, 1);
    const { draw, scrollAt } = record(page, MOVES[move], ['video', ...faults]);
    expectWhole(await plan(draw), scrollAt);
  },
);

it('finds no scroll where a video pans against the top bar', async () => {
  const { draw } = record(pageOf('article', 1), [[0, 780]], ['video']);
  expect((await plan(draw, 2)).cuts).toEqual([]);
});
