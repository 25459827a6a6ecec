import type { VideoSample } from 'mediabunny';
import type { Plane } from '@/device/frames/shrinkPlane';
import { toRgbx } from '@/device/frames/toRgbx';

/** A decoded frame in ordinary memory. A hardware decoder stalls while its own frames are held. */
export interface CopiedFrame {
  timestamp: number;
  plane: Plane;
  primaries: VideoColorPrimaries;
  /** Fills an image of the plane's size. */
  paint: (image: ImageData) => void;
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
  const matrix = colorSpace.matrix ?? 'bt709';
  return {
    timestamp,
    plane,
    // The browser has already brought other formats to sRGB.
    primaries: (planar && colorSpace.primaries) ?? 'bt709',
    paint: ({ data }) =>
      planar ? toRgbx(plane, layout, matrix, data) : data.set(bytes),
  };
};
