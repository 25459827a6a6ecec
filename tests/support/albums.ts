import { createHash } from 'node:crypto';
import sharp from 'sharp';
import type { Album } from '@/device/album/Album';
import { fill, makePage, randomFrom, words, write } from './scrollingPage';

export interface AlbumTestFile {
  name: string;
  buffer: Uint8Array;
  modified?: number;
}

/** A JPEG with soft shapes, hard edges and grain, as a camera's has. */
export const makePhoto = async (seed: number, width = 900, height = 600) => {
  const random = randomFrom(seed * 7919);
  const upTo = (most: number) => Math.floor(random() * most);
  const shapes = Array.from({ length: 60 }, (_, at) => {
    const colour = `hsl(${upTo(360)},45%,${15 + upTo(70)}%)`;
    return `<ellipse cx="${upTo(width)}" cy="${upTo(height)}" rx="${upTo(width / (2 + at / 6))}" ry="${upTo(height / (2 + at / 6))}" fill="${colour}" opacity="0.7"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="#789"/>${shapes.join('')}</svg>`;
  const rgb = await sharp(Buffer.from(svg)).removeAlpha().raw().toBuffer();
  for (let at = 0; at < rgb.length; at++) rgb[at] = rgb[at] * 0.94 + upTo(14);
  return sharp(rgb, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 92 })
    .toBuffer();
};

export const copyOf = (image: Uint8Array, width: number, quality: number) =>
  sharp(image).resize(width).jpeg({ quality }).toBuffer();

/** Screenshots of one chat, the same in all but the words of the last message. */
export const makeChatShot = (seed: number) => {
  const page = makePage('chat', 1, 1100, 512);
  fill(page, 72, 980, 280, 72, 255);
  write(page, 84, 1000, words(randomFrom(seed * 7919), 12));
  const { grey, width, height } = page;
  return sharp(grey, { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
};

/** A library in memory that notes which files were read, and how much. */
export const albumOf = (files: AlbumTestFile[]) => {
  const bytesRead = new Map<string, number>();
  const kept = new Map<string, string>();
  const bytesAt = (id: string) =>
    files.find(({ name }) => name === id)?.buffer ?? new Uint8Array();
  const take = (id: string, start = 0, length = Infinity) => {
    const part = bytesAt(id).subarray(start, start + length);
    bytesRead.set(id, (bytesRead.get(id) ?? 0) + part.length);
    return part;
  };
  const album: Album = {
    limited: false,
    list: async () =>
      files.map(({ name, modified = 1 }) => ({
        id: name,
        name,
        modified,
        video: false,
        taken: null,
        duration: null,
      })),
    locate: async ({ id }) => ({
      uri: id,
      bytes: bytesAt(id).length,
    }),
    digest: async ({ id }, start, length) =>
      createHash('sha256')
        .update(take(id, start, length))
        .digest('base64'),
    shrink: async ({ id }, side) => {
      const image = sharp(take(id)).autoOrient();
      const square = { width: side, height: side };
      const { autoOrient: size } = await image.metadata();
      const rgba = await image
        .resize({ ...square, fit: 'fill', fastShrinkOnLoad: false })
        .toColourspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer();
      return { pixels: { ...square, rgba }, size };
    },
    recall: async (name) => kept.get(name) ?? '',
    keep: (name, text) => void kept.set(name, text),
    remove: async (ids) => {
      files = files.filter(({ name }) => !ids.includes(name));
    },
  };
  return { album, bytesRead, kept };
};
