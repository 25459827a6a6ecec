import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { makePage, type Picture } from './scrollingPage';
import { drawScreen, layoutOf } from './scrollingPageScreen';
import { scrollThrough } from './scrollingPageSources';
import type { Decoded } from './screenshots';

export const RATE = 20;
export const SECONDS = 3;
const END = 900;

const page = makePage('chat', 3, END + 444);
export const SCREEN = { width: page.width, ...layoutOf(page) };

// prettier-ignore
const scrollAt = scrollThrough([[0.3, 0], [1.3, 420], [1.6, 420], [2.7, END]]);

/** The clock stands still, so that frames differ only by their scroll. */
export const screenAt = (seconds: number) =>
  drawScreen(page, scrollAt(seconds), 0, []);

export const stack = (parts: Uint8Array[]): Picture => {
  const grey = Buffer.concat(parts);
  return { width: page.width, height: grey.length / page.width, grey };
};

/** The whole page between one top and one bottom bar. */
export const wholePage = stack([
  screenAt(0).grey.subarray(0, SCREEN.top * page.width),
  page.grey,
  screenAt(SECONDS).grey.subarray(-SCREEN.bottom * page.width),
]);

/** How many rows are plainly not `expected`'s. A seam that is out by one spoils most after it. */
export const wrongRows = ({ rgb }: Decoded, { width, grey }: Picture) => {
  const rows = new Set<number>();
  for (let at = 0; at < grey.length; at++)
    if (!(Math.abs(rgb[at * 3 + 1] - grey[at]) < 40))
      rows.add(Math.floor(at / width));
  return rows.size;
};

/** Runs ffmpeg on `input`, and gives the MP4 that it writes as a file to pick. */
export const encodeClip = (args: string, input?: Uint8Array) => {
  const folder = mkdtempSync(join(tmpdir(), 'clip-'));
  const path = join(folder, 'clip.mp4');
  execFileSync('ffmpeg', [...`-v error ${args}`.split(' '), path], { input });
  const buffer = readFileSync(path);
  rmSync(folder, { recursive: true });
  return { name: 'clip.mp4', mimeType: 'video/mp4', buffer };
};

export const H264 = '-c:v libx264 -preset veryfast -crf 4 -pix_fmt yuv420p';

/** The chat being scrolled, with B-frames and a single key frame. */
export const scrollingClip = (options = '') =>
  encodeClip(
    `-f rawvideo -pix_fmt gray -s ${SCREEN.width}x${SCREEN.height} -r ${RATE} -i - ${H264} -g 1000 -sc_threshold 0 ${options}`.trim(),
    Buffer.concat(
      Array.from(
        { length: SECONDS * RATE },
        (_, frame) => screenAt(frame / RATE).grey,
      ),
    ),
  );

export const plainClip = (seconds: number, yuv = [128, 128, 128]) =>
  encodeClip(
    `-f lavfi -i nullsrc=s=64x128:r=1:d=${seconds},format=yuv420p,geq=${yuv.join(':')} ${H264} -colorspace bt709`,
  );

/** Sets the track's matrix by hand, since ffmpeg's option for it differs between versions. */
export const taggedToTurnLeft = (clip: ReturnType<typeof encodeClip>) => {
  const buffer = Buffer.from(clip.buffer);
  const matrix = buffer.lastIndexOf('tkhd') + 44;
  [0, -0x10000, 0, 0x10000, 0].forEach((value, index) =>
    buffer.writeInt32BE(value, matrix + 4 * index),
  );
  return { ...clip, buffer };
};
