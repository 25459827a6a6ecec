export const DETAIL_SIDE = 128;

/** In grey levels: what resizing and compression alone can do to one spot. */
const SPOT_NOISE = 14;
/** How far the worst spot may stand out from the typical one. */
const SPOT_RATIO = 6;
/** And from the worst in a hundred: resizing blurs every edge, but a changed digit stands alone. */
const LONE_RATIO = 3.2;
const ROUNDING = 1.5;
/** The most that pictures may differ overall, as a share of their contrast. */
const OVERALL_SHARE = 0.3;
const MAX_BRIGHTENING = 40;
const MAX_GAIN = 1.3;

const toneOf = (grey: Uint8Array): { mean: number; contrast: number } => {
  let sum = 0;
  let squares = 0;
  for (let i = 0; i < grey.length; i++) {
    sum += grey[i];
    squares += grey[i] * grey[i];
  }
  const mean = sum / grey.length;
  // The 4 keeps a blank picture's noise from counting as its contrast.
  return { mean, contrast: Math.sqrt(squares / grey.length - mean ** 2 + 4) };
};

/** Spots start one pixel in, so that each has neighbours on every side. */
const SPOTS = DETAIL_SIDE - 3;

interface Spots {
  gaps: Float32Array;
  /** How the gaps would change if one picture were moved or stretched, across or down. */
  slips: Float32Array[];
}

/** A spot is 2 × 2 pixels, which evens out the ringing of different resizers. */
const spotsOf = (
  a: Uint8Array,
  b: Uint8Array,
  gain: number,
  shift: number,
): Spots => {
  const [gaps, ...slips] = [0, 1, 2, 3, 4].map(
    () => new Float32Array(SPOTS ** 2),
  );
  const [across, wider, down, taller] = slips;
  const row = DETAIL_SIDE;
  for (let y = 0, spot = 0; y < SPOTS; y++)
    for (let x = 0; x < SPOTS; x++, spot++) {
      const top = (y + 1) * row + x + 1;
      const foot = top + row;
      const sumA = a[top] + a[top + 1] + a[foot] + a[foot + 1];
      const sumB = b[top] + b[top + 1] + b[foot] + b[foot + 1];
      gaps[spot] = (sumA - gain * sumB) / 4 - shift;
      const right = a[top + 1] + a[top + 2] + a[foot + 1] + a[foot + 2];
      const left = a[top - 1] + a[top] + a[foot - 1] + a[foot];
      const below = a[foot] + a[foot + 1] + a[foot + row] + a[foot + row + 1];
      const above = a[top - row] + a[top - row + 1] + a[top] + a[top + 1];
      across[spot] = right - left;
      wider[spot] = (right - left) * (x - SPOTS / 2);
      down[spot] = below - above;
      taller[spot] = (below - above) * (y - SPOTS / 2);
    }
  return { gaps, slips };
};

/** Resizers round their sizes, which moves every edge a little. That part of the gaps is taken out. */
const discount = (gaps: Float32Array, slip: Float32Array): void => {
  let shared = 0;
  let whole = 1;
  for (let i = 0; i < gaps.length; i++) {
    shared += gaps[i] * slip[i];
    whole += slip[i] * slip[i];
  }
  const share = shared / whole;
  for (let i = 0; i < gaps.length; i++) gaps[i] -= share * slip[i];
};

/** Gaps are counted in quarters of a grey level. */
const STEPS = 4;

const measure = (
  gaps: Float32Array,
): { typical: number; high: number; overall: number; worst: number } => {
  const counts = new Uint32Array(256 * STEPS);
  let squares = 0;
  let worst = 0;
  for (let i = 0; i < gaps.length; i++) {
    const gap = gaps[i] < 0 ? -gaps[i] : gaps[i];
    counts[((gap < 255 ? gap : 255) * STEPS) | 0]++;
    squares += gap * gap;
    if (gap > worst) worst = gap;
  }
  const gapAbove = (share: number): number => {
    let step = 0;
    for (let seen = counts[0]; seen < share * gaps.length;)
      seen += counts[++step];
    return step / STEPS;
  };
  return {
    typical: Math.floor(gapAbove(0.5)),
    high: gapAbove(0.99),
    overall: Math.sqrt(squares / gaps.length),
    worst,
  };
};

/**
 * Whether two greys of `DETAIL_SIDE` square show one picture. A copy or a retake differs a little
 * everywhere. Two screens of one app agree almost everywhere, and differ sharply where the words do.
 */
export const showSame = (a: Uint8Array, b: Uint8Array): boolean => {
  const toneA = toneOf(a);
  const toneB = toneOf(b);
  const gain = toneA.contrast / toneB.contrast;
  if (Math.abs(toneA.mean - toneB.mean) > MAX_BRIGHTENING) return false;
  if (Math.max(gain, 1 / gain) > MAX_GAIN) return false;
  const shift = toneA.mean - gain * toneB.mean;
  const { gaps, slips } = spotsOf(a, b, gain, shift);
  const { typical } = measure(gaps);
  for (const slip of slips) discount(gaps, slip);
  const { high, overall, worst } = measure(gaps);
  return (
    overall <= 1 + OVERALL_SHARE * toneA.contrast &&
    worst <= SPOT_NOISE + SPOT_RATIO * typical &&
    worst <= ROUNDING + LONE_RATIO * high
  );
};
