// Makes assets/sample.mp4, the recording behind "Try a sample". Needs ffmpeg.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { drawBars, drawChat, SCREEN } from './sample/drawChat';

const SECONDS = 5.2;
/** When each swipe starts, and for how long it glides. */
const SWIPES = [
  [0.4, 1.3],
  [1.8, 1.3],
  [3.3, 1.4],
];

/** An ffmpeg expression for how far down the page is. Even rows keep the colour planes whole. */
const scrollOf = (travel: number): string => {
  const done = SWIPES.map(
    ([start, length]) => `(1-pow(1-clip((t-${start})/${length},0,1),2.5))`,
  );
  return `2*round(${travel / 2 / SWIPES.length}*(${done.join('+')}))`;
};

const main = async (): Promise<void> => {
  const folder = mkdtempSync(join(tmpdir(), 'sample-'));
  const [page, bars] = [join(folder, 'page.png'), join(folder, 'bars.png')];
  const { height } = await sharp(Buffer.from(drawChat())).toFile(page);
  await sharp(Buffer.from(drawBars())).toFile(bars);
  const crop = `crop=iw:${SCREEN.height}:0:'${scrollOf(height - SCREEN.height)}'`;
  // prettier-ignore
  execFileSync('ffmpeg', [
    '-v', 'error', '-y', '-framerate', '30', '-i', page, '-i', bars, '-t', `${SECONDS}`,
    '-filter_complex',
    `[0]loop=-1:1,${crop}[page];[page][1]overlay=format=rgb,scale=out_color_matrix=bt709,format=yuv420p`,
    '-c:v', 'libx264', '-preset', 'slow', '-crf', '19', '-g', '40', '-bf', '0', '-me_range', '96', '-me_method', 'umh',
    '-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1',
    '-movflags', '+faststart', '-map_metadata', '-1', 'assets/sample.mp4',
  ]);
  rmSync(folder, { recursive: true });
};

void main();
