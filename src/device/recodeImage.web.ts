import type { Recoding } from '@/device/Recoding';
import { blobOf, bytesOf } from '@/device/workers/canvases.web';
import { imageCodecs } from '@/device/workers/imageCodecs.web';

export const recodeImage = async (
  bytes: Uint8Array,
  recoding: Recoding,
): Promise<Uint8Array[]> => {
  const remote = await imageCodecs;
  const files = await remote.recode(blobOf(bytes), recoding);
  return Promise.all(files.map(bytesOf));
};
