import { expect, it } from 'vitest';
import type { PageKind } from '../../tests/support/scrollingPage';
import {
  height,
  pageOf,
  plan,
} from '../../tests/support/scrollingPageRecording';
import {
  drawScreen,
  type Fault,
} from '../../tests/support/scrollingPageScreen';
import { seamErrors } from '../../tests/support/scrollingPageSources';

it.each<[PageKind, Fault[], number]>([
  ['article', [], 1],
  ['article', ['glass', 'button'], -1],
  ['lookalike', ['indicator'], 1],
  ['chat', ['wallpaper'], -1],
])(
  'keeps the furthest rows of %s with %j, where it turns back at speed',
  async (kind, faults, way) => {
    const page = pageOf(kind, 2);
    for (const turn of [78, 83, 88]) {
      // Twelve rows a frame, out for sixty frames and back for twenty.
      const scrollAt = (seconds: number) => {
        const frame = Math.round(seconds * 60) - turn;
        const back = frame < 0 ? Math.min(60, -frame) : Math.min(20, frame);
        return 900 + way * 12 * (60 - back);
      };
      const { cuts, times } = await plan(
        (seconds) => drawScreen(page, scrollAt(seconds), seconds, faults),
        2.6,
      );
      const scrolls = times.map(scrollAt);
      expect(scrolls.at(way > 0 ? -1 : 0)).toBe(900 + way * 720);
      expect(seamErrors(cuts, scrolls, height).filter(Boolean)).toEqual([]);
    }
  },
);

it.each([1, -1])(
  'keeps the furthest rows of a turn that has stopped by the next read, going %d',
  async (way) => {
    const page = pageOf('article', 2);
    // Ten rows a frame out, and four a frame back for ten frames.
    const scrollAt = (seconds: number) => {
      const frame = Math.round(seconds * 60) - 64;
      const back =
        frame < 0 ? 10 * Math.min(50, -frame) : 4 * Math.min(10, frame);
      return 900 + way * (500 - back);
    };
    const { times } = await plan(
      (seconds) => drawScreen(page, scrollAt(seconds), seconds, []),
      2.4,
    );
    expect(times.map(scrollAt).at(way > 0 ? -1 : 0)).toBe(900 + way * 500);
  },
);
