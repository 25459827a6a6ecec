import { describe, expect, it } from 'vitest';
import { fill, waves, type PageKind } from '../../tests/support/scrollingPage';
import {
  article,
  bottom,
  expectWhole,
  height,
  MOVES,
  pageOf,
  plan,
  record,
  top,
} from '../../tests/support/scrollingPageRecording';
import type { Fault } from '../../tests/support/scrollingPageScreen';
import {
  joined,
  resized,
  seamErrors,
  transposed,
} from '../../tests/support/scrollingPageSources';

describe('every row once', () => {
  it.each<[PageKind, keyof typeof MOVES, Fault[]]>([
    ['article', 'down', []],
    ['chat', 'up', ['dark', 'pill', 'noise']],
    ['chat', 'backAndForth', ['button', 'indicator']],
    ['article', 'flings', ['glass', 'noise']],
    ['chat', 'bounce', ['indicator']],
    ['chat', 'bounce', ['wallpaper']],
    ['article', 'bounce', ['hidingHeader']],
    ['chat', 'bounce', ['hidingHeader', 'button', 'glass']],
    ['lookalike', 'down', ['noise']],
    ['lookalike', 'flings', ['indicator', 'button']],
    ['lookalike', 'down', ['ringing']],
    ['sparse', 'down', ['dark']],
    ['article', 'down', ['video', 'pinnedTabs']],
    ['chat', 'backAndForth', ['video', 'banner', 'glass']],
    ['chat', 'flings', ['wallpaper', 'button', 'pill', 'noise']],
    ['article', 'up', ['margins']],
    ['chat', 'flings', ['keyboard']],
  ])('%s, %s, with %j', async (kind, move, faults) => {
    for (const seed of [1, 2]) {
      const { draw, scrollAt } = record(
        pageOf(kind, seed),
        MOVES[move],
        faults,
      );
      expectWhole(await plan(draw), scrollAt);
    }
  });

  it('finds a sideways scroll', async () => {
    const { draw, scrollAt } = record(article, MOVES.down);
    const result = await plan((seconds) => transposed(draw(seconds)));
    expect(result.axis).toBe('horizontal');
    expectWhole(result, scrollAt);
  });

  it('does not drift in a scaled recording', async () => {
    const { draw, scrollAt } = record(article, MOVES.backAndForth);
    const size = { width: 194, height: 424 };
    const { cuts, times } = await plan((seconds) =>
      resized(draw(seconds), size),
    );
    const scrolls = times.map(
      (seconds) => (scrollAt(seconds) * size.height) / height,
    );
    const errors = seamErrors(cuts, scrolls, size.height);
    expect(errors.length).toBeGreaterThan(3);
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(1.2);
    expect(Math.abs(errors.reduce((sum, error) => sum + error))).toBeLessThan(
      1.5,
    );
  });
});

it.each<[Fault[]]>([
  [['indicator']],
  [['button', 'pill']],
  [['banner', 'pinnedTabs']],
  [['glass', 'indicator', 'button']],
])('shows the page uncovered by %j, and knows the bars', async (faults) => {
  const page = pageOf('chat', 3);
  const { draw } = record(page, MOVES.down, faults);
  const { cuts, times, bars } = await plan(draw);
  const image = joined(times.map(draw), cuts);
  // What floats over the first or the last screen may have no other frame to come from.
  const margin = (height - top - bottom) * page.width;
  const shown = image.grey.subarray(top * page.width);
  const covered = page.grey.findIndex(
    (grey, i) =>
      i > margin && i < page.grey.length - margin && grey !== shown[i],
  );
  expect(covered).toBe(-1);
  // Under a strip that pins itself later, the bar is known only as far as its title.
  expect(bars.start).toBeLessThanOrEqual(top);
  expect(bars.start).toBeGreaterThanOrEqual(
    faults.includes('pinnedTabs') ? top - 12 : top,
  );
  expect(bars.end).toBe(bottom);
});

describe('a grey box', () => {
  const [from, rows] = [860, 120];
  const boxed = pageOf('article', 5);
  fill(boxed, 0, from, boxed.width, rows, 205);
  const shownOf = async (draw: (seconds: number) => typeof boxed) => {
    const { cuts, times } = await plan(draw);
    const { grey, width } = joined(times.map(draw), cuts);
    return grey.subarray((top + from) * width, (top + from + rows) * width);
  };

  it.each([1.3, 1.55])(
    'gives way to a picture that loads at %d s',
    async (at) => {
      const picture = new Uint8Array(rows * boxed.width).map((_, i) =>
        waves(i % boxed.width, i / boxed.width, 2, 3),
      );
      const loaded = { ...boxed, grey: boxed.grey.slice() };
      loaded.grey.set(picture, from * boxed.width);
      const shown = await shownOf((seconds) =>
        record(seconds < at ? boxed : loaded, MOVES.down).draw(seconds),
      );
      expect(shown.findIndex((grey, i) => grey !== picture[i])).toBe(-1);
    },
  );

  it('does not give way to a banner', async () => {
    const shown = await shownOf(record(boxed, MOVES.down, ['banner']).draw);
    expect(shown.findIndex((grey) => grey !== 205)).toBe(-1);
  });
});
