import type { Pixels } from '@/stitch/types';

/** Brightness, with anything transparent shown over white as a JPEG copy would have it. */
export const greyOf = ({ rgba }: Pixels): Uint8Array => {
  const grey = new Uint8Array(rgba.length / 4);
  for (let i = 0, at = 0; i < grey.length; i++, at += 4) {
    const luma = 0.299 * rgba[at] + 0.587 * rgba[at + 1] + 0.114 * rgba[at + 2];
    grey[i] = 255.5 - ((255 - luma) * rgba[at + 3]) / 255;
  }
  return grey;
};
