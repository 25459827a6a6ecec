import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  makePagePhoto,
  makeTextChat,
} from '../../../../tests/support/textChat';
import { findBlocks } from './findBlocks';
import { INK } from './grey';

const blocksOf = async (file) => {
  const { data, info } = await sharp(file)
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return findBlocks({ ...info, values: new Uint8Array(data) });
};

const drawn = (shapes) =>
  Buffer.from(
    `<svg width="600" height="400"><rect width="600" height="400" fill="#fff"/>${shapes}</svg>`,
  );

const letters = (y, height = 30) =>
  [100, 120, 140]
    .map((x) => `<rect x="${x}" y="${y}" width="6" height="${height}"/>`)
    .join('');

test.each(['light', 'green', 'dark'])(
  'finds each line of a %s chat, dark on white and without its bubble',
  async (theme) => {
    const { file, lines } = await makeTextChat({ theme, height: 900 });
    const blocks = await blocksOf(file.buffer);
    expect(blocks).toHaveLength(lines.length);
    for (const { image } of blocks) {
      const dark = image.values.filter((value) => value < INK).length;
      expect(dark / image.values.length).toBeGreaterThan(0.03);
      expect(dark / image.values.length).toBeLessThan(0.25);
    }
  },
);

test('keeps accents with the line beneath them', async () => {
  const blocks = await blocksOf(
    drawn(letters(50, 45) + letters(103, 8) + letters(115)),
  );
  expect(blocks.map(({ top }) => top)).toEqual([50, 103]);
});

test("reads inside a table's rules", async () => {
  const rules =
    '<path d="M50 30h400v200h-400zv100h400" fill="none" stroke="#000" stroke-width="2"/>';
  const blocks = await blocksOf(drawn(rules + letters(60) + letters(160)));
  expect(blocks.map(({ top }) => top)).toEqual([60, 160]);
});

test("leaves a camera's photo whole", async () => {
  const blocks = await blocksOf((await makePagePhoto()).file.buffer);
  expect(blocks.map(({ kind }) => kind)).toEqual(['photo']);
});

test('keeps a heavy m, which is as wide and as full as a bubble', async () => {
  const m = '<path d="M100 100h90v60h-22v-42h-12v42h-22v-42h-12v42h-22z"/>';
  const [{ image }] = await blocksOf(drawn(m));
  expect(image.values.filter((value) => value < INK)).toHaveLength(4392);
});

test('finds a short message whose bubble is all ripples from JPEG', async () => {
  const bubble =
    '<rect x="82" y="101" width="82" height="48" rx="22" fill="#0a84ff"/>';
  const message = drawn(`${bubble}<g fill="#fff">${letters(114, 22)}</g>`);
  const blocks = await blocksOf(
    await sharp(message).jpeg({ quality: 50 }).toBuffer(),
  );
  expect(blocks.map(({ top }) => top)).toEqual([114]);
});
