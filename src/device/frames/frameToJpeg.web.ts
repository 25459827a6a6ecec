import type { CopiedFrame } from '@/device/frames/copyFrame';
import { withCanvas } from '@/device/workers/canvases.web';
import type { Size } from '@/helpers/geometry';
import { rotateSize } from '@/project/itemGeometry';

type Context = OffscreenCanvasRenderingContext2D;

const OPAQUE = { alpha: false };

/** Used again for every frame. */
let scratch: ImageData | undefined;

const paint = (context: Context, frame: CopiedFrame): void => {
  const { width, height } = frame.plane;
  if (scratch?.width !== width || scratch.height !== height)
    scratch = new ImageData(width, height);
  frame.paint(scratch);
  // Chromium keeps a copy of each VideoFrame that it draws until the collector next runs.
  if (frame.primaries === 'bt709') return context.putImageData(scratch, 0, 0);
  const tagged = new VideoFrame(scratch.data, {
    format: 'RGBX',
    codedWidth: width,
    codedHeight: height,
    timestamp: 0,
    colorSpace: {
      primaries: frame.primaries,
      // A screen's values are on sRGB's curve, though recorders tag them with television's.
      transfer: 'iec61966-2-1',
      matrix: 'rgb',
      fullRange: true,
    },
  });
  context.drawImage(tagged, 0, 0);
  tagged.close();
};

/** The frame upright, in sRGB, at `size`. */
export const frameToJpeg = (
  frame: CopiedFrame,
  size: Size,
  quality: number,
): Promise<Blob> => {
  const { plane } = frame;
  const { width, height } = rotateSize(size, plane.rotation);
  const encode = ({ canvas }: Context): Promise<Blob> =>
    canvas.convertToBlob({ type: 'image/jpeg', quality });
  const turned = (whole: Context): Promise<Blob> =>
    withCanvas(size, OPAQUE, (context) => {
      context.translate(size.width / 2, size.height / 2);
      context.scale(plane.flip ? -1 : 1, 1);
      context.rotate((plane.rotation * Math.PI) / 180);
      context.imageSmoothingQuality = 'medium';
      context.drawImage(whole.canvas, -width / 2, -height / 2, width, height);
      return encode(context);
    });
  return withCanvas(plane, OPAQUE, (whole) => {
    paint(whole, frame);
    const asItIs =
      plane.rotation === 0 &&
      !plane.flip &&
      width === plane.width &&
      height === plane.height;
    return asItIs ? encode(whole) : turned(whole);
  });
};
