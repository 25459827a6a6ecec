import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { z } from 'zod';
import type { Size } from '@/helpers/geometry';

/** What ffprobe says of a video. The size is upright, and times count from the first frame. */
export interface Probe extends Size {
  /** Arguments that name the file, so that it is never taken for an option or an address. */
  input: string[];
  duration: number;
  /** When each frame starts, in order. */
  times: number[];
  /** Each frame's timestamp in the file's own units, and the length of one in seconds. */
  stamps: number[];
  tick: number;
  /** Indexes of the frames that decoding can start from. */
  keyFrames: number[];
  /** Untagged video is BT.709 on phones, while ffmpeg would assume BT.601. */
  matrix: 'auto' | 'bt709';
}

const streamSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  time_base: z.string(),
  color_space: z.string().optional(),
  side_data_list: z
    .array(z.object({ rotation: z.number().optional() }))
    .optional(),
});

const reportSchema = z.object({
  streams: z.array(streamSchema),
  packets: z.array(
    z.object({
      pts: z.number().optional(),
      dts: z.number().optional(),
      duration: z.number().optional(),
      flags: z.string(),
    }),
  ),
});

const ENTRIES =
  'stream=width,height,time_base,color_space:stream_side_data=rotation:packet=pts,dts,duration,flags';
/** Containers that hold their own frames. A playlist could name any other file. */
const CONTAINERS = 'mov,matroska,avi,mpegts';

export const probeVideo = async (path: string): Promise<Probe | null> => {
  const input = [
    '-format_whitelist',
    CONTAINERS,
    '-i',
    `file:${resolve(path)}`,
  ];
  const { stdout } = await promisify(execFile)(
    'ffprobe',

    [
      '-v',
      'error',

      '-select_streams',
      'V:0',
      '-show_entries',
      ENTRIES,
      '-of',
      'json=c=1',
      ...input,
    ],
    { maxBuffer: 2 ** 28 },
  );
  const report = reportSchema.safeParse(JSON.parse(stdout)).data;
  const stream = report?.streams.at(0);
  // A video that was trimmed without encoding keeps frames that are marked to be discarded.
  const frames = (report?.packets ?? [])
    .filter(({ flags }) => !flags.includes('D'))
    .map((packet) => ({ ...packet, stamp: packet.pts ?? packet.dts ?? 0 }))
    .sort((a, b) => a.stamp - b.stamp);
  const last = frames.at(-1);
  if (!stream || !last) return null;
  const [over, under] = stream.time_base.split('/').map(Number);
  const tick = over / under;
  const secondsAt = (stamp: number): number => (stamp - frames[0].stamp) * tick;
  const turned = stream.side_data_list?.some(
    ({ rotation = 0 }) => Math.abs(rotation) % 180 === 90,
  );
  return {
    input,
    width: turned ? stream.height : stream.width,
    height: turned ? stream.width : stream.height,
    duration: secondsAt(last.stamp + (last.duration ?? 0)),
    times: frames.map(({ stamp }) => secondsAt(stamp)),
    stamps: frames.map(({ stamp }) => stamp),
    tick,
    keyFrames: frames.flatMap(({ flags }, i) =>
      i === 0 || flags.includes('K') ? [i] : [],
    ),
    matrix: (stream.color_space ?? 'unknown') === 'unknown' ? 'bt709' : 'auto',
  };
};

/** Times that were worked out by adding steps may fall a hair short of the frame that they mean. */
const HAIR = 1e-6;

/** The index of the frame on screen at `seconds`. */
export const frameAt = ({ times }: Probe, seconds: number): number => {
  let [low, high] = [0, times.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (times[middle] <= seconds + HAIR) low = middle;
    else high = middle - 1;
  }
  return low;
};

export const keyFrameBefore = ({ keyFrames }: Probe, frame: number): number =>
  keyFrames.filter((key) => key <= frame).at(-1) ?? 0;
