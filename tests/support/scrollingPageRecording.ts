import { expect } from 'vitest';
import { unattended } from '@/helpers/job';
import { planRecording } from '@/stitch/planRecording';
import type { RecordingJob } from '@/stitch/types';
import { makePage, type PageKind, type Picture } from './scrollingPage';
import { drawScreen, layoutOf, type Fault } from './scrollingPageScreen';
import {
  frameTime,
  scrollThrough,
  seamErrors,
  videoOf,
} from './scrollingPageSources';

type Stops = [number, number][];

export const END = 2000;
export const article = makePage('article', 1, END + 444);
export const { height, top, bottom } = layoutOf(article);
export const pageOf = (kind: PageKind, seed: number) =>
  makePage(kind, seed, article.height);

// prettier-ignore
export const MOVES = {
  down: [[0.3, 0], [1.2, 600], [1.4, 600], [2.4, 1300], [3.5, END]],
  up: [[0.3, END], [1.5, 1100], [1.8, 1100], [3.5, 0]],
  backAndForth: [[0.2, 700], [1, 1400], [1.3, 1400], [2.2, 0], [2.8, 0], [3.5, END]],
  flings: [[0.6, 0], [1, 1100], [2.6, 1100], [2.9, END]],
  bounce: [[0.6, 0], [0.9, -70], [1.1, 0], [2.6, END + 80], [2.9, END]],
} satisfies Record<string, Stops>;

export const plan = async (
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

export const record = (page: Picture, stops: Stops, faults: Fault[] = []) => {
  const scrollAt = scrollThrough(stops);
  return {
    scrollAt,
    draw: (seconds: number) =>
      drawScreen(page, scrollAt(seconds), seconds, faults),
  };
};

export const expectWhole = (
  { cuts, times }: Awaited<ReturnType<typeof plan>>,
  scrollAt: (seconds: number) => number,
) => {
  const scrolls = times.map(scrollAt);
  expect(cuts.slice(1).filter(({ seam }) => seam !== 'matched')).toEqual([]);
  expect(seamErrors(cuts, scrolls, height).filter(Boolean)).toEqual([]);
  expect([scrolls[0], scrolls.at(-1)]).toEqual([0, END]);
};
