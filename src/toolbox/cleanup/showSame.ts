export const DETAIL_SIDE = 128;

/** In grey levels: what resizing and compression alone can do to one spot. */
const SPOT_NOISE = 14;
/** How far the worst spot may stand out from the typical one. */
const SPOT_RATIO = 6;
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

  // A spot is 2 × 2 pixels, which evens out the ringing of different resizers.
  const counts = new Uint32Array(256);
  let squares = 0;
  let worst = 0;
  for (let y = 1; y < DETAIL_SIDE; y++)
    for (let at = y * DETAIL_SIDE + 1; at < (y + 1) * DETAIL_SIDE; at++) {
      const up = at - DETAIL_SIDE;
      const spotA = a[at] + a[at - 1] + a[up] + a[up - 1];
      const spotB = b[at] + b[at - 1] + b[up] + b[up - 1];
      const gap = Math.abs((spotA - gain * spotB) / 4 - shift);
      counts[gap < 255 ? gap | 0 : 255]++;
      squares += gap * gap;
      if (gap > worst) worst = gap;
    }

  const spots = (DETAIL_SIDE - 1) ** 2;
  let typical = 0;
  for (let seen = counts[0]; seen < spots / 2;) seen += counts[++typical];
  return (
    Math.sqrt(squares / spots) <= 1 + OVERALL_SHARE * toneA.contrast &&
    worst <= SPOT_NOISE + SPOT_RATIO * typical
  );
};
