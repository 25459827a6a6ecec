import { FASTEST_DRIFT } from './outlineShift';
import { fractionOf } from './refineShift';
import type { Evidence } from './weighShift';

/** Two shifts are two layers if at most this share of the smaller one's bins fit both. */
const MOST_SHARED = 0.25;
/** A video fills most of the rows that it spans; chance matches are scattered. */
const FEWEST_BINS = 6;
const SOLID_SHARE = 0.4;
/** A shift with fewer misses than this for each hit leaves nothing to explain. */
const FEW_MISSES = 0.03;

/** Being this much nearer to a whole row counts as much as reaching twice as far. */
const TELLING_FRACTION = 0.08;
const CLEAR_LEAD = 0.5;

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
  const unexplained = page.byBin.misses
    .slice()
    .fill(0, Math.max(0, layer[0] - 1), layer[layer.length - 1] + 2)
    .reduce((sum, misses) => sum + misses, 0);
  return { ...page, misses: Math.min(page.misses, unexplained) };
};

/**
 * A video that pans while the page scrolls gives a second shift, which fits only its own rows.
 * The page is the one that moves by whole rows and reaches further.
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
    const rounder = fractionOf(other.shift) - fractionOf(first.shift);
    const longer = Math.log2(spanOf(ours) / spanOf(theirs));
    const lead = rounder / TELLING_FRACTION + longer;
    if (Math.abs(lead) < CLEAR_LEAD) continue;
    const firstIsPage = lead > 0;
    const layer = firstIsPage ? theirs : ours;
    if (layer.length < SOLID_SHARE * spanOf(layer)) continue;
    const page = excused(firstIsPage ? first : other, layer);
    return [page, ...rest.filter((evidence) => evidence !== other)];
  }
  return weighed;
};
