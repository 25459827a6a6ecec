import { findGrounds } from '@/device/ocr/page/findGrounds';
import type { Block, Grey } from '@/device/ocr/page/grey';
import { cropGrey, eachArea, INK } from '@/device/ocr/page/grey';
import { inkOnWhite } from '@/device/ocr/page/inkOnWhite';
import { lineBlocks } from '@/device/ocr/page/lineBlocks';

const FLAT = { run: 32, share: 0.12 };
const PICTURE = { leastSide: 56, readableSide: 200, twoTones: 0.45 };
const RULES = { leastSide: 56, leastLength: 150, fill: 0.12 };

/** A camera's noise and uneven light leave few long runs of one exact value. */
const isScreenshot = ({ values }: Grey): boolean => {
  let flat = 0;
  let start = 0;
  for (let at = 1; at <= values.length; at++) {
    if (at < values.length && values[at] === values[start]) continue;
    if (at - start >= FLAT.run) flat += at - start;
    start = at;
  }
  return flat >= FLAT.share * values.length;
};

/** Erases avatars and photos, told from large letters by their many tones. Returns those that may hold text. */
const takePictures = (image: Grey, grounds: Uint8Array, ink: Grey): Block[] => {
  const pictures: Block[] = [];
  const mask = grounds.map((ground) => 1 - ground);
  eachArea(mask, image.width, (pixels, bounds) => {
    const side = Math.min(bounds.width, bounds.height);
    if (side < PICTURE.leastSide) return;
    const tones = new Int32Array(32);
    for (const at of pixels) tones[image.values[at] >> 3]++;
    tones.sort().reverse();
    if (tones[0] + tones[1] >= PICTURE.twoTones * pixels.length) return;
    for (const at of pixels) ink.values[at] = 255;
    if (side < PICTURE.readableSide) return;
    // Alone, since a wallpaper's bounds take in the bubbles on it.
    const values = new Uint8Array(image.values.length).fill(255);
    for (const at of pixels) values[at] = image.values[at];
    const alone = cropGrey({ ...image, values }, bounds);
    pictures.push({ kind: 'photo', top: bounds.y, image: alone });
  });
  return pictures;
};

/** Tesseract skips what is inside a table's rules or an outline. */
const eraseRules = ({ width: stride, values }: Grey): void => {
  const mask = values.map((value) => Number(value < INK));
  eachArea(mask, stride, (pixels, { width, height }) => {
    const short = Math.min(width, height);
    const long = Math.max(width, height);
    const sparse = pixels.length < RULES.fill * width * height;
    const frame = short >= RULES.leastSide && sparse;
    if (long >= RULES.leastLength && (frame || long > 30 * short))
      for (const at of pixels) values[at] = 255;
  });
};

/** What to read, from the top. */
export const findBlocks = (image: Grey): Block[] => {
  if (!isScreenshot(image)) return [{ kind: 'photo', top: 0, image }];
  const grounds = findGrounds(image);
  const ink = inkOnWhite(image, grounds);
  const pictures = takePictures(image, grounds, ink);
  eraseRules(ink);
  return [...lineBlocks(ink), ...pictures].sort((a, b) => a.top - b.top);
};
