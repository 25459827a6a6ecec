import { removeStored } from '@/device/files';
import { workingCopies } from '@/imaging/workingCopies';
import type { Asset } from '@/project/schema';

/** Takes back images that no project came to use. What can't be removed is swept at the next launch. */
export const removeAssets = async (assets: Asset[]): Promise<void> => {
  await Promise.allSettled(
    assets
      .flatMap((asset) => [asset, ...workingCopies(asset)])
      .map(({ assetPath }) => removeStored(assetPath)),
  );
};
