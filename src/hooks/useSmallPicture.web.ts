import pLimit from 'p-limit';
import { blobAt } from '@/device/files.web';
import { toDataUri } from '@/device/workers/canvases.web';
import { imageCodecs } from '@/device/workers/imageCodecs.web';
import type { Job } from '@/helpers/job';
import { useDerived } from '@/hooks/useDerived';

const SIDE = 240;
const inTurn = pLimit(1);

const shrink = (uri: string | null, { signal }: Job): Promise<string | null> =>
  inTurn(async () => {
    if (uri === null || signal.aborted) return null;
    return toDataUri(await (await imageCodecs).square(await blobAt(uri), SIDE));
  });

/** A browser decodes a whole photo to show it at any size, and stops drawing the page meanwhile. */
export const useSmallPicture = (uri: string | null): string | null =>
  useDerived(uri, shrink) ?? null;
