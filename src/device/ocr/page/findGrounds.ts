import type { Grey } from '@/device/ocr/page/grey';
import { eachArea } from '@/device/ocr/page/grey';
import { notchedShare } from '@/device/ocr/page/notchedShare';
import type { Rect } from '@/helpers/geometry';

/** Neighbours that differ by no more than this are one surface. */
const SMOOTH = 4;
/** No bubble or button is lower. */
const LEAST_HEIGHT = 16;
/** A bubble is wider than a bold letter or, if it holds one character, fills more of its bounds. */
const BUBBLES = [
  { fill: 0.6, aspect: 1.2 },
  { fill: 0.75, aspect: 0.85 },
];
/** A heavy m or W is as wide and as full as a small bubble, but more notched. */
const MOST_NOTCHED = 0.06;
/** How far JPEG's ripples stray from a bubble's tone, and the least bubble that is known by tone alone. */
const RIPPLED = { tone: 24, height: 24, aspect: 1.1 };

const isBubble = (
  pixels: Int32Array,
  bounds: Rect,
  stride: number,
): boolean => {
  const fill = pixels.length / (bounds.width * bounds.height);
  const aspect = bounds.width / bounds.height;
  return (
    BUBBLES.some((least) => fill >= least.fill && aspect >= least.aspect) &&
    notchedShare(pixels, bounds, stride) < MOST_NOTCHED
  );
};

/** 1 where a pixel is like all four of its neighbours. */
const smoothPixels = ({ width, values }: Grey): Uint8Array =>
  values.map((value, at) => {
    const x = at % width;
    const step = Math.max(
      x > 0 ? Math.abs(value - values[at - 1]) : 0,
      x < width - 1 ? Math.abs(value - values[at + 1]) : 0,
      at >= width ? Math.abs(value - values[at - width]) : 0,
      at + width < values.length ? Math.abs(value - values[at + width]) : 0,
    );
    return step <= SMOOTH ? 1 : 0;
  });

/** 1 where a pixel has the middle tone of its area of `mask`. */
const usualPixels = ({ width, values }: Grey, mask: Uint8Array): Uint8Array => {
  const usual = new Uint8Array(values.length);
  eachArea(mask, width, (pixels) => {
    const tones = Uint8Array.from(pixels, (at) => values[at]).sort();
    const middle = tones[tones.length >> 1];
    for (const at of pixels)
      usual[at] = Number(Math.abs(values[at] - middle) <= RIPPLED.tone);
  });
  return usual;
};

/** 1 for each pixel of a page, bar, bubble or button; 0 for writing, pictures and edges. */
export const findGrounds = (image: Grey): Uint8Array => {
  const grounds = new Uint8Array(image.values.length);
  const offPage = new Uint8Array(image.values.length).fill(1);
  eachArea(smoothPixels(image), image.width, (pixels, bounds) => {
    const { x, width, height } = bounds;
    if (height < LEAST_HEIGHT) return;
    const page =
      x === 0 || x + width === image.width || width > image.width / 3;
    if (page) for (const at of pixels) offPage[at] = 0;
    if (page || isBubble(pixels, bounds, image.width))
      for (const at of pixels) grounds[at] = 1;
  });
  // In a forwarded screenshot, a short message's bubble has no smooth part left.
  eachArea(usualPixels(image, offPage), image.width, (pixels, bounds) => {
    const { width, height } = bounds;
    if (
      height >= RIPPLED.height &&
      width >= RIPPLED.aspect * height &&
      isBubble(pixels, bounds, image.width)
    )
      for (const at of pixels) grounds[at] = 1;
  });
  return grounds;
};
