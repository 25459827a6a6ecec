import { Skia } from '@shopify/react-native-skia';
import { describe, expect, it, vi } from 'vitest';
import { openImage } from '@/device/decodeImage';
import { takePixels } from '@/imaging/squeeze';
import { coloursIn, pngOf, withLookUp } from '../../tests/support/pictures';
import * as headless from './offThread.node.ts';
import * as phone from './offThread.ts';

vi.mock('react-native-worklets', () => ({
  createWorkletRuntime: () => ({}),
  runOnRuntimeAsync: async (_runtime, work) => work(),
}));

// A phone's surfaces are premultiplied. CanvasKit's own, from which `makeSurface` starts, are not.
const make = Skia.Surface.Make.bind(Skia.Surface);
vi.spyOn(Skia.Surface, 'Make').mockImplementation((width, height) =>
  width * height === 1
    ? make(1, 1)
    : headless.makeSurface({ width, height }, false),
);

describe.each([
  ['phones', phone],
  ['CanvasKit', headless],
])('resampling on %s', (_, { resample }) => {
  const resampled = async (png, area, width, height) =>
    withLookUp(
      takePixels(
        await resample(
          openImage(png),
          { x: 0, y: 0, ...area },
          { width, height },
        ),
      ),
    );

  it('averages along rows and keeps them apart', async () => {
    const png = await pngOf(1170, 40, (x, y) => [
      x % 3 === 0 ? 255 : 0,
      y % 2 ? 255 : 0,
      y,
    ]);
    const { at } = await resampled(png, { width: 1170, height: 40 }, 32, 40);
    for (let y = 0; y < 40; y++) {
      for (let x = 0; x < 32; x++) {
        expect(Math.abs(at(x, y)[0] - 85)).toBeLessThan(10);
        expect(at(x, y).slice(1)).toEqual([y % 2 ? 255 : 0, y, 255]);
      }
    }
  });

  it('takes nothing from outside the area', async () => {
    const png = await pngOf(90, 90, (x, y) =>
      Math.min(x, y) < 9 || Math.max(x, y) >= 80 ? [255, 0, 0] : [0, 0, 99],
    );
    for (const side of [71, 70, 40, 7, 100]) {
      const result = await resampled(
        png,
        { x: 9, y: 9, width: 71, height: 71 },
        side,
        side,
      );
      expect([...coloursIn(result)]).toEqual(['0,0,99,255']);
    }
  });

  it('gives the colour of clear pixels no weight', async () => {
    const png = await pngOf(8, 8, (x) =>
      x % 2 ? [0, 255, 0, 0] : [200, 0, 0, 255],
    );
    const { at } = await resampled(png, { width: 8, height: 8 }, 2, 2);
    expect(at(0, 0)).toEqual([100, 0, 0, 128]);
  });
});
