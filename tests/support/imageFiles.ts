import { crc32 } from 'node:zlib';
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import sharp from 'sharp';

const QUARTERS = [200, 80, 20, 40, 160, 90, 30, 60, 190, 220, 210, 70];

/** Four quarters of different colours, so that any turn or flip shows. */
export const quartered = (width = 64, height = 32) =>
  sharp(Buffer.from(QUARTERS), {
    raw: { width: 2, height: 2, channels: 3 },
  }).resize(width, height, { fit: 'fill', kernel: 'nearest' });

/** Adds a chunk after a PNG's header. */
export const withChunk = (png: Buffer, type: string, data: number[]) => {
  const chunk = Buffer.alloc(data.length + 12);
  chunk.writeUInt32BE(data.length);
  chunk.write(type, 4);
  chunk.set(data, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), data.length + 8);
  return Buffer.concat([png.subarray(0, 33), chunk, png.subarray(33)]);
};

/** Draws a decoded source at a small size, and returns its RGBA values. */
export const drawnPixels = ({ image, colorFilter }, width = 2, height = 2) => {
  const surface = Skia.Surface.Make(width, height);
  const paint = Skia.Paint();
  if (colorFilter) paint.setColorFilter(colorFilter);
  const whole = Skia.XYWHRect(0, 0, image.width(), image.height());
  const canvas = surface.getCanvas();
  canvas.drawImageRect(image, whole, Skia.XYWHRect(0, 0, width, height), paint);
  return [
    ...canvas.readPixels(0, 0, {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    }),
  ];
};

export const worstGap = (a: number[], b: number[]) =>
  Math.max(...a.map((value, at) => Math.abs(value - b[at])));
