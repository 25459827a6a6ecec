import { BIG_PIXELS, LIMITS } from '@/constants';
import { uprightSize } from '@/device/decodeImage';
import { writeStored } from '@/device/files';
import { recodeImage } from '@/device/recodeImage';
import type { Recoding } from '@/device/Recoding';
import { formatSize } from '@/helpers/formatSize';
import type { Size } from '@/helpers/geometry';
import { newId } from '@/helpers/newId';
import { NotEnoughSpace, rethrowWriteError } from '@/helpers/NotEnoughSpace';
import type { Header } from '@/imaging/headers/Header';
import { DAMAGED, readHeader } from '@/imaging/headers/readHeader';
import { removeAssets } from '@/imaging/removeAssets';
import { copyFormatOf, workingCopies } from '@/imaging/workingCopies';
import type { Asset } from '@/project/schema';

const CONVERTED_QUALITY = 0.97;
const COPY_QUALITY = 0.92;

interface Checked {
  header: Header;
  cleaned: Uint8Array;
}

const check = async (bytes: Uint8Array): Promise<Checked> => {
  const header = readHeader(bytes);
  if (header.width * header.height > LIMITS.inputPixels)
    throw new Error(
      `${formatSize(header)} is over the limit of ${LIMITS.inputPixels / 1e6} megapixels.`,
    );
  const cleaned = await header.cleaned();
  if (!cleaned) throw new Error(DAMAGED);
  return { header, cleaned };
};

const recode = (
  bytes: Uint8Array,
  recoding: Recoding,
  failure: string,
): Promise<Uint8Array[]> =>
  recodeImage(bytes, recoding)
    .catch(rethrowWriteError)
    .catch((error: unknown) => {
      throw error instanceof NotEnoughSpace ? error : new Error(failure);
    });

/** Camera photos become JPEG; whatever may be a screenshot or be transparent becomes PNG. */
const convert = async (
  bytes: Uint8Array,
  { format, width, height }: Header,
): Promise<Uint8Array> => {
  const photo =
    width * height > BIG_PIXELS && format !== 'png' && format !== 'webp';
  const [converted] = await recode(
    bytes,
    {
      format: photo ? 'jpeg' : 'png',
      quality: CONVERTED_QUALITY,
      sizes: [null],
    },
    `This ${format.toUpperCase()} file is unsupported here. Save it as JPEG or PNG in another app first.`,
  );
  return converted;
};

const storeCopies = async (asset: Asset, bytes: Uint8Array): Promise<void> => {
  const copies = workingCopies(asset);
  if (copies.length === 0) return;
  const results = await recode(
    bytes,
    {
      format: copyFormatOf(asset),
      quality: COPY_QUALITY,
      sizes: copies.map(({ width, height }) => ({ width, height })),
    },
    'The image is damaged, or too big for this device.',
  );
  for (const [index, result] of results.entries())
    await writeStored(copies[index].assetPath, (await check(result)).cleaned);
};

/** Checks an image, and gives it without its location. It is encoded again only if Skia can't read it. */
export const makeDrawable = async (bytes: Uint8Array): Promise<Checked> => {
  const given = await check(bytes);
  return given.header.drawable
    ? given
    : check(await convert(bytes, given.header));
};

const store = async (
  { header, cleaned }: Checked,
  { width, height }: Size,
): Promise<Asset> => {
  const asset = { assetPath: `${newId()}.${header.format}`, width, height };
  try {
    await writeStored(asset.assetPath, cleaned);
    await storeCopies(asset, cleaned);
  } catch (error) {
    await removeAssets([asset]);
    throw error;
  }
  return asset;
};

/** Adds an encoded image to the app's storage. */
export const storeImage = async (bytes: Uint8Array): Promise<Asset> => {
  const checked = await makeDrawable(bytes);
  const size = await uprightSize(checked.cleaned);
  if (!size) throw new Error(DAMAGED);
  return store(checked, size);
};

/** The same for a video's frame. It is upright and freshly encoded, so nothing need decode it yet. */
export const storeFrame = async (bytes: Uint8Array): Promise<Asset> => {
  const checked = await check(bytes);
  return store(checked, checked.header);
};
