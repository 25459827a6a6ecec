import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { takePixels } from '@/imaging/squeeze';
import { openImage } from './decodeImage';
import { openVideo } from './video.node';

const folder = mkdtempSync(join(tmpdir(), 'video-'));
afterAll(() => rmSync(folder, { recursive: true }));

const ffmpeg = (name: string, args: string, input: string[] = []) => {
  const path = join(folder, name);
  execFileSync('ffmpeg', ['-v', 'error', ...input, ...args.split(' '), path]);
  return path;
};

/** Frame N has the grey 2N in its top half, ten frames a second. */
const COUNTING =
  "-f lavfi -i color=s=64x128:r=10:d=10,format=gray,geq=lum='if(lt(Y,64),2*N,255)'";
const H264 = '-c:v libx264 -crf 1 -pix_fmt yuv420p';
const SMALL = [{ width: 4, height: 128 }];

const savedPixels = async (video, seconds: number) => {
  const files = [];
  // Two times within one frame.
  for await (const file of video.saveFrames([seconds, seconds + 0.01]))
    files.push(file);
  expect(files).toEqual([files[0], files[0]]);
  return takePixels(openImage(files[0])).rgba;
};

it.each([
  ['B-frames', `${COUNTING} ${H264} -bf 3 -g 12`, 1],
  ['one key frame', `${COUNTING} ${H264} -g 1000`, 1],
  ['a late start', `${COUNTING} ${H264} -g 12 -output_ts_offset 7.3`, 1],
  [
    'dropped frames',
    `${COUNTING},select='not(mod(n,3))' -vsync vfr ${H264} -g 5`,
    3,
  ],
  [
    'HEVC',
    `${COUNTING} -c:v libx265 -x265-params log-level=none:keyint=12:lossless=1 -pix_fmt yuv420p`,
    1,
  ],
])('reads exact frames in any order with %s', async (name, args, every) => {
  const video = await openVideo(ffmpeg(`-${name}: 'x'.mp4`, args));
  const frameOf = (seconds: number) =>
    Math.floor((seconds * 10) / every) * every;
  for (const seconds of [0, 0.55, 0.25, 9.65, 4.75, 3.65, 1.25]) {
    const [{ rgba }] = await video.read(seconds, SMALL);
    expect(Math.abs(rgba[0] - 2 * frameOf(seconds))).toBeLessThan(2);
  }
  const saved = await savedPixels(video, 6.15);
  expect(Math.abs(saved[0] - 2 * frameOf(6.15))).toBeLessThan(2);
  await video.close();
});

it('turns a rotated video upright', async () => {
  const plain = ffmpeg('plain.mp4', `${COUNTING} ${H264}`);
  const probe = execFileSync('ffmpeg', [
    '-v',
    'quiet',
    '-h',
    'long',
  ]).toString();
  const turned = probe.includes('display_rotation')
    ? ffmpeg('turned.mp4', '-c copy', ['-display_rotation', '90', '-i', plain])
    : ffmpeg('turned.mp4', '-c copy -metadata:s:v rotate=90', ['-i', plain]);
  const video = await openVideo(turned);
  const [{ rgba }] = await video.read(0, [{ width: 2, height: 1 }]);
  await video.close();
  expect([video.width, video.height]).toEqual([128, 64]);
  expect(Math.abs(rgba[0] - rgba[4])).toBeGreaterThan(200);
});

it.each(['bt709', 'bt470bg'])(
  'keeps the colours of %s video',
  async (matrix) => {
    const source = `-f lavfi -i color=0x20c060:s=64x64:d=0.2,format=rgb24,scale=out_color_matrix=${matrix},format=yuv420p`;
    const video = await openVideo(
      ffmpeg(`${matrix}.mp4`, `${source} ${H264} -colorspace ${matrix}`),
    );
    const saved = await savedPixels(video, 0);
    const errors = [0x20, 0xc0, 0x60].map((value, i) =>
      Math.abs(saved[i] - value),
    );
    expect(Math.max(...errors)).toBeLessThan(5);
  },
);

it('refuses what it cannot read, with the reason', async () => {
  const long = ffmpeg(
    'long.mp4',
    `-f lavfi -i color=s=16x16:r=1:d=602 ${H264}`,
  );
  const text = join(folder, 'text.mp4');
  writeFileSync(text, 'not a video');
  await expect(openVideo(long)).rejects.toThrow(
    "Can't read this video. It is longer than 10 minutes.",
  );
  await expect(openVideo(text)).rejects.toThrow(
    /Can't read this video.*damaged/,
  );
  await expect(openVideo(join(folder, 'none.mp4'))).rejects.toThrow(
    /does not exist/,
  );
});
