import { expect, it } from 'vitest';
import { blank, fill, GROUND, write } from '../../tests/support/scrollingPage';
import {
  article,
  END,
  expectWhole,
  plan,
  record,
} from '../../tests/support/scrollingPageRecording';
import { drawScreen } from '../../tests/support/scrollingPageScreen';

const ROW = 40;

/** Rows that differ only in a number, whose last two digits fill one column each. */
const listFrom = (first: number) => {
  const page = blank(article.width, article.height, GROUND);
  for (let y = 0; y < page.height; y += ROW) {
    const digits = [...String(first + y / ROW)].map(
      (digit) => 30 + Number(digit),
    );
    fill(page, 12, y + 6, 20, 20, 100);
    write(page, 48, y + 10, [1, 2, 3, 4, 5, ...digits]);
    write(page, 172, y + 10, [6, 7, 8, 9, 10, 11, 12, 13], 120);
  }
  return page;
};

it('loses no row when a list moves by exactly one row a frame', async () => {
  const page = listFrom(4100);
  const scrollAt = (seconds: number) =>
    ROW * Math.min(END / ROW, Math.max(0, Math.round(seconds * 60) - 30));
  const draw = (seconds: number) => drawScreen(page, scrollAt(seconds), 0, []);
  expectWhole(await plan(draw, 2), scrollAt);
});

it('marks the seam where one list gives way to another like it', async () => {
  const [first, second] = [4100, 7350].map((from) =>
    record(
      listFrom(from),
      [
        [0.3, 0],
        [2, 1015],
      ],
      ['noise'],
    ),
  );
  const { cuts } = await plan(
    (t) => (t < 2.5 ? first.draw(t) : second.draw(t - 2.5)),
    5,
  );
  expect(cuts.filter(({ seam }) => seam === 'doubtful')).toHaveLength(1);
});
