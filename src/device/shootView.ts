import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { readUri } from '@/device/files';

/** A PNG of the view, in device pixels. On Android the view must not be collapsable. */
export const shootView = async (
  view: RefObject<View | null>,
): Promise<Uint8Array> => {
  const file = await captureRef(view, { format: 'png', result: 'tmpfile' });
  try {
    // iOS gives a bare path, and takes only that back.
    return await readUri(file.startsWith('/') ? `file://${file}` : file);
  } finally {
    releaseCapture(file);
  }
};
