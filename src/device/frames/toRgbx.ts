import type { Plane } from '@/device/frames/shrinkPlane';

/** The shares of red and of blue in brightness. */
const MATRICES: Record<string, [number, number] | undefined> = {
  bt470bg: [0.299, 0.114],
  smpte170m: [0.299, 0.114],
  'bt2020-ncl': [0.2627, 0.0593],
};
const BT709: [number, number] = [0.2126, 0.0722];

/**
 * The colours of a 4:2:0 frame, whose `layout` has two planes (NV12) or three (I420). Chromium's
 * own conversion saves time by weakening blue, and is out by ten levels in strong colours.
 */
export const toRgbx = (
  { bytes, width, height, fullRange }: Plane,
  layout: PlaneLayout[],
  matrix: string,
): Uint8ClampedArray => {
  const [red, blue] = MATRICES[matrix] ?? BT709;
  const [black, gain, swing] = fullRange
    ? [0, 1, 2]
    : [16, 255 / 219, 510 / 224];
  const [redOfV, blueOfU] = [swing * (1 - red), swing * (1 - blue)];
  const greenOfV = (-redOfV * red) / (1 - red - blue);
  const greenOfU = (-blueOfU * blue) / (1 - red - blue);
  const [luma, us] = layout;
  const vs = layout.at(2) ?? { ...us, offset: us.offset + 1 };
  const step = layout.length === 2 ? 2 : 1;
  const rgbx = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let y = 0, to = 0; y < height; y++) {
    const row = luma.offset + y * luma.stride;
    const uRow = us.offset + (y >> 1) * us.stride;
    const vRow = vs.offset + (y >> 1) * vs.stride;
    for (let x = 0; x < width; x++, to += 4) {
      const grey = (bytes[row + x] - black) * gain;
      const u = bytes[uRow + (x >> 1) * step] - 128;
      const v = bytes[vRow + (x >> 1) * step] - 128;
      rgbx[to] = grey + redOfV * v;
      rgbx[to + 1] = grey + greenOfU * u + greenOfV * v;
      rgbx[to + 2] = grey + blueOfU * u;
    }
  }
  return rgbx;
};
