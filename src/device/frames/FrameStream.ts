import type { InputVideoTrack, VideoSample } from 'mediabunny';
import { EncodedPacketSink, VideoSampleSink } from 'mediabunny';
import type { CopiedFrame } from '@/device/frames/copyFrame';
import { copyFrame } from '@/device/frames/copyFrame';

/** Decoders round timestamps to the microsecond, and sums of steps fall a hair short. */
const HAIR = 2e-6;
const TIMES_ONLY = { metadataOnly: true };

/** Decodes a track in order, and goes back to a key frame only when that is the shorter way. */
export class FrameStream {
  private readonly packets: EncodedPacketSink;
  private samples?: AsyncGenerator<VideoSample, void>;
  /** Frames that follow one another, up to the last one decoded. */
  private recent: CopiedFrame[] = [];
  /** Memory to use again. Left to the collector, it piles up by the hundred megabytes. */
  private readonly spares: Uint8Array[] = [];

  constructor(private readonly track: InputVideoTrack) {
    this.packets = new EncodedPacketSink(track);
  }

  /** The frame on screen at `time`. Those of the `lookBack` seconds before it stay at hand. */
  async frameAt(time: number, lookBack = 0): Promise<CopiedFrame> {
    const wanted = await this.startOf(time);
    const atHand = this.recent.find(
      ({ timestamp }) => Math.abs(timestamp - wanted) < HAIR,
    );
    if (atHand) return atHand;
    const oldest = await this.startOf(time - lookBack);
    const key = await this.packets.getKeyPacket(oldest, TIMES_ONLY);
    const reached = this.recent.at(-1)?.timestamp ?? Infinity;
    if (!this.samples || wanted < reached || (key?.timestamp ?? 0) > reached) {
      await this.stop();
      this.samples = new VideoSampleSink(this.track).samples(oldest + HAIR);
    }
    try {
      return await this.decodeUpTo(this.samples, wanted, oldest);
    } catch (error) {
      await this.stop();
      throw error;
    }
  }

  private async stop(): Promise<void> {
    await this.samples?.return();
    this.samples = undefined;
    this.forget(this.recent.length);
  }

  private forget(count: number): void {
    for (const { plane } of this.recent.splice(0, count))
      this.spares.push(plane.bytes);
  }

  private async startOf(time: number): Promise<number> {
    const packet =
      (await this.packets.getPacket(time + HAIR, TIMES_ONLY)) ??
      (await this.packets.getFirstPacket(TIMES_ONLY));
    return packet?.timestamp ?? 0;
  }

  private async decodeUpTo(
    samples: AsyncGenerator<VideoSample, void>,
    wanted: number,
    oldest: number,
  ): Promise<CopiedFrame> {
    const isOld = ({ timestamp }: { timestamp: number }): boolean =>
      timestamp < oldest - HAIR;
    this.forget(this.recent.filter(isOld).length);
    for (;;) {
      const { value: sample } = await samples.next();
      if (!sample) throw new Error('The video ends before its last frame.');
      try {
        if (isOld(sample)) continue;
        const frame = await copyFrame(sample, this.spares.pop());
        this.recent.push(frame);
        if (frame.timestamp > wanted - HAIR) return frame;
      } finally {
        sample.close();
      }
    }
  }
}
