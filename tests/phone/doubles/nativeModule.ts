import { createHash } from 'node:crypto';
import { File } from 'expo-file-system';
import sharp from 'sharp';
import { Bitmap } from './expo-image-manipulator';
import { fileAt, phone } from './phone';
import { nearest, videoAt } from './videoFile';

/** Frames that have not been released. */
export const held = new Set<Bitmap>();

/** 5, 6 and 5 bits, as Android 10 and older give. Whatever works on those works on full colour. */
const in16Bits = async (frame) => {
  const { data, info } = await frame
    .raw()
    .toBuffer({ resolveWithObject: true });
  for (let at = 0; at < data.length; at++) {
    const bits = at % 3 === 1 ? 6 : 5;
    data[at] = Math.round(((data[at] >> (8 - bits)) * 255) / (2 ** bits - 1));
  }
  return sharp(data, { raw: info });
};

const ON_IOS = {
  /** A test plays Apple Vision by setting this. */
  readText: async (_image: Uint8Array) => [] as string[],
  excludeFromBackup: async (folder: string) => {
    phone.notBackedUp.push(folder);
  },
};

const ON_ANDROID = {
  videoFrame: async (uri: string, seconds: number) => {
    const frame = nearest(videoAt(uri).frames, seconds).open();
    const bitmap = await Bitmap.from(await in16Bits(frame));
    const release = bitmap.release.bind(bitmap);
    held.add(bitmap);
    bitmap.release = () => {
      held.delete(bitmap);
      release();
    };
    return bitmap;
  },
};

/** modules/image-extras. Each platform has only its own functions. */
export const extras = {
  canEncodeHeic: async () => phone.writesHeic,
  /** There is no HEIC encoder here, so the "HEIC" file is a PNG of the pixels that it was given. */
  encodeHeic: async (source: string, target: string, _quality: number) =>
    new File(target).write(
      await sharp(Buffer.from(fileAt(source).buffer))
        .png()
        .toBuffer(),
    ),
  digest: async (uri: string, start: number, length: number) => {
    const part = fileAt(uri).buffer.subarray(start, start + length);
    if (part.length < length) throw new Error('The file ends too soon');
    return createHash('sha256').update(part).digest('base64');
  },
  videoSeconds: async (uri: string) => videoAt(uri).duration,
  ...(process.env.EXPO_OS === 'ios' ? ON_IOS : ON_ANDROID),
};

export const nativeModule = () => extras;
