import type { Plane } from '@/device/frames/shrinkPlane';

/** The shares of red and of blue in brightness. */
const MATRICES: Record<string, [number, number] | undefined> = {
  bt470bg: [0.299, 0.114],
  smpte170m: [0.299, 0.114],
  'bt2020-ncl': [0.2627, 0.0593],
};
const BT709: [number, number] = [0.2126, 0.0722];

/** Fixed point is several times quicker than clamping floats. */
const ONE = 1 << 16;

const levelOf = (value: number): number =>
  value < 0 ? 0 : value > 0xffffff ? 255 : value >> 16;

const pack = (grey: number, red: number, green: number, blue: number): number =>
  levelOf(grey + red) |
  (levelOf(grey + green) << 8) |
  (levelOf(grey + blue) << 16) |
  (255 << 24);

const fillRow = (
  row: Int32Array,
  bytes: Uint8Array,
  [from, uFrom, vFrom, step]: number[],
  [gain, lift, redOfV, greenOfU, greenOfV, blueOfU]: Int32Array,
): void => {
  for (let x = 0, at = 0; x < row.length; x += 2, at += step) {
    const u = bytes[uFrom + at] - 128;
    const v = bytes[vFrom + at] - 128;
    const red = lift + redOfV * v;
    const green = lift + greenOfU * u + greenOfV * v;
    const blue = lift + blueOfU * u;
    row[x] = pack(bytes[from + x] * gain, red, green, blue);
    if (x + 1 < row.length)
      row[x + 1] = pack(bytes[from + x + 1] * gain, red, green, blue);
  }
};

/**
 * Fills `output` with the colours of a 4:2:0 frame, whose `layout` has two planes (NV12) or three (I420). Chromium's
 * own conversion saves time by weakening blue, and is out by ten levels in strong colours.
 */
export const toRgbx = (
  { bytes, width, height, fullRange }: Plane,
  layout: PlaneLayout[],
  matrix: string,
  output: Uint8ClampedArray,
): void => {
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
  const factors = Int32Array.of(
    ...[gain, 0.5 - black * gain, redOfV, greenOfU, greenOfV, blueOfU].map(
      (factor) => Math.round(factor * ONE),
    ),
  );
  const words = new Int32Array(output.buffer);
  for (let y = 0; y < height; y++) {
    fillRow(
      words.subarray(y * width, (y + 1) * width),
      bytes,
      [
        luma.offset + y * luma.stride,
        us.offset + (y >> 1) * us.stride,
        vs.offset + (y >> 1) * vs.stride,
        step,
      ],
      factors,
    );
  }
};
