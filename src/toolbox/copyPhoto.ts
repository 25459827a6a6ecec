import { writeTemp } from '@/device/files';
import { formatSize } from '@/helpers/formatSize';
import type { Size } from '@/helpers/geometry';
import type { Encoding } from '@/imaging/encodeImage';
import { FORMATS } from '@/imaging/formats';
import type { Header } from '@/imaging/headers/Header';
import { readPicked } from '@/imaging/importImages';
import { makeDrawable } from '@/imaging/storeImage';
import type { Tile } from '@/imaging/tiles';
import { verifyChecksums } from '@/imaging/verifyChecksums';
import { encodeArea, withPixels } from '@/toolbox/encodeArea';
import type { Copier } from '@/toolbox/makeCopies';
import { fittedSize } from '@/toolbox/toolImage';

type Choose = (
  source: Tile,
  header: Header,
) => Promise<Encoding & { size: Size }>;

/** Writes a photo again as `choose` says: upright, without metadata, and within the output limits. */
export const copyPhoto =
  (choose: Choose): Copier =>
  async (uri, job) => {
    const picked = await readPicked(uri);
    const { header, cleaned } = await makeDrawable(picked);
    await verifyChecksums(picked);
    return withPixels(cleaned, async (source) => {
      const { size: wanted, ...encoding } = await choose(source, header);
      const size = fittedSize(wanted, encoding.format);
      const { extension } = FORMATS[encoding.format];
      const bytes = await encodeArea(
        source,
        { ...encoding, area: source.area, size },
        job,
      );
      const reduced = size.width < wanted.width || size.height < wanted.height;
      return {
        uri: await writeTemp(`copy.${extension}`, bytes),
        extension,
        note: reduced ? `Reduced to fit: ${formatSize(size)}` : undefined,
      };
    });
  };

export const convertTo = (encoding: Encoding): Copier =>
  copyPhoto(async ({ area }) => ({ ...encoding, size: area }));
