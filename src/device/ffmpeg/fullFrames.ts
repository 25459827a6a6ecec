import type { Pixels } from '@/stitch/types';
import { decodeFrames } from './decodeFrames';
import { frameAt, type Probe } from './probeVideo';

/** ffmpeg parses a sum by recursion with a limited depth, so a long one is bracketed in halves. */
const anyOf = (stamps: number[]): string => {
  if (stamps.length === 1) return `eq(pts,${stamps[0]})`;
  const half = stamps.length >> 1;
  return `(${anyOf(stamps.slice(0, half))}+${anyOf(stamps.slice(half))})`;
};

/** Each frame that `times` fall in, in order of time and in colour, from one pass over the video. */
export async function* fullFrames(
  probe: Probe,
  times: number[],
): AsyncGenerator<Pixels & { times: number[] }, void> {
  const { width, height, stamps, matrix } = probe;
  const indexes = times.map((seconds) => frameAt(probe, seconds));
  const wanted = [...new Set(indexes)].sort((a, b) => a - b);
  if (wanted.length === 0) return;
  const filters = [
    `select='${anyOf(wanted.map((frame) => stamps[frame]))}'`,
    `scale=${width}:${height}:in_color_matrix=${matrix}:flags=bilinear+accurate_rnd+full_chroma_int`,
    'format=rgba',
  ].join();
  for await (const rgba of decodeFrames(
    probe,
    wanted[0],
    filters,
    width * height * 4,
  )) {
    const frame = wanted.shift();
    yield {
      width,
      height,
      rgba,
      times: times.filter((_, i) => indexes[i] === frame),
    };
    if (wanted.length === 0) return;
  }
  throw new Error('It ends before its last frame.');
}
