import { decodeFrames } from './decodeFrames';
import { frameAt, type Probe } from './probeVideo';

const BMP_HEADER_BYTES = 54;

/** ffmpeg parses a sum by recursion with a limited depth, so a long one is bracketed in halves. */
const anyOf = (stamps: number[]): string => {
  if (stamps.length === 1) return `eq(pts,${stamps[0]})`;
  const half = stamps.length >> 1;
  return `(${anyOf(stamps.slice(0, half))}+${anyOf(stamps.slice(half))})`;
};

/**
 * A file for each of `times`, which must be in order, from one pass over the video. They last
 * seconds, so they are not worth compressing.
 */
export async function* fullFrames(
  probe: Probe,
  times: number[],
): AsyncGenerator<Uint8Array, void> {
  const { width, height, stamps, matrix } = probe;
  const wanted = times.map((seconds) => frameAt(probe, seconds));
  if (wanted.length === 0) return;
  const filters = [
    `select='${anyOf(wanted.map((frame) => stamps[frame]))}'`,
    `scale=${width}:${height}:in_color_matrix=${matrix}:flags=bilinear+accurate_rnd+full_chroma_int`,
    'format=bgr24',
  ].join();
  const bytes = BMP_HEADER_BYTES + height * 4 * Math.ceil((3 * width) / 4);
  for await (const bmp of decodeFrames(
    probe,
    wanted[0],
    filters,
    bytes,
    'bmp',
  )) {
    for (const frame = wanted[0]; wanted[0] === frame; wanted.shift())
      yield bmp;
    if (wanted.length === 0) return;
  }
  throw new Error('It ends before its last frame.');
}
