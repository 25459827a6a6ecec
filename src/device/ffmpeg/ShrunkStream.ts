import type { Size } from '@/helpers/geometry';
import { LOOK_BACK_SECONDS, type Pixels } from '@/stitch/types';
import { decodeFrames } from './decodeFrames';
import { frameAt, keyFrameBefore, type Probe } from './probeVideo';

/** Starting ffmpeg again costs about as much as decoding this many frames. */
const RESTART_FRAMES = 60;
/** Averaging down a column is slow, and this many rows of each output row give the same grey. */
const ROWS_AVERAGED = 12;

const shrinkTo = (probe: Probe, { width, height }: Size): string => {
  const rows = ROWS_AVERAGED * height;
  const thin = rows < probe.height ? `scale=iw:${rows}:flags=neighbor,` : '';
  return `${thin}scale=${width}:${height}:flags=area:out_range=pc,format=gray`;
};

const toRgba = (grey: Uint8Array): Uint8Array => {
  const words = new Uint32Array(grey.length);
  for (let i = 0; i < grey.length; i++)
    words[i] = 0xff000000 + grey[i] * 0x010101;
  return new Uint8Array(words.buffer);
};

/** A video decoded in order at one small size. It is grey, which is all that matching uses. */
export class ShrunkStream {
  private frames?: AsyncGenerator<Uint8Array, void>;
  /** The latest frames, of which the last is frame `next - 1`. */
  private recent: Uint8Array[] = [];
  private next = 0;

  constructor(
    private readonly probe: Probe,
    private readonly size: Size,
  ) {}

  async read(seconds: number): Promise<Pixels> {
    const { probe, size } = this;
    const wanted = frameAt(probe, seconds);
    const oldest = frameAt(probe, seconds - LOOK_BACK_SECONDS);
    const passed = wanted < this.next - this.recent.length;
    const farAhead = keyFrameBefore(probe, oldest) > this.next + RESTART_FRAMES;
    if (!this.frames || passed || farAhead) {
      await this.close();
      const bytes = size.width * size.height;
      this.frames = decodeFrames(probe, oldest, shrinkTo(probe, size), bytes);
      this.next = oldest;
    }
    while (this.next <= wanted) {
      const { value } = await this.frames.next();
      if (!value) throw new Error('It ends before its last frame.');
      this.recent.push(value);
      this.next++;
      if (this.next - this.recent.length < oldest) this.recent.shift();
    }
    const grey = this.recent[wanted - this.next + this.recent.length];
    return { ...size, rgba: toRgba(grey) };
  }

  async close(): Promise<void> {
    await this.frames?.return();
    this.frames = undefined;
    this.recent = [];
  }
}
