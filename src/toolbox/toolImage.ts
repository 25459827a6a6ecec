import { readStored, removeTemp, writeTemp } from '@/device/files';
import type { PickedFile } from '@/device/types';
import type { Rect, Size } from '@/helpers/geometry';
import type { Job } from '@/helpers/job';
import { breathe } from '@/helpers/job';
import { messageOf } from '@/helpers/messageOf';
import { NotEnoughSpace } from '@/helpers/NotEnoughSpace';
import type { Encoding } from '@/imaging/encodeImage';
import { FORMATS } from '@/imaging/formats';
import { readHeader } from '@/imaging/headers/readHeader';
import { readPicked } from '@/imaging/importImages';
import { largestScale } from '@/imaging/planExport';
import { scaleSize } from '@/imaging/scaleScene';
import { storeImage } from '@/imaging/storeImage';
import { verifyChecksums } from '@/imaging/verifyChecksums';
import { partSuffix, writeInOrder } from '@/imaging/writeInOrder';
import type { Asset, ImageFormat, Settings } from '@/project/schema';
import { encodeArea, withPixels } from '@/toolbox/encodeArea';
import { stemOfName } from '@/toolbox/stemOfName';

/** The image that Long Split or Grid Split cuts. It is stored, for the preview, while the tool is open. */
export interface ToolImage extends Asset {
  name: string;
  lossless: boolean;
}

const LOSSLESS = ['png', 'gif', 'bmp', 'tiff'];

/** Also deletes the picker's copy. */
export const storeToolImage = async ({
  uri,
  name,
}: PickedFile): Promise<ToolImage> => {
  try {
    const bytes = await readPicked(uri);
    await verifyChecksums(bytes);
    const { format, lossless = LOSSLESS.includes(format) } = readHeader(bytes);
    return { ...(await storeImage(bytes)), name: stemOfName(name), lossless };
  } catch (error) {
    if (error instanceof NotEnoughSpace) throw error;
    throw new Error(`${name}: ${messageOf(error)}`);
  } finally {
    await removeTemp(uri);
  }
};

export const encodingFor = (
  { lossless }: ToolImage,
  settings: Settings,
): Encoding => ({
  format: lossless ? 'png' : settings.defaultFormat,
  quality: settings.defaultQuality,
});

/** `size`, or as much of it as the output limits allow. */
export const fittedSize = (size: Size, format: ImageFormat): Size =>
  scaleSize(size, largestScale(size, format));

/** Writes each area to the cache, in order, from one decoding of the image. */
export const writeAreas = async (
  image: ToolImage,
  { areas, name, ...encoding }: Encoding & { areas: Rect[]; name: string },
  job: Job,
): Promise<string[]> => {
  const { extension } = FORMATS[encoding.format];
  await breathe(job);
  return withPixels(await readStored(image.assetPath), (source) =>
    writeInOrder(
      areas,
      async (area, index, stage) => {
        const size = fittedSize(area, encoding.format);
        return writeTemp(
          `${name}${partSuffix(index, areas.length)}.${extension}`,
          await encodeArea(source, { ...encoding, area, size }, stage),
        );
      },
      job,
    ),
  );
};
