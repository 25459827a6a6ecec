import { expect, it } from 'vitest';
import type { Picture } from '../../tests/support/scrollingPage';
import {
  article,
  END,
  expectWhole,
  height,
  plan,
  record,
} from '../../tests/support/scrollingPageRecording';
import { slideOver } from '../../tests/support/scrollingPageScreen';
import { scrollThrough } from '../../tests/support/scrollingPageSources';

// prettier-ignore
const { draw, scrollAt } = record(article, [[0.3, 0], [1.5, 900], [3.2, 900], [4.6, END]]);

const dimmed = (screen: Picture, share: number) => ({
  ...screen,
  grey: screen.grey.map((grey) => grey * (1 - share)),
});

// prettier-ignore
it.each<[string, [number, number][], number]>([
  ['a keyboard that comes and goes', [[1.7, 0], [2, 220], [2.6, 220], [2.9, 0]], 0],
  ['a keyboard that stays while the page moves on', [[1.7, 0], [2, 200], [3.5, 200], [3.8, 0]], 0],
  ['a sheet that dims the page', [[1.7, 0], [2, 280], [2.6, 280], [2.9, 0]], 0.4],
  ['a panel that closes the recording', [[4.9, 0], [5.3, 460]], 0.5],
])('does not take %s for the page', async (_, stops, dimming) => {
  const coveredAt = scrollThrough(stops);
  const most = Math.max(...stops.map(([, rows]) => rows));
  const result = await plan((seconds) => {
    const covered = coveredAt(seconds);
    const screen = dimmed(draw(seconds), (dimming * covered) / most);
    return slideOver(screen, height - covered);
  }, 6);
  expectWhole(result, scrollAt);
  const showingIt = result.cuts.filter(
    ({ trimEnd }, i) => trimEnd < coveredAt(result.times[i]),
  );
  expect(showingIt).toEqual([]);
});
