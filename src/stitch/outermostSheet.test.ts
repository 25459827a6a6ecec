import { expect, it } from 'vitest';
import { unattended } from '@/helpers/job';
import { fill, GROUND, type Picture } from '../../tests/support/scrollingPage';
import {
  bottom,
  height,
  pageOf,
  top,
} from '../../tests/support/scrollingPageRecording';
import { drawScreen } from '../../tests/support/scrollingPageScreen';
import {
  cropped,
  joined,
  stillOf,
} from '../../tests/support/scrollingPageSources';
import { planStills } from './planStills';

const article = pageOf('article', 21);
const { width } = article;
const VIEW = height - top - bottom;

const shot = (scroll: number, start = 0, end = 0) =>
  cropped(drawScreen(article, scroll, 0, ['glass']), start, end);
const lineUp = async (shots: Picture[]) => {
  const sources = shots.map(stillOf);
  const { plan, better } = await planStills(sources, 'vertical', unattended);
  const { cuts } = better ?? plan;
  const used = cuts.map(({ source }) => shots[source]);
  return { cuts, image: joined(used, cuts) };
};
/** The rows of `image` that are not the page's from row `from` on. */
const wrongRows = (image: Picture, from: number) =>
  Array.from({ length: image.height }, (_, y) => y).filter((y) =>
    image.grey
      .subarray(y * width, (y + 1) * width)
      .some((grey, x) => grey !== article.grey[(from + y) * width + x]),
  );

it('opens and closes with cropped screenshots that show what a bar hides', async () => {
  const { image } = await lineUp([
    shot(100, top),
    shot(138),
    shot(391),
    shot(435, 0, bottom),
  ]);
  expect(image.height).toBe(335 + VIEW);
  expect(wrongRows(image, 100)).toEqual([]);
});

it('keeps the bars of screenshots that are cropped apart out of the middle', async () => {
  const { image } = await lineUp([
    shot(467, top, bottom),
    shot(643, 24, 38),
    shot(892, 75, 24),
    shot(1232, 28, bottom),
  ]);
  expect(image.height).toBe(1232 - 467 + VIEW);
  expect(wrongRows(image, 467)).toEqual([]);
});

it('keeps a screenshot whole, and marks it, where a bar with no border may hide a line', async () => {
  const shots = [shot(140), shot(100, top), shot(400)];
  fill(shots[0], 0, 0, width, top, GROUND);
  const { cuts } = await lineUp(shots);
  expect(cuts.slice(0, 2)).toMatchObject([
    { source: 1, trimStart: 0, trimEnd: 0 },
    { source: 0, trimStart: 0, seam: 'doubtful' },
  ]);
});
