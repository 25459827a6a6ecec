import { expect, it } from 'vitest';
import { makePage } from '../../tests/support/scrollingPage';
import {
  drawScreen,
  type Fault,
} from '../../tests/support/scrollingPageScreen';
import { stillOf } from '../../tests/support/scrollingPageSources';
import { compareStrips, QUICK, THOROUGH } from './compareStrips';
import { stripSize, toStrip } from './strip';

const pace = async () => {};

const stripsOf = (page, faults: Fault[]) => async (scroll: number) => {
  const screen = drawScreen(page, scroll, 0, faults);
  const size = stripSize(screen, 'vertical');
  const [pixels] = await stillOf(screen).read([size]);
  return toStrip(pixels, 'vertical', pace);
};

it.each<[number, number, number, Fault[]]>([
  [1, 547, 1, []],
  [4, 242, -1, []],
  [12, 181, 1, []],
  [2, 181, -1, ['wallpaper']],
  [14, 669, 1, ['wallpaper']],
  [5, 608, 1, ['keyboard']],
])(
  'prefers the one row that chat %i crept from row %i to a repeated bubble',
  async (seed, from, creep, faults) => {
    const page = makePage('chat', seed, 1600);
    const stripAt = stripsOf(page, faults);
    const [a, b] = [await stripAt(from), await stripAt(from + creep)];
    for (const effort of [QUICK, THOROUGH]) {
      const { sure } = await compareStrips(a, b, effort, pace);
      expect(sure?.shift).toBeCloseTo(creep, 0);
    }
  },
);

it('is never sure of a repeated bubble over a wallpaper', async () => {
  const stripAt = stripsOf(makePage('chat', 19, 1600), ['wallpaper']);
  const { sure, possible } = await compareStrips(
    await stripAt(71),
    await stripAt(181),
    THOROUGH,
    pace,
  );
  expect(possible.map(({ shift }) => Math.round(shift))).toContain(110);
  expect([undefined, 110]).toContain(sure && Math.round(sure.shift));
});

it('is never sure of a sliver that repeats, among chats that do not overlap', async () => {
  const stripAt = stripsOf(makePage('chat', 4, 6000), []);
  const strips = [];
  for (let scroll = 0; scroll < 5400; scroll += 450)
    strips.push(await stripAt(scroll));
  for (const [i, a] of strips.entries()) {
    for (const b of strips.slice(i + 1)) {
      const { sure } = await compareStrips(a, b, THOROUGH, pace);
      expect(sure?.shift).toBeUndefined();
    }
  }
});

it('answers when one screen has no detail that the other lacks', async () => {
  const page = makePage('article', 1, 600);
  const stripAt = stripsOf(page, []);
  const [full, empty] = [await stripAt(0), await stripAt(700)];
  const { sure } = await compareStrips(full, empty, QUICK, pace);
  expect(sure).toBeUndefined();
});
