import { isFractional } from './refineShift';
import type { Evidence } from './weighShift';

/** A video drifts against its page by less than this share of the screen between two frames. */
const FASTEST_DRIFT = 0.1;
/** Two shifts are two layers if at most this share of the smaller one's bins fit both. */
const MOST_SHARED = 0.25;
const FEWEST_BINS = 4;
/** A shift with fewer misses than this for each hit leaves nothing to explain. */
const FEW_MISSES = 0.03;

/** The bins of rows in which most detail follows the shift. */
const binsOf = ({ byBin: { support, misses } }: Evidence): number[] => {
  const bins: number[] = [];
  for (let bin = 0; bin < support.length; bin++) {
    if (support[bin] > 0.5 && support[bin] > misses[bin]) bins.push(bin);
  }
  return bins;
};

const spanOf = (bins: number[]): number => bins[bins.length - 1] - bins[0];

/** `page`, no longer blamed for the rows that belong to the layer. */
const excused = (page: Evidence, layer: number[]): Evidence => {
  const theirs = page.byBin.misses.subarray(
    Math.max(0, layer[0] - 1),
    layer[layer.length - 1] + 2,
  );
  const explained = theirs.reduce((sum, misses) => sum + misses, 0);
  return { ...page, misses: Math.max(0, page.misses - explained) };
};

/**
 * A video that pans while the page scrolls gives a second shift, which fits only its own rows.
 * The page is the one that moves by whole rows, or else the one that reaches further.
 */
export const withoutLayers = (
  weighed: Evidence[],
  screen: number,
): Evidence[] => {
  const [first, ...rest] = [...weighed].sort((a, b) => b.support - a.support);
  if (rest.length === 0 || first.misses < FEW_MISSES * first.support)
    return weighed;
  const ours = binsOf(first);
  for (const other of rest) {
    const drift = Math.abs(other.shift - first.shift);
    if (drift > FASTEST_DRIFT * screen || other.shift * first.shift < 0)
      continue;
    const theirs = binsOf(other);
    const fewer = Math.min(ours.length, theirs.length);
    const shared = ours.filter((bin) => theirs.includes(bin)).length;
    if (fewer < FEWEST_BINS || shared > MOST_SHARED * fewer) continue;
    const firstIsPage =
      isFractional(first.shift) === isFractional(other.shift)
        ? spanOf(ours) > spanOf(theirs)
        : isFractional(other.shift);
    const page = firstIsPage ? excused(first, theirs) : excused(other, ours);
    return [page, ...rest.filter((evidence) => evidence !== other)];
  }
  return weighed;
};
