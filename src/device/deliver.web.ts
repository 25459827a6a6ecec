import type { Delivered } from '@/device/Delivered';
import { removeTemp, tempName } from '@/device/files.web';

/** Chromium drops downloads past the tenth in a quick burst. */
const PAUSE_MS = 200;
/** Some browsers read the file only once the user has agreed to the download. */
const KEEP_MS = 60_000;

/** A browser has no photo library, so the files are downloaded, in order. */
export const saveToPhotos = async (uris: string[]): Promise<Delivered> => {
  for (const uri of uris) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = tempName(uri);
    link.click();
    setTimeout(() => void removeTemp(uri), KEEP_MS);
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
  return 'downloaded';
};

const fileAt = async (uri: string): Promise<File> => {
  const blob = await (await fetch(uri)).blob();
  const name = tempName(uri);
  const extension = name.split('.').at(-1)?.replace('jpg', 'jpeg');
  // Browsers share only the types that they know.
  const kind = extension === 'mp4' ? 'video' : 'image';
  return new File([blob], name, { type: `${kind}/${extension}` });
};

/** Downloads instead where the browser cannot share, or the tap is too long ago for it. */
export const shareFiles = async (uris: string[]): Promise<Delivered> => {
  try {
    await navigator.share({ files: await Promise.all(uris.map(fileAt)) });
  } catch (error) {
    const dismissed = error instanceof Error && error.name === 'AbortError';
    if (!dismissed) return saveToPhotos(uris);
  }
  await Promise.all(uris.map(removeTemp));
  return 'shared';
};
