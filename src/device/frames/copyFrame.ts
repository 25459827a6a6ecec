import { VideoSample } from 'mediabunny';
import type { Plane } from '@/device/frames/shrinkPlane';
import { OUT_OF_MEMORY } from '@/device/outOfMemory';
import type { Size } from '@/helpers/geometry';

/** A decoded frame in ordinary memory. A hardware decoder stalls while its own frames are held. */
export interface CopiedFrame {
  timestamp: number;
  plane: Plane;
  /** Draws the frame upright on a new canvas. */
  draw: (size: Size) => HTMLCanvasElement;
}

/** Formats that start with a plane of 8-bit brightness. */
const LUMA_FIRST = ['I420', 'I422', 'I444', 'NV12'] as const;

/** `spare` is the memory of a frame that is no longer needed. */
export const copyFrame = async (
  sample: VideoSample,
  spare?: Uint8Array,
): Promise<CopiedFrame> => {
  const { rotation, flip, timestamp, colorSpace, visibleRect } = sample;
  const { width, height } = visibleRect;
  const planar = LUMA_FIRST.find((format) => format === sample.format);
  const options = planar ? {} : ({ format: 'RGBX' } as const);
  const length = sample.allocationSize(options);
  const bytes = spare?.length === length ? spare : new Uint8Array(length);
  const layout = await sample.copyTo(bytes, options);
  const fullRange = !planar || colorSpace.fullRange === true;

  const draw = (size: Size): HTMLCanvasElement => {
    const frame = new VideoFrame(bytes, {
      format: planar ?? 'RGBX',
      codedWidth: width,
      codedHeight: height,
      timestamp: 0,
      layout,
      // A screen's values are sRGB, though recorders tag them with television's curve.
      colorSpace: planar && {
        matrix: colorSpace.matrix ?? 'bt709',
        primaries: colorSpace.primaries ?? 'bt709',
        transfer: 'iec61966-2-1',
        fullRange,
      },
    });
    const upright = new VideoSample(frame, { rotation, flip });
    const canvas = Object.assign(document.createElement('canvas'), size);
    const context = canvas.getContext('2d', {
      alpha: false,
      willReadFrequently: true,
    });
    if (context) {
      context.imageSmoothingQuality = 'medium';
      upright.draw(context, 0, 0, size.width, size.height);
    }
    upright.close();
    if (!context) throw new Error(OUT_OF_MEMORY);
    return canvas;
  };

  // Green stands in for brightness where there is no plane of it.
  const [first, step] = planar ? [0, 1] : [1, 4];
  const { offset, stride } = layout[0];
  const place = { bytes, offset: offset + first, stride, step };
  return {
    timestamp,
    plane: { ...place, width, height, fullRange, rotation, flip },
    draw,
  };
};
