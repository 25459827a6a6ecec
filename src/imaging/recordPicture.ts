import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import { Skia } from '@shopify/react-native-skia';

/** Skia's own `createPicture` leaves its recorder behind on the web, where nothing collects it. */
export const recordPicture = (draw: (canvas: SkCanvas) => void): SkPicture => {
  const recorder = Skia.PictureRecorder();
  try {
    draw(recorder.beginRecording());
    return recorder.finishRecordingAsPicture();
  } finally {
    recorder.dispose();
  }
};

let blank: SkPicture | undefined;

export const blankPicture = (): SkPicture =>
  (blank ??= recordPicture(() => undefined));
