import type { Rect, Size } from '@/helpers/geometry';

export interface Grey extends Size {
  values: Uint8Array;
}

/** Something for Tesseract to read: a clean line or few, or a photo that may hold a whole page. */
export interface Block {
  kind: 'lines' | 'raw line' | 'photo';
  top: number;
  image: Grey;
}

/** Darker than this is ink. */
export const INK = 190;

/** A part of an image, white where it reaches outside. */
export const cropGrey = (image: Grey, { x, y, width, height }: Rect): Grey => {
  const values = new Uint8Array(width * height).fill(255);
  const [left, right] = [Math.max(0, x), Math.min(image.width, x + width)];
  const bottom = Math.min(image.height, y + height);
  for (let row = Math.max(0, y); row < bottom; row++) {
    const start = row * image.width;
    values.set(
      image.values.subarray(start + left, start + right),
      (row - y) * width + left - x,
    );
  }
  return { width, height, values };
};

export const toPgm = ({ width, height, values }: Grey): Uint8Array => {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + values.length);
  file.set(header);
  file.set(values, header.length);
  return file;
};

/** Calls `take` with the pixels and bounds of each connected area of `mask`, which it clears. */
export const eachArea = (
  mask: Uint8Array,
  width: number,
  take: (pixels: Int32Array, bounds: Rect) => void,
): void => {
  const queue = new Int32Array(mask.length);
  let count = 0;
  const visit = (at: number): void => {
    if (at < 0 || at >= mask.length || !mask[at]) return;
    mask[at] = 0;
    queue[count++] = at;
  };
  for (let seed = 0; seed < mask.length; seed++) {
    if (!mask[seed]) continue;
    count = 0;
    visit(seed);
    let [left, right, last] = [width, 0, seed];
    for (let next = 0; next < count; next++) {
      const at = queue[next];
      const x = at % width;
      left = Math.min(left, x);
      right = Math.max(right, x);
      last = Math.max(last, at);
      if (x > 0) visit(at - 1);
      if (x < width - 1) visit(at + 1);
      visit(at - width);
      visit(at + width);
    }
    const y = Math.floor(seed / width);
    take(queue.subarray(0, count), {
      x: left,
      y,
      width: right - left + 1,
      height: Math.floor(last / width) - y + 1,
    });
  }
};
