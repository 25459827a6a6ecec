import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { fileAt } from './phone';

const decode = (bytes: Uint8Array) => {
  const folder = mkdtempSync(join(tmpdir(), 'double-'));
  const path = join(folder, 'video.mp4');
  const run = (program: string, args: string) =>
    execFileSync(program, ['-v', 'quiet', '-i', path, ...args.split(' ')], {
      maxBuffer: 2 ** 28,
    });
  try {
    writeFileSync(path, bytes);
    const { streams, frames, format } = JSON.parse(
      run(
        'ffprobe',
        '-select_streams v -of json -show_entries stream=width,height,duration:stream_side_data=rotation:frame=pts_time,key_frame:format=duration',
      ).toString(),
    );
    if (streams.length === 0) return { duration: 0, frames: [] };
    // ffmpeg turns the frames upright, as both phones do.
    const [{ width: across, height: down, side_data_list: notes }] = streams;
    const turned = notes?.some(({ rotation }) => Math.abs(rotation) === 90);
    const [width, height] = turned ? [down, across] : [across, down];
    const rgb = run(
      'ffmpeg',
      '-an -vsync passthrough -pix_fmt rgb24 -f rawvideo -',
    );
    const length = width * height * 3;
    return {
      /** Of the whole file, whose sound may outlast its picture. */
      duration: Number(format.duration),
      pictureEnds: Number(streams[0].duration),
      frames: frames.map(({ pts_time, key_frame }, index) => ({
        seconds: Number(pts_time),
        key: key_frame === 1,
        open: () =>
          sharp(rgb.subarray(index * length, (index + 1) * length), {
            raw: { width, height, channels: 3 },
          }),
      })),
    };
  } finally {
    rmSync(folder, { recursive: true });
  }
};

const decoded = new Map<string, ReturnType<typeof decode>>();

/** What a phone's decoder finds in a file. It throws if the file is gone or is no video. */
export const videoAt = (uri: string) => {
  const { buffer } = fileAt(uri);
  if (!decoded.has(uri)) decoded.set(uri, decode(buffer));
  return decoded.get(uri);
};

export const nearest = (frames, seconds: number) =>
  frames.reduce((best, frame) =>
    Math.abs(frame.seconds - seconds) < Math.abs(best.seconds - seconds)
      ? frame
      : best,
  );

/** iOS with no tolerance: the frame on screen, and a failure once the picture has ended. */
export const onScreen = ({ frames, pictureEnds }, seconds: number) => {
  if (seconds >= pictureEnds) throw new Error('Cannot Open');
  return frames.findLast((frame) => frame.seconds <= seconds + 1e-6);
};
