import sharp from 'sharp';
import { makePage } from './scrollingPage';

/** Decodes an image to RGB with a decoder that is not the app's. */
export const decode = async (file: Uint8Array) => {
  const { format } = await sharp(file).metadata();
  const { data, info } = await sharp(file)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { format, width: info.width, height: info.height, rgb: data };
};

export type Decoded = Awaited<ReturnType<typeof decode>>;

/**
 * A chat and PNG screenshots of it, each repeating `overlap` rows of the one before.
 * Its tint changes from row to row, so a lost row or swapped channels show.
 */
export const makeScreenshots = async ({
  count = 3,
  width = 384,
  height = 800,
  overlap = 0,
  seed = 1,
} = {}) => {
  const step = height - overlap;
  const size = { width, height: height + step * (count - 1) };
  const { grey } = makePage('chat', seed, size.height, width);
  const rgb = Buffer.alloc(grey.length * 3);
  grey.forEach((value, at) => {
    const share = at / grey.length;
    rgb[at * 3] = value * (1 - 0.3 * share);
    rgb[at * 3 + 1] = value;
    rgb[at * 3 + 2] = value * (0.7 + 0.3 * share);
  });
  const shots = await Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      name: `shot-${index + 1}.png`,
      mimeType: 'image/png',
      buffer: await sharp(rgb, { raw: { ...size, channels: 3 } })
        .extract({ left: 0, top: index * step, width, height })
        .png()
        .toBuffer(),
    })),
  );
  return { whole: { format: 'png', ...size, rgb } as Decoded, shots };
};

/** A PNG of one colour, as a picked file. */
export const makePlain = async (colour: string, width = 384, height = 800) => ({
  name: `${colour}.png`,
  mimeType: 'image/png',
  buffer: await sharp({
    create: { width, height, channels: 3, background: colour },
  })
    .png()
    .toBuffer(),
});

export type Shot = Awaited<ReturnType<typeof makePlain>>;

export const colourAt = ({ width, rgb }: Decoded, x: number, y: number) => {
  const at = (Math.floor(y) * width + Math.floor(x)) * 3;
  return [...rgb.subarray(at, at + 3)];
};

/** The mean difference of a channel, from 0 to 255, after `expected` is shrunk to `actual`'s size. */
export const differenceOf = async (actual: Decoded, expected: Decoded) => {
  const { width, height } = expected;
  const rgb = await sharp(expected.rgb, { raw: { width, height, channels: 3 } })
    .resize(actual.width, actual.height, { fit: 'fill' })
    .raw()
    .toBuffer();
  let sum = 0;
  for (let at = 0; at < rgb.length; at++)
    sum += Math.abs(rgb[at] - actual.rgb[at]);
  return sum / rgb.length;
};
