import { describe, expect, it } from 'vitest';
import { Cancelled } from '@/helpers/job';
import {
  article,
  bottom,
  END,
  expectWhole,
  height,
  MOVES,
  pageOf,
  plan,
  record,
  top,
} from '../../tests/support/scrollingPageRecording';
import {
  drawOther,
  drawScreen,
  type Fault,
} from '../../tests/support/scrollingPageScreen';
import {
  frameTime,
  seamErrors,
} from '../../tests/support/scrollingPageSources';
import { LOOK_BACK_SECONDS } from './types';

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

  it('keeps a last screen that the page jumped to while its bars were away', async () => {
    const jumping = record(article, [
      [0.3, 0],
      [2, 900],
      [2.5, 900],
      [2.501, END],
    ]);
    const { cuts, times } = await plan((seconds) => {
      const { width, grey } = jumping.draw(seconds);
      const bare = grey.subarray(top * width, -bottom * width);
      return { width, height: height - top - bottom, grey: bare };
    });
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

it('keeps every stretch of a page that is read slowly, there and back', async () => {
  const scrollAt = (t: number) =>
    Math.round(Math.max(0, 1200 - 100 * Math.abs(t - 12)));
  const draw = (t: number) => drawScreen(article, scrollAt(t), 0, []);
  const { cuts, times } = await plan(draw, 24.5);
  expect(seamErrors(cuts, times.map(scrollAt), height).filter(Boolean)).toEqual(
    [],
  );
  expect(cuts.slice(1).filter(({ trimStart }) => trimStart < top)).toEqual([]);
  expect(cuts.slice(0, -1).filter(({ trimEnd }) => trimEnd < bottom)).toEqual(
    [],
  );
});
