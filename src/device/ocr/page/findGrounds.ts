import type { Grey } from '@/device/ocr/page/grey';
import { eachArea } from '@/device/ocr/page/grey';

/** Neighbours that differ by no more than this are one surface. */
const SMOOTH = 4;
/** No bubble or button is lower. */
const LEAST_HEIGHT = 16;
/** A bubble is wider than a bold letter or, if it holds one character, fills more of its bounds. */
const BUBBLES = [
  { fill: 0.6, aspect: 1.2 },
  { fill: 0.75, aspect: 0.85 },
];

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

/** 1 for each pixel of a page, bar, bubble or button; 0 for writing, pictures and edges. */
export const findGrounds = (image: Grey): Uint8Array => {
  const grounds = new Uint8Array(image.values.length);
  eachArea(smoothPixels(image), image.width, (pixels, { x, width, height }) => {
    const fill = pixels.length / (width * height);
    const atEdge = x === 0 || x + width === image.width;
    const bubble = BUBBLES.some(
      (least) => fill >= least.fill && width >= least.aspect * height,
    );
    if (height >= LEAST_HEIGHT && (atEdge || bubble || width > image.width / 3))
      for (const at of pixels) grounds[at] = 1;
  });
  return grounds;
};
