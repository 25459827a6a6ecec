import sharp from 'sharp';
import { readUri } from '@/device/files';
import { unattended } from '@/helpers/job';
import { exportProject } from '@/imaging/exportProject';
import { storeImage } from '@/imaging/storeImage';
import type { Project } from '@/project/schema';

type Painter = (x: number, y: number) => number[];

export const PNG = {
  format: 'png',
  quality: 90,
  scale: 1,
  parts: false,
} as const;

/** Differs in every pixel from its neighbours. */
export const speckle: Painter = (x, y) => [x * 37 + y, y * 53 + x, x * y];

export const pngOf = (width: number, height: number, paint: Painter) => {
  const rgba = new Uint8Array(4 * width * height).fill(255);
  for (let at = 0; at < width * height; at++) {
    rgba.set(paint(at % width, Math.floor(at / width)), 4 * at);
  }
  return sharp(rgba, { raw: { width, height, channels: 4 } })
    .png()
    .toBuffer();
};

export const stored = async (width: number, height: number, paint: Painter) =>
  storeImage(await pngOf(width, height, paint));

export const withLookUp = (pixels: {
  width: number;
  height: number;
  rgba: Uint8Array;
}) => ({
  ...pixels,
  at: (x: number, y: number) => {
    const start = 4 * (y * pixels.width + x);
    return [...pixels.rgba.subarray(start, start + 4)];
  },
});

export const pixelsOf = async (file: Uint8Array | string) => {
  const { data, info } = await sharp(file)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return withLookUp({ width: info.width, height: info.height, rgba: data });
};

export const exported = async (project: Project, choices = {}) => {
  const [uri] = await exportProject(
    project,
    { ...PNG, ...choices },
    unattended,
  );
  return pixelsOf(await readUri(uri));
};

/** The project with `changes[i]` made to item `i`. */
export const withChanges = (project: Project, changes: object[]) => ({
  ...project,
  items: project.items.map((item, index) => ({ ...item, ...changes[index] })),
});

export const coloursIn = ({ rgba }: { rgba: Uint8Array }) =>
  new Set(
    Array.from({ length: rgba.length / 4 }, (_, at) =>
      rgba.subarray(4 * at, 4 * at + 4).join(),
    ),
  );
