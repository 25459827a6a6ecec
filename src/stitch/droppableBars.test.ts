import { expect, it } from 'vitest';
import { unattended } from '@/helpers/job';
import {
  fill,
  type PageKind,
  type Picture,
} from '../../tests/support/scrollingPage';
import {
  article,
  bottom,
  height,
  MOVES,
  pageOf,
  plan,
  record,
  top,
} from '../../tests/support/scrollingPageRecording';
import {
  drawScreen,
  slideOver,
  type Fault,
} from '../../tests/support/scrollingPageScreen';
import {
  cropped,
  joined,
  stillOf,
} from '../../tests/support/scrollingPageSources';
import { planStills } from './planStills';

const { width } = article;
const SCROLLS = [0, 220, 450, 660];

const shoot = (faults: Fault[] = []) =>
  SCROLLS.map((scroll, i) => drawScreen(article, scroll, i, faults));
const lineUp = async (shots: Picture[]) =>
  (await planStills(shots.map(stillOf), 'vertical', unattended)).plan;

it.each<[Fault[]]>([
  [['pinnedTabs']],
  [['pinnedTabs', 'glass']],
  [['pinnedTabs', 'glass', 'noise', 'dark']],
])('drops none of the first screen of a page with %j', async (faults) => {
  const plans = [
    await lineUp(shoot(faults)),
    await plan(record(article, MOVES.down, faults).draw),
  ];
  for (const { bars } of plans) {
    expect(bars.start).toBeLessThanOrEqual(top);
    expect(bars.start).toBeGreaterThan(0.75 * top);
    expect(bars.end).toBe(bottom);
  }
});

it.each<[PageKind, Fault[]]>([
  ['chat', ['wallpaper']],
  ['sparse', ['button', 'pill']],
])('drops exactly the bars of %s with %j', async (kind, faults) => {
  for (const seed of [1, 3]) {
    const page = pageOf(kind, seed);
    const shots = [0, 170, 330].map((scroll, i) =>
      drawScreen(page, scroll + 37 * seed, i, faults),
    );
    expect((await lineUp(shots)).bars).toEqual({ start: top, end: bottom });
  }
});

it('drops the hairline that closes a bar', async () => {
  const shots = shoot();
  for (const shot of shots) fill(shot, 0, top - 3, width, 3, 180);
  expect((await lineUp(shots)).bars.start).toBe(top);
});

it('drops nothing from an end whose bar was cropped off', async () => {
  const shots = shoot();
  shots[0] = cropped(shots[0], top, 0);
  shots[3] = cropped(shots[3], 0, bottom);
  const { bars, cuts } = await lineUp(shots);
  expect(cuts.slice(1).filter(({ seam }) => seam !== 'matched')).toEqual([]);
  expect(bars).toEqual({ start: 0, end: 0 });
});

it('keeps a deeper bar that only one screenshot has out of the middle', async () => {
  const shots = shoot();
  slideOver(shots[1], height - 150);
  const { cuts } = await lineUp(shots);
  const { grey } = joined(
    cuts.map(({ source }) => shots[source]),
    cuts,
  );
  const page = grey.subarray(top * width, -bottom * width);
  expect(page).toHaveLength((660 + height - top - bottom) * width);
  expect(page.findIndex((shown, i) => shown !== article.grey[i])).toBe(-1);
});
