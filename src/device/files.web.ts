import { createStore, del, get, keys, set } from 'idb-keyval';
import { MissingImage } from '@/helpers/MissingImage';
import { rethrowWriteError } from '@/helpers/NotEnoughSpace';

const pool = createStore('long-image-stitcher', 'images');
const shownUris = new Map<string, string>();
const tempNames = new Map<string, string>();

const uriOf = (name: string, bytes: Uint8Array): string =>
  URL.createObjectURL(new File([bytes.slice()], name));

export const readStored = async (path: string): Promise<Uint8Array> => {
  const bytes = await get<Uint8Array>(path, pool);
  if (!bytes) throw new MissingImage();
  return bytes;
};

export const writeStored = (path: string, bytes: Uint8Array): Promise<void> =>
  // IndexedDB would keep the whole buffer behind a view.
  set(path, bytes.slice(), pool).catch(rethrowWriteError);

export const storedUri = async (path: string): Promise<string> => {
  const uri = shownUris.get(path) ?? uriOf(path, await readStored(path));
  shownUris.set(path, uri);
  return uri;
};

// A shown file's address is not revoked: a list may still be loading it.
export const removeStored = (path: string): Promise<void> => {
  shownUris.delete(path);
  return del(path, pool);
};

export const listStored = (): Promise<string[]> => keys<string>(pool);

export const blobAt = async (uri: string): Promise<Blob> =>
  (await fetch(uri)).blob();

export const bytesAt = async (uri: string): Promise<number> =>
  (await blobAt(uri)).size;

export const readUri = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const writeTemp = async (
  fileName: string,
  bytes: Uint8Array,
): Promise<string> => {
  const uri = uriOf(fileName, bytes);
  tempNames.set(uri, fileName);
  return uri;
};

export const copyToTemp = async (
  fileName: string,
  uri: string,
): Promise<string> => {
  const copy = URL.createObjectURL(new File([await blobAt(uri)], fileName));
  tempNames.set(copy, fileName);
  return copy;
};

/** A blob's address says nothing of its name. */
export const tempName = (uri: string): string => tempNames.get(uri) ?? 'image';

export const removeTemp = async (uri: string): Promise<void> => {
  tempNames.delete(uri);
  URL.revokeObjectURL(uri);
};

export const clearCache = async (): Promise<void> => {
  await Promise.all([...tempNames.keys()].map(removeTemp));
};
