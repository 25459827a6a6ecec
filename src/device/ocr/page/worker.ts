// Runs in the reader page's worker, after Tesseract's own script and the packed data.
import { toByteArray } from 'base64-js';
import { findBlocks } from '@/device/ocr/page/findBlocks';
import type { Grey } from '@/device/ocr/page/grey';
import { readBlock } from '@/device/ocr/page/readBlock';
import { startModels } from '@/device/ocr/page/startModels';
import type { ReaderMessage } from '@/device/ocr/types';
import { messageOf } from '@/helpers/messageOf';

/** Gzipped, as base64. */
declare const PACKED: { wasm: string; models: string[] };

/** Text in a narrower image is likely too small for Tesseract. */
const NARROW = 700;

const tell = (message: ReaderMessage): void => postMessage(message);

const fail = (error: unknown): void =>
  tell({ kind: 'failure', cause: messageOf(error) });

const blobOf = (base64: string): Blob =>
  new Blob([new Uint8Array(toByteArray(base64))]);

const unpack = async (base64: string): Promise<Uint8Array<ArrayBuffer>> => {
  const gunzip = new DecompressionStream('gzip');
  const stream = blobOf(base64).stream().pipeThrough(gunzip);
  return new Uint8Array(await new Response(stream).arrayBuffer());
};

const decode = async (base64: string): Promise<Grey> => {
  const bitmap = await createImageBitmap(blobOf(base64));
  const zoom = bitmap.width < NARROW ? 2 : 1;
  const [width, height] = [bitmap.width * zoom, bitmap.height * zoom];
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) throw new Error('Out of memory');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const { data } = context.getImageData(0, 0, width, height);
  const values = new Uint8Array(width * height).map(
    (_, at) =>
      (77 * data[4 * at] + 150 * data[4 * at + 1] + 29 * data[4 * at + 2]) >> 8,
  );
  return { width, height, values };
};

const start = async (): Promise<void> => {
  const models = await startModels(
    await unpack(PACKED.wasm),
    await Promise.all(PACKED.models.map(unpack)),
    fail,
  );
  const read = async (base64: string): Promise<void> => {
    const blocks = findBlocks(await decode(base64));
    const lines = blocks.flatMap((block, index) =>
      readBlock(block, models, (share) =>
        tell({ kind: 'progress', share: (index + share) / blocks.length }),
      ),
    );
    tell({ kind: 'lines', lines });
  };
  onmessage = ({ data }: MessageEvent<string>) => void read(data).catch(fail);
  tell({ kind: 'ready' });
};

start().catch(fail);
