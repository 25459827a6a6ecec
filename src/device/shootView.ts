import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { needRoomFor, readUri, removeLooseShots } from '@/device/files';
import { rethrowWriteError } from '@/helpers/NotEnoughSpace';

/** A PNG of the view, in device pixels. On Android the view must not be collapsable. */
export const shootView = async (
  view: RefObject<View | null>,
): Promise<Uint8Array> => {
  const file = await captureRef(view, {
    format: 'png',
    result: 'tmpfile',
  }).catch((error: unknown) => {
    removeLooseShots();
    return rethrowWriteError(error);
  });
  try {
    // On a full disk Android leaves half a file and reports nothing.
    needRoomFor(0);
    // iOS gives a bare path, and takes only that back.
    return await readUri(file.startsWith('/') ? `file://${file}` : file);
  } finally {
    releaseCapture(file);
  }
};
