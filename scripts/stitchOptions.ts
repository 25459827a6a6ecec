import { extname } from 'node:path';
import { parseArgs } from 'node:util';
import { LIMITS } from '@/constants';
import type { Axis } from '@/helpers/geometry';
import type { ImageFormat } from '@/project/schema';

const USAGE =
  'Usage: npm run -s stitch -- [--auto] [--every SECONDS] [--horizontal] [--overlap PX] [--spacing PX] INPUT... -o OUT.png|.jpg|.webp';

const FORMAT_BY_EXTENSION: Record<string, ImageFormat | undefined> = {
  '.png': 'png',
  '.jpg': 'jpeg',
  '.jpeg': 'jpeg',
  '.webp': 'webp',
};

const VIDEO_EXTENSION = /\.(mp4|mov|m4v|mkv|webm|3gp|avi)$/i;

export interface Options {
  inputs: string[];
  output: string;
  format: ImageFormat;
  axis: Axis;
  overlap: number;
  spacing: number;
  /** Whether to find the seams. */
  auto: boolean;
  /** Whether the input is one video. */
  video: boolean;
  /** Seconds between the frames to take. */
  every?: number;
}

const pixels = (option: string, text: string, most = Infinity): number => {
  if (/^\d+$/.test(text) && Number(text) <= most) return Number(text);
  const range = most === Infinity ? '' : ` from 0 to ${most}`;
  throw new Error(
    `--${option}: Give a whole number of pixels${range}, not "${text}".`,
  );
};

const interval = (text: string): number => {
  const { minInterval, maxInterval } = LIMITS;
  const seconds = Number(text);
  if (seconds >= minInterval && seconds <= maxInterval) return seconds;
  throw new Error(
    `--every: Give seconds from ${minInterval} to ${maxInterval}, not "${text}".`,
  );
};

export const readOptions = (): Options => {
  const { values, positionals: inputs } = parseArgs({
    allowPositionals: true,
    options: {
      auto: { type: 'boolean', default: false },
      every: { type: 'string' },
      horizontal: { type: 'boolean' },
      overlap: { type: 'string', default: '0' },
      spacing: { type: 'string', default: '0' },
      output: { type: 'string', short: 'o' },
    },
  });
  const { output } = values;
  if (!output || inputs.length === 0) throw new Error(USAGE);
  if (inputs.length > LIMITS.maxItems) {
    throw new Error(`Give at most ${LIMITS.maxItems} images.`);
  }
  const format = FORMAT_BY_EXTENSION[extname(output).toLowerCase()];
  if (!format) throw new Error(`${output}: Use .png, .jpg or .webp.`);
  const { auto } = values;
  const every = values.every === undefined ? undefined : interval(values.every);
  const video =
    every !== undefined || inputs.some((input) => VIDEO_EXTENSION.test(input));
  if (video && (inputs.length > 1 || (!auto && every === undefined))) {
    throw new Error(
      'Give one video by itself, with --auto or --every SECONDS.',
    );
  }
  if (auto && (Number(values.overlap) > 0 || Number(values.spacing) > 0)) {
    throw new Error(
      '--auto sets the seams itself. Leave out --overlap and --spacing.',
    );
  }
  return {
    auto,
    video,
    every,
    inputs,
    output,
    format,
    axis: values.horizontal ? 'horizontal' : 'vertical',
    overlap: pixels('overlap', values.overlap),
    spacing: pixels('spacing', values.spacing, LIMITS.spacing),
  };
};
