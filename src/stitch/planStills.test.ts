import { describe, expect, it } from 'vitest';
import { unattended } from '@/helpers/job';
import {
  fill,
  makePage,
  randomFrom,
  type PageKind,
  type Picture,
} from '../../tests/support/scrollingPage';
import {
  drawOther,
  drawScreen,
  layoutOf,
  type Fault,
} from '../../tests/support/scrollingPageScreen';
import {
  seamErrors,
  stillOf,
  transposed,
} from '../../tests/support/scrollingPageSources';
import { matchPair } from './matchPair';
import { planStills } from './planStills';
import type { StillsPlan } from './types';

const page = makePage('chat', 1, 3000);
const { height, top, bottom } = layoutOf(page);
const VIEW = height - top - bottom;
const SCROLLS = [0, 310, 590, 925, 1215];

const shoot = (of: Picture, scrolls: number[], faults: Fault[] = []) =>
  scrolls.map((scroll, i) => drawScreen(of, scroll, i, faults));
const plan = (shots: Picture[]) =>
  planStills(shots.map(stillOf), 'vertical', unattended);
const seamsOf = ({ cuts }: StillsPlan) => cuts.map(({ seam }) => seam);

const expectWhole = (result: StillsPlan | undefined, scrolls: number[]) => {
  const cuts = result?.cuts ?? [];
  const used = cuts.map(({ source }) => scrolls[source]);
  expect([used[0], used.at(-1)]).toEqual([
    Math.min(...scrolls),
    Math.max(...scrolls),
  ]);
  expect(cuts.slice(1).filter(({ seam }) => seam !== 'matched')).toEqual([]);
  expect(seamErrors(cuts, used, height).filter(Boolean)).toEqual([]);
};

describe('screenshots that overlap', () => {
  it.each<[PageKind, Fault[]]>([
    ['article', []],
    ['article', ['pinnedTabs', 'noise']],
    ['article', ['glass', 'margins']],
    ['lookalike', []],
    ['lookalike', ['noise', 'indicator']],
  ])('%s with %j', async (kind, faults) => {
    for (const seed of [1, 2, 3]) {
      const result = await plan(
        shoot(makePage(kind, seed, 2000), SCROLLS, faults),
      );
      expectWhole(result.plan, SCROLLS);
      expect(result.better).toBeUndefined();
    }
  });

  it.each<[PageKind, Fault[]]>([
    ['chat', ['button', 'pill', 'indicator', 'dark']],
    ['chat', ['wallpaper', 'noise']],
    ['lookalike', ['ringing']],
  ])(
    '%s with %j: whole with a wide overlap, and never wrong with a thin one',
    async (kind, faults) => {
      for (const seed of [1, 2, 3]) {
        const long = makePage(kind, seed, 2000);
        const close = [0, 210, 440, 630];
        expectWhole((await plan(shoot(long, close, faults))).plan, close);
        const { cuts } = (await plan(shoot(long, SCROLLS, faults))).plan;
        const errors = seamErrors(
          cuts,
          cuts.map(({ source }) => SCROLLS[source]),
          height,
        );
        expect(
          errors.filter(
            (error, i) => error !== 0 && cuts[i + 1].seam !== 'doubtful',
          ),
        ).toEqual([]);
      }
    },
  );

  it('finds the bars', async () => {
    expect((await plan(shoot(page, SCROLLS))).plan.bars).toEqual({
      start: top,
      end: bottom,
    });
  });

  it('joins an overlap of two lines', async () => {
    const scrolls = [0, VIEW - 44, 2 * VIEW - 90];
    expectWhole(
      (await plan(shoot(makePage('article', 1, 2000), scrolls))).plan,
      scrolls,
    );
  });

  it('drops a shot taken twice, and frames that go back over the page', async () => {
    const scrolls = [0, 300, 300, 600, 420, 180, 480, 800];
    const result = await plan(shoot(page, scrolls));
    expectWhole(result.plan, scrolls);
    expect(result.plan.cuts.map(({ source }) => source)).not.toContain(2);
  });

  it('keeps a second shot on which something changed', async () => {
    const shots = shoot(page, [0, 300, 300]);
    fill(shots[2], 60, 260, 40, 10, 0);
    const { cuts } = (await plan(shots)).plan;
    expect(cuts.at(-1)).toEqual({
      source: 2,
      trimStart: 0,
      trimEnd: 0,
      overlap: 0,
      seam: 'doubtful',
    });
  });

  it.each([[[1215, 930, 590, 310, 0]], [[590, 0, 1215, 310, 930]]])(
    'offers another order for %j',
    async (scrolls) => {
      const result = await plan(shoot(page, scrolls));
      expect(result.plan.cuts.map(({ source }) => source)).toEqual([
        0, 1, 2, 3, 4,
      ]);
      expectWhole(result.better, scrolls);
    },
  );

  it('offers the other direction', async () => {
    const { better } = await plan(shoot(page, SCROLLS).map(transposed));
    expect(better?.axis).toBe('horizontal');
    expectWhole(better, SCROLLS);
  });
});

describe('images that do not', () => {
  it.each<[PageKind, Fault[]]>([
    ['article', []],
    ['chat', []],
    ['chat', ['wallpaper', 'noise']],
    ['lookalike', []],
    ['lookalike', ['noise']],
    ['lookalike', ['ringing']],
    ['sparse', []],
  ])('never joins %s with %j across a gap', async (kind, faults) => {
    const long = makePage(kind, 4, 6000);
    const random = randomFrom(7);
    for (let i = 0; i < 40; i++) {
      const first = Math.floor(random() * 3000);
      const scrolls = [first, first + VIEW + Math.floor(random() ** 3 * 2000)];
      const result = await plan(shoot(long, scrolls, faults));
      const found = {
        scrolls,
        seams: seamsOf(result.plan),
        better: result.better,
      };
      expect(found).toEqual({ scrolls, seams: ['untouched', 'doubtful'] });
    }
  });

  it('does not take a list further on for one that crept', async () => {
    const list = makePage('lookalike', 1, 2400);
    const result = await plan(shoot(list, [370, 1729]));
    expect(seamsOf(result.plan)).toEqual(['untouched', 'doubtful']);
    expect(result.better).toBeUndefined();
  });

  it('cuts nothing at a missing shot', async () => {
    const { cuts } = (await plan(shoot(page, [0, 300, 1000, 1300]))).plan;
    expect(cuts.map(({ seam }) => seam)).toEqual([
      'untouched',
      'matched',
      'doubtful',
      'matched',
    ]);
    expect([cuts[1].trimEnd, cuts[2].trimStart, cuts[2].overlap]).toEqual([
      0, 0, 0,
    ]);
  });

  it('leaves photos of any size alone', async () => {
    const photos = [1, 2, 3].map((seed) => drawOther(page, seed));
    const dot = { width: 1, height: 1, grey: new Uint8Array(1) };
    const result = await plan([...photos, transposed(photos[0]), dot]);
    expect(result.better).toBeUndefined();
    expect(result.plan.cuts).toEqual(
      [0, 1, 2, 3, 4].map((source) => ({
        source,
        trimStart: 0,
        trimEnd: 0,
        overlap: 0,
        seam: 'untouched',
      })),
    );
  });

  it('takes no images at all', async () => {
    expect((await plan([])).plan.cuts).toEqual([]);
  });
});

describe('one pair', () => {
  const pair = ([a, b]: Picture[]) =>
    matchPair(stillOf(a), stillOf(b), 'vertical', unattended);

  it('gives the shift, and cuts that meet between the bars', async () => {
    const match = await pair(shoot(page, [100, 433]));
    expect(match?.shift).toBe(333);
    expect(seamErrors(match?.cuts ?? [], [100, 433], height)).toEqual([0]);
    expect(match?.cuts[0].trimEnd).toBeGreaterThanOrEqual(bottom);
    expect(match?.cuts[1].trimStart).toBeGreaterThanOrEqual(top);
  });

  it('matches images of different lengths', async () => {
    const [a, b] = shoot(page, [100, 400]);
    const cropped = {
      ...b,
      height: height - 50,
      grey: b.grey.subarray(50 * b.width),
    };
    expect((await pair([a, cropped]))?.shift).toBe(350);
  });

  it.each([[[0, 900]], [[300, 0]], [[300, 300]]])(
    'gives nothing for %j',
    async (scrolls) => {
      expect(await pair(shoot(page, scrolls))).toBeNull();
    },
  );
});
