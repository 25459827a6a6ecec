import type { Size } from '@/helpers/geometry';

/** The JPEG quality of pictures that are only looked at. */
export const PICTURE_QUALITY = 0.85;

export const pictureSize = ({ width, height }: Size, side: number): Size => {
  const scale = Math.min(1, side / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};
