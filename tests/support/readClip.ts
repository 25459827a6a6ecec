import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs ffmpeg or ffprobe on a video. Gives what it prints, or the MP4 written where `args` say OUTPUT. */
export const readClip = (bytes: Uint8Array, program: string, args: string) => {
  const folder = mkdtempSync(join(tmpdir(), 'clip-'));
  const [input, output] = [join(folder, 'in'), join(folder, 'out.mp4')];
  const words = args
    .split(' ')
    .map((word) => (word === 'OUTPUT' ? output : word));
  try {
    writeFileSync(input, bytes);
    const printed = execFileSync(program, [
      '-v',
      'quiet',
      '-i',
      input,
      ...words,
    ]);
    return words.includes(output) ? readFileSync(output) : printed;
  } finally {
    rmSync(folder, { recursive: true });
  }
};
