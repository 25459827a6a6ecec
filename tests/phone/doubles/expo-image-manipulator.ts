import sharp from 'sharp';
import { cacheFile, fileAt } from './phone';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** A native bitmap: upright RGBA with no metadata. It throws if used after `release`. */
export class Bitmap {
  constructor(
    private rgba: Buffer | null,
    public width: number,
    public height: number,
  ) {}

  static async from(pipeline: ReturnType<typeof sharp>) {
    const { data, info } = await pipeline
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return new Bitmap(data, info.width, info.height);
  }

  open() {
    if (!this.rgba) throw new Error('The shared object was released');
    const { width, height } = this;
    return sharp(this.rgba, { raw: { width, height, channels: 4 } });
  }

  release() {
    this.rgba = null;
  }

  async saveAsync({ format = 'jpeg', compress = 1, base64 = false } = {}) {
    const options =
      format === 'png' ? {} : { quality: Math.round(compress * 100) };
    const bytes = await this.open().toFormat(format, options).toBuffer();
    return {
      uri: cacheFile('ImageManipulator', format.replace('jpeg', 'jpg'), bytes),
      width: this.width,
      height: this.height,
      base64: base64 ? bytes.toString('base64') : undefined,
    };
  }
}

export const ImageManipulator = {
  manipulate: (source: string | Bitmap) => {
    const sizes = [];
    const context = {
      resize: (size) => {
        sizes.push(size);
        return context;
      },
      renderAsync: async () => {
        let bitmap = await Bitmap.from(
          typeof source === 'string'
            ? sharp(Buffer.from(fileAt(source).buffer)).autoOrient()
            : source.open(),
        );
        for (const size of sizes)
          bitmap = await Bitmap.from(
            bitmap.open().resize({ ...size, fit: 'fill' }),
          );
        return bitmap;
      },
      release: () => {},
    };
    return context;
  },
};
