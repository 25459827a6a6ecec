import { BIG_PIXELS } from '@/constants';
import type { Size } from '@/helpers/geometry';
import type { Asset } from '@/project/schema';

/** Halving stops once a copy is this small. */
const SMALL_PIXELS = 1_000_000;

/** An image's file and its working copies share the name before the first dot. */
export const stemOf = (path: string): string => path.split('.')[0];

export const copyFormatOf = ({ assetPath }: Asset): 'jpeg' | 'png' =>
  assetPath.endsWith('.jpeg') ? 'jpeg' : 'png';

/** The halved copies of a big image, largest first. They follow from its size, so no record lists them. */
export const workingCopies = (asset: Asset): Asset[] => {
  const copies: Asset[] = [];
  if (asset.width * asset.height <= BIG_PIXELS) return copies;
  let size: Size = asset;
  while (size.width * size.height > SMALL_PIXELS) {
    size = {
      width: Math.ceil(size.width / 2),
      height: Math.ceil(size.height / 2),
    };
    const divisor = 2 ** (copies.length + 1);
    const assetPath = `${stemOf(asset.assetPath)}.${divisor}.${copyFormatOf(asset)}`;
    copies.push({ assetPath, ...size });
  }
  return copies;
};

/** The smallest of an image's files that has at least `scale` of its pixels a side. */
export const sufficientCopy = (asset: Asset, scale: number): Asset =>
  workingCopies(asset)
    .filter(
      ({ width, height }) =>
        width >= asset.width * scale && height >= asset.height * scale,
    )
    .pop() ?? asset;
