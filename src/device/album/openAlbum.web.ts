import type { Album } from '@/device/album/Album';
import { removeTemp } from '@/device/files';
import { OUT_OF_MEMORY } from '@/device/outOfMemory';
import { pickImages } from '@/device/pickers';

export const SCANS_PICKED_FILES: boolean = true;

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

const shrink: Album['shrink'] = async ({ uri }, side) => {
  const image = await createImageBitmap(await blobAt(uri));
  const size = { width: image.width, height: image.height };
  const small = await createImageBitmap(image, {
    resizeWidth: 4 * side,
    resizeHeight: 4 * side,
    resizeQuality: 'high',
  }).finally(() => image.close());
  const context = new OffscreenCanvas(side, side).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) throw new Error(OUT_OF_MEMORY);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(small, 0, 0, side, side);
  small.close();
  const rgba = new Uint8Array(context.getImageData(0, 0, side, side).data);
  return { pixels: { width: side, height: side, rgba }, size };
};

const digest: Album['digest'] = async ({ uri }, start, length) => {
  const part = (await blobAt(uri)).slice(start, start + length);
  const bytes = await part.arrayBuffer();
  return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).join();
};

let lastPicked: string[] = [];

/** A browser has no library, so the user picks the files. */
export const openAlbum = async (): Promise<Album | 'denied' | null> => {
  const files = await pickImages(Infinity);
  if (files.length === 0) return null;
  await Promise.all(lastPicked.map(removeTemp));
  lastPicked = files.map(({ uri }) => uri);
  const unknown = { modified: null, taken: null, duration: null };
  return {
    limited: false,
    list: async () =>
      files.map(({ uri, name }) => ({
        id: uri,
        name,
        video: false,
        ...unknown,
      })),
    locate: async ({ id }) => ({ uri: id, bytes: (await blobAt(id)).size }),
    digest,
    shrink,
    // A picked file has no lasting id to remember it by.
    recall: async () => '',
    keep: () => undefined,
  };
};

export const shareMorePhotos = async (): Promise<void> => undefined;
