import type { Block, Grey } from '@/device/ocr/page/grey';
import { cropGrey, INK } from '@/device/ocr/page/grey';

/** Of a line's height. */
const MARGIN = 0.4;
/** Of a line's height: accents, and their distance from it, are less. */
const SMALL = 0.5;
/** Anything lower is a speck or a dash. */
const LEAST_HEIGHT = 6;

/** Runs of rows with ink. Dots and accents stay with their line. */
const inkedBands = ({ width, height, values }: Grey): [number, number][] => {
  const runs: [number, number][] = [];
  for (let y = 0; y < height; y++) {
    const row = values.subarray(y * width, (y + 1) * width);
    if (!row.some((value) => value < INK)) continue;
    const last = runs[runs.length - 1];
    if (last?.[1] === y) last[1]++;
    else runs.push([y, y + 1]);
  }
  const bands: [number, number][] = [];
  runs.forEach(([top, bottom], index) => {
    const last = bands[bands.length - 1] ?? [-Infinity, -Infinity];
    const [above, own, gap] = [last[1] - last[0], bottom - top, top - last[1]];
    const gapBelow = (runs[index + 1]?.[0] ?? Infinity) - bottom;
    const accentsAbove = Math.max(above, gap) < SMALL * own;
    const marksBelow = Math.max(own, gap) < SMALL * above && gap < gapBelow;
    if (accentsAbove || marksBelow) last[1] = bottom;
    else bands.push([top, bottom]);
  });
  return bands;
};

const cutOut = (ink: Grey, [top, bottom]: [number, number]): Block => {
  const height = bottom - top;
  const band = cropGrey(ink, { x: 0, y: top, width: ink.width, height });
  let [left, right] = [ink.width, 0];
  band.values.forEach((value, at) => {
    if (value >= INK) return;
    left = Math.min(left, at % ink.width);
    right = Math.max(right, at % ink.width);
  });
  const margin = Math.ceil(MARGIN * height);
  const image = cropGrey(band, {
    x: left - margin,
    y: -margin,
    width: right - left + 1 + 2 * margin,
    height: height + 2 * margin,
  });
  return { kind: 'lines', top, image };
};

/** Lines go to Tesseract one by one, since it drops those of an unusual size from a page. */
export const lineBlocks = (ink: Grey): Block[] =>
  inkedBands(ink)
    .filter(([top, bottom]) => bottom - top >= LEAST_HEIGHT)
    .map((band) => cutOut(ink, band));
