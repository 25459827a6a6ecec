import { VideoSample } from 'mediabunny';
import type { Plane } from '@/device/frames/shrinkPlane';
import { toRgbx } from '@/device/frames/toRgbx';
import { OUT_OF_MEMORY } from '@/device/outOfMemory';
import type { Size } from '@/helpers/geometry';

/** A decoded frame in ordinary memory. A hardware decoder stalls while its own frames are held. */
export interface CopiedFrame {
  timestamp: number;
  plane: Plane;
  /** Draws the frame upright on a new canvas. `exact` colours take a little longer. */
  draw: (size: Size, exact?: boolean) => HTMLCanvasElement;
}

/** The usual formats, which start with a plane of 8-bit brightness. */
const LUMA_FIRST = ['I420', 'NV12'] as const;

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

  // Green stands in for brightness where there is no plane of it.
  const [first, step] = planar ? [0, 1] : [1, 4];
  const { offset, stride } = layout[0];
  const place = { bytes, offset: offset + first, stride, step };
  const plane = { ...place, width, height, fullRange, rotation, flip };
  // A screen's values are sRGB, though recorders tag them with television's curve.
  const colours = {
    primaries: colorSpace.primaries ?? 'bt709',
    transfer: 'iec61966-2-1',
  } as const;
  const matrix = colorSpace.matrix ?? 'bt709';
  const shape = { codedWidth: width, codedHeight: height, timestamp: 0 };

  const frameOf = (exact: boolean): VideoFrame => {
    if (!planar)
      return new VideoFrame(bytes, { ...shape, format: 'RGBX', layout });
    if (!exact)
      return new VideoFrame(bytes, {
        ...shape,
        format: planar,
        layout,
        colorSpace: { ...colours, matrix, fullRange },
      });
    return new VideoFrame(toRgbx(plane, layout, matrix), {
      ...shape,
      format: 'RGBX',
      colorSpace: { ...colours, matrix: 'rgb', fullRange: true },
    });
  };

  const draw: CopiedFrame['draw'] = (size, exact = false) => {
    const canvas = Object.assign(document.createElement('canvas'), size);
    const context = canvas.getContext('2d', {
      alpha: false,
      willReadFrequently: true,
    });
    if (!context) throw new Error(OUT_OF_MEMORY);
    const upright = new VideoSample(frameOf(exact), { rotation, flip });
    context.imageSmoothingQuality = 'medium';
    upright.draw(context, 0, 0, size.width, size.height);
    upright.close();
    return canvas;
  };

  return { timestamp, plane, draw };
};
