import { expect, it } from 'vitest';
import { clamp } from '@/helpers/clamp';
import type { PageKind } from '../../tests/support/scrollingPage';
import {
  END,
  expectWhole,
  pageOf,
  plan,
} from '../../tests/support/scrollingPageRecording';
import { drawScreen, stretched } from '../../tests/support/scrollingPageScreen';
import { scrollThrough } from '../../tests/support/scrollingPageSources';

it.each<[PageKind, number]>([
  ['article', 60],
  ['article', 120],
  ['chat', 90],
  ['chat', 130],
])(
  'uses no frame of %s that a pull of %d rows stretched, and places the rest exactly',
  async (kind, pull) => {
    const page = pageOf(kind, 3);
    const fingerAt = scrollThrough([
      [0.3, 0],
      [0.6, -pull],
      [0.9, 0],
      [1.1, 0],
      [3, END + pull],
      [3.3, END],
    ]);
    const scrollAt = (seconds: number) => clamp(fingerAt(seconds), 0, END);
    const pullAt = (seconds: number) => fingerAt(seconds) - scrollAt(seconds);
    const result = await plan((seconds) =>
      stretched(
        drawScreen(page, scrollAt(seconds), seconds, []),
        pullAt(seconds) / 13,
      ),
    );
    expectWhole(result, scrollAt);
    expect(result.times.map(pullAt).filter(Boolean)).toEqual([]);
  },
);
