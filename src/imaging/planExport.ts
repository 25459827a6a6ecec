import { LIMITS } from '@/constants';
import type { Size } from '@/helpers/geometry';
import { breadthOf, lengthOf } from '@/helpers/geometry';
import { scaleSize } from '@/imaging/scaleScene';
import type { Layout } from '@/project/layoutProject';
import type { ImageFormat } from '@/project/schema';

export interface ExportChoices {
  format: ImageFormat;
  quality: number;
  scale: number;
  /** Write full-size parts, whatever `scale` is, if the whole does not fit at full size. */
  parts: boolean;
}

export interface ExportPlan {
  /** The exact size of the single image. */
  size: Size;
  /** The scale in force for the single image. */
  scale: number;
  /** Whether that is less than was chosen. */
  reduced: boolean;
  /** The largest scale that fits, up to 1. */
  fitScale: number;
  /** How many full-size parts it takes; 1 if it fits, or is too broad for parts to help. */
  partCount: number;
}

const longestSide = (format: ImageFormat): number =>
  format === 'webp' ? LIMITS.webpSide : LIMITS.outputSide;

/** The longest that a full-size part may be. */
export const longestPart = (layout: Layout, format: ImageFormat): number =>
  Math.min(
    longestSide(format),
    Math.floor(LIMITS.outputPixels / breadthOf(layout, layout.axis)),
  );

/** The largest scale, up to 1, at which `size` keeps to the output limits. */
export const largestScale = (size: Size, format: ImageFormat): number => {
  const long = Math.max(size.width, size.height);
  const byArea = Math.sqrt(LIMITS.outputPixels / (size.width * size.height));
  // Rounding the short side up can cross the limit, so step down a pixel at a time.
  let side = Math.min(long, longestSide(format), Math.ceil(long * byArea));
  for (; ; side--) {
    const { width, height } = scaleSize(size, side / long);
    if (width * height <= LIMITS.outputPixels) return side / long;
  }
};

export const planExport = (
  layout: Layout,
  { format, scale: chosen }: ExportChoices,
): ExportPlan => {
  const fitScale = largestScale(layout, format);
  const scale = Math.min(chosen, fitScale);
  const canSplit = breadthOf(layout, layout.axis) <= longestSide(format);
  return {
    size: scaleSize(layout, scale),
    scale,
    reduced: scale < chosen,
    fitScale,
    partCount: canSplit
      ? Math.ceil(lengthOf(layout, layout.axis) / longestPart(layout, format))
      : 1,
  };
};

/** The scale and the number of the files that these choices write. */
export const outputOf = (
  layout: Layout,
  choices: ExportChoices,
): { scale: number; count: number } => {
  const { scale, partCount } = planExport(layout, choices);
  return choices.parts && partCount > 1
    ? { scale: 1, count: partCount }
    : { scale, count: 1 };
};
