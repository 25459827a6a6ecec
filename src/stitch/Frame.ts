import type { Axis } from '@/helpers/geometry';
import type { Pace } from './pacer';
import { stripSize, toStrip, type Strip } from './strip';
import type { FrameSource, Pixels } from './types';

/** One frame at 60 a second, and a little. */
export const FINEST_GAP = 0.02;

/** One frame of a video. A strip is worked out only when it is first wanted. */
export class Frame {
  private readonly views = new Map<Axis, Pixels | Strip>();

  private constructor(
    readonly seconds: number,
    private readonly pace: Pace,
  ) {}

  static async read(
    source: FrameSource,
    seconds: number,
    axes: Axis[],
    pace: Pace,
  ): Promise<Frame> {
    const frame = new Frame(seconds, pace);
    const sizes = axes.map((axis) => stripSize(source, axis));
    const read = await source.read(seconds, sizes);
    axes.forEach((axis, index) => frame.views.set(axis, read[index]));
    await pace();
    return frame;
  }

  has(axis: Axis): boolean {
    return this.views.has(axis);
  }

  async strip(axis: Axis): Promise<Strip> {
    const view = this.views.get(axis);
    if (!view) throw new Error(`The frame was not read for a ${axis} scroll`);
    const strip = 'rgba' in view ? await toStrip(view, axis, this.pace) : view;
    this.views.set(axis, strip);
    return strip;
  }
}
