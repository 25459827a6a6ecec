// CanvasKit has no fonts, so the browser sets each line and Skia places the picture of it.
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
} from '@shopify/react-native-skia';
import { FONT } from '@/constants';
import type { Lettering } from '@/device/types';
import type { Rect } from '@/helpers/geometry';
import { boundsOf, grow } from '@/helpers/geometry';
import { isRightToLeft } from '@/helpers/textDirection';

/** Under any GPU's texture limit. */
const WIDEST = 8000;
const KEPT_PICTURES = 64;

const pictures = new Map<string, SkImage>();

const contextFor = (
  width: number,
  height: number,
  size: number,
): OffscreenCanvasRenderingContext2D => {
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) throw new Error('This text is too large to draw.');
  context.font = `${size}px ${FONT.strong}, sans-serif`;
  return context;
};

export const widthOfLine = ({ line, size }: Lettering): number =>
  contextFor(1, 1, size).measureText(line).width;

const pictureOf = (
  { line, size, colour }: Lettering,
  width: number,
  height: number,
  inset: number,
): SkImage | null => {
  const context = contextFor(width, height, size);
  const backwards = isRightToLeft(line);
  context.direction = backwards ? 'rtl' : 'ltr';
  context.textBaseline = 'middle';
  context.fillStyle = colour;
  context.fillText(line, backwards ? width - inset : inset, height / 2);
  const data = Skia.Data.fromBytes(
    new Uint8Array(context.getImageData(0, 0, width, height).data.buffer),
  );
  return Skia.Image.MakeImage(
    {
      width,
      height,
      alphaType: AlphaType.Unpremul,
      colorType: ColorType.RGBA_8888,
    },
    data,
    4 * width,
  );
};

export const drawLine = (
  canvas: SkCanvas,
  lettering: Lettering,
  box: Rect,
  scale: number,
): void => {
  // Some letters and accents reach out of their box.
  const inset = lettering.size / 4;
  const area = grow(box, inset);
  const zoom = Math.min(2 ** Math.ceil(Math.log2(scale)), WIDEST / area.width);
  const width = Math.ceil(area.width * zoom);
  const height = Math.ceil(area.height * zoom);
  const key = JSON.stringify([lettering, width, height]);
  const picture =
    pictures.get(key) ??
    pictureOf(
      { ...lettering, size: lettering.size * zoom },
      width,
      height,
      inset * zoom,
    );
  if (!picture) return;
  const target = { ...area, width: width / zoom, height: height / zoom };
  canvas.drawImageRectOptions(
    picture,
    boundsOf({ width, height }),
    target,
    FilterMode.Linear,
    MipmapMode.None,
  );

  pictures.delete(key);
  pictures.set(key, picture);
  for (const [oldest, image] of pictures) {
    if (pictures.size <= KEPT_PICTURES) break;
    pictures.delete(oldest);
    image.dispose();
  }
};
