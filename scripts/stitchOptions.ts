import { extname } from 'node:path';
import { parseArgs } from 'node:util';
import { LIMITS } from '@/constants';
import type { Axis } from '@/helpers/geometry';
import type { ImageFormat } from '@/project/schema';

const USAGE =
  'Usage: npm run -s stitch -- [--horizontal] [--overlap PX] [--spacing PX] INPUT... -o OUT.png|.jpg|.webp';

const FORMAT_BY_EXTENSION: Record<string, ImageFormat | undefined> = {
  '.png': 'png',
  '.jpg': 'jpeg',
  '.jpeg': 'jpeg',
  '.webp': 'webp',
};

export interface Options {
  inputs: string[];
  output: string;
  format: ImageFormat;
  axis: Axis;
  overlap: number;
  spacing: number;
}

const pixels = (option: string, text: string, most = Infinity): number => {
  if (/^\d+$/.test(text) && Number(text) <= most) return Number(text);
  const range = most === Infinity ? '' : ` from 0 to ${most}`;
  throw new Error(
    `--${option}: Give a whole number of pixels${range}, not "${text}".`,
  );
};

export const readOptions = (): Options => {
  const { values, positionals: inputs } = parseArgs({
    allowPositionals: true,
    options: {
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
  return {
    inputs,
    output,
    format,
    axis: values.horizontal ? 'horizontal' : 'vertical',
    overlap: pixels('overlap', values.overlap),
    spacing: pixels('spacing', values.spacing, LIMITS.spacing),
  };
};
