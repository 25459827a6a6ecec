import { describe, expect, it } from 'vitest';
import { Cancelled, unattended } from '@/helpers/job';
import {
  makePage,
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
  frameTime,
  joined,
  resized,
  scrollThrough,
  seamErrors,
  transposed,
  videoOf,
} from '../../tests/support/scrollingPageSources';
import { planRecording } from './planRecording';
import { LOOK_BACK_SECONDS, type RecordingJob } from './types';

type Stops = [number, number][];

const END = 2000;
const article = makePage('article', 1, END + 444);
const { height, top, bottom } = layoutOf(article);
const pageOf = (kind: PageKind, seed: number) =>
  makePage(kind, seed, article.height);

// prettier-ignore
const MOVES = {
  down: [[0.3, 0], [1.2, 600], [1.4, 600], [2.4, 1300], [3.5, END]],
  up: [[0.3, END], [1.5, 1100], [1.8, 1100], [3.5, 0]],
  backAndForth: [[0.2, 700], [1, 1400], [1.3, 1400], [2.2, 0], [2.8, 0], [3.5, END]],
  flings: [[0.6, 0], [1, 1100], [2.6, 1100], [2.9, END]],
  bounce: [[0.6, 0], [0.9, -70], [1.1, 0], [2.6, END + 80], [2.9, END]],
} satisfies Record<string, Stops>;

const plan = async (
  draw: (seconds: number) => Picture,
  duration = 4.2,
  job: Partial<RecordingJob> = {},
) => {
  const video = videoOf(draw, duration);
  const result = await planRecording(video, {
    ...unattended,
    from: 0,
    to: duration,
    maxCuts: 200,
    ...job,
  });
  const times = result.cuts.map(({ seconds }) => frameTime(seconds));
  return { ...result, times, reads: video.reads };
};

const record = (page: Picture, stops: Stops, faults: Fault[] = []) => {
  const scrollAt = scrollThrough(stops);
  return {
    scrollAt,
    draw: (seconds: number) =>
      drawScreen(page, scrollAt(seconds), seconds, faults),
  };
};

const expectWhole = (
  { cuts, times }: Awaited<ReturnType<typeof plan>>,
  scrollAt: (seconds: number) => number,
) => {
  const scrolls = times.map(scrollAt);
  expect(cuts.slice(1).filter(({ seam }) => seam !== 'matched')).toEqual([]);
  expect(seamErrors(cuts, scrolls, height).filter(Boolean)).toEqual([]);
  expect([scrolls[0], scrolls.at(-1)]).toEqual([0, END]);
};

describe('every row once', () => {
  it.each<[PageKind, keyof typeof MOVES, Fault[]]>([
    ['article', 'down', []],
    ['chat', 'up', ['dark', 'pill', 'noise']],
    ['chat', 'backAndForth', ['button', 'indicator']],
    ['article', 'flings', ['glass', 'noise']],
    ['chat', 'bounce', ['indicator']],
    ['chat', 'bounce', ['wallpaper']],
    ['lookalike', 'down', ['noise']],
    ['lookalike', 'flings', ['indicator', 'button']],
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
  expect(Math.abs(bars.start - top)).toBeLessThan(
    faults.includes('pinnedTabs') ? 5 : 1,
  );
  expect(bars.end).toBe(bottom);
});

describe('other screens', () => {
  const { draw, scrollAt } = record(article, MOVES.down);
  const panel = drawOther(article, 1);

  it('leaves out a panel at the start and the end', async () => {
    const result = await plan(
      (t) => (t < 1 || t > 5.2 ? panel : draw(t - 1)),
      6.5,
    );
    expectWhole(result, (t) => scrollAt(t - 1));
  });

  it('picks the page up again after a panel', async () => {
    const clock = (t: number) => (t < 1.3 ? t : Math.max(1.3, t - 1.5));
    const result = await plan(
      (t) => (t > 1.4 && t < 2.6 ? panel : draw(clock(t))),
      5.7,
    );
    expectWhole(result, (t) => scrollAt(clock(t)));
  });

  it.each<[Fault[]]>([[[]], [['keyboard']], [['wallpaper']]])(
    'keeps both sides of a change of page with %j, and marks the seam',
    async (faults) => {
      const [first, second] = [1, 2].map((seed) =>
        record(pageOf('chat', seed), MOVES.down, faults),
      );
      const { cuts, times } = await plan(
        (t) => (t < 4.2 ? first.draw(t) : second.draw(t - 4.2)),
        8.4,
      );
      const marked = cuts.flatMap(({ seam }, i) =>
        seam === 'doubtful' ? [i] : [],
      );
      expect(marked).toHaveLength(1);
      const [at] = marked;
      expect([scrollAt(times[at - 1]), scrollAt(times[at] - 4.2)]).toEqual([
        END,
        0,
      ]);
      expect([cuts[at - 1].trimEnd, cuts[at].trimStart]).toEqual([0, 0]);
    },
  );

  it('keeps a last screen that the page jumped to', async () => {
    const jumping = record(article, [
      [0.3, 0],
      [2, 900],
      [2.5, 900],
      [2.501, END],
    ]);
    const { cuts, times } = await plan(jumping.draw);
    expect(cuts.at(-1)?.seam).toBe('doubtful');
    expect(times.slice(-2).map(jumping.scrollAt)).toEqual([900, END]);
  });

  it.each<[Fault[]]>([[['noise']], [['video']]])(
    'finds no scroll in a still page with %j, in few reads',
    async (faults) => {
      const { cuts, framesRead } = await plan(
        record(article, [[0, 640]], faults).draw,
        20,
      );
      expect(cuts).toEqual([]);
      expect(framesRead).toBeLessThanOrEqual(
        faults.includes('video') ? 46 : 41,
      );
    },
  );
});

describe('the job', () => {
  const { draw, scrollAt } = record(article, MOVES.flings);

  it('reads few frames and never looks far back', async () => {
    const { reads, framesRead } = await plan(draw);
    expect(framesRead).toBe(reads.length);
    expect(framesRead).toBeLessThan(8 * 4.2);
    const back = reads.map((t, i) => Math.max(...reads.slice(0, i + 1)) - t);
    expect(Math.max(...back)).toBeLessThanOrEqual(LOOK_BACK_SECONDS);
  });

  it('reports the page as it grows', async () => {
    const grown: number[][] = [];
    await plan(draw, 4.2, {
      onGrow: ({ cuts }) =>
        grown.push(
          seamErrors(
            cuts,
            cuts.map((cut) => scrollAt(frameTime(cut.seconds))),
            height,
          ),
        ),
    });
    expect(grown.length).toBeGreaterThan(3);
    expect(grown.flat().filter(Boolean)).toEqual([]);
  });

  it.each(['down', 'up'] as const)(
    'stops at the limit going %s, and says where to go on',
    async (move) => {
      const recording = record(article, MOVES[move]);
      const {
        cuts,
        times,
        resumeAt = NaN,
      } = await plan(recording.draw, 4.2, { maxCuts: 3 });
      expect(cuts).toHaveLength(3);
      expect(times.map(recording.scrollAt)).toContain(recording.scrollAt(0));
      expect(frameTime(resumeAt)).toBe(Math.max(...times));
    },
  );

  it('stops when cancelled', async () => {
    const controller = new AbortController();
    const job = {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };
    await expect(plan(draw, 4.2, job)).rejects.toThrow(Cancelled);
  });
});
