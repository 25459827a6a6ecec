import sharp from 'sharp';
import { expect, it } from 'vitest';
import { shrinkPlane } from './shrinkPlane';

const [width, height] = [12, 8];
const bytes = Uint8Array.from(
  { length: width * height },
  (_, at) => (at * 37) % 256,
);
const plane = {
  bytes,
  width,
  height,
  offset: 0,
  stride: width,
  step: 1,
  fullRange: true,
  rotation: 0,
  flip: false,
};
const greys = ({ rgba }) => [...rgba.filter((_, at) => at % 4 === 0)];

it.each([0, 90, 180, 270])(
  'keeps every row of a frame turned by %i°, and averages across it',
  async (rotation) => {
    const { data, info } = await sharp(bytes, {
      raw: { width, height, channels: 1 },
    })
      .rotate(rotation)
      .toColourspace('b-w')
      .raw()
      .toBuffer({ resolveWithObject: true });
    const size = { width: info.width / 4, height: info.height };
    const shrunk = greys(shrinkPlane({ ...plane, rotation }, size));
    expect(shrunk).toHaveLength(data.length / 4);
    shrunk.forEach((grey, cell) => {
      const sum = data.subarray(cell * 4, cell * 4 + 4).reduce((a, b) => a + b);
      expect(Math.abs(grey - sum / 4)).toBeLessThanOrEqual(0.5);
    });
  },
);

it("stretches video's range, mirrors, and skips the padding of rows", () => {
  const padded = {
    ...plane,
    bytes: Uint8Array.of(9, 16, 235, 9, 16, 235, 9),
    width: 2,
    height: 2,
    offset: 1,
    stride: 3,
    fullRange: false,
    flip: true,
  };
  expect(greys(shrinkPlane(padded, { width: 2, height: 1 }))).toEqual([255, 0]);
});
