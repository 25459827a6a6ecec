// Runs in the reader page's worker, after Tesseract's own script and the packed data.
import { toByteArray } from 'base64-js';
import { inkOnWhite, isScreenshot } from '@/device/ocr/page/inkOnWhite';
import type { Grey } from '@/device/ocr/page/findGrounds';
import { linesOf } from '@/device/ocr/page/linesOf';
import type { ReaderMessage } from '@/device/ocr/types';
import { messageOf } from '@/helpers/messageOf';

interface Tesseract {
  Init: (folder: string, languages: string, engine: number) => number;
  SetVariable: (name: string, value: string) => boolean;
  SetImageFile: (orientation: number, angle: number) => number;
  Recognize: (monitor: null) => number;
  GetTSVText: (page: number) => string;
}

declare const TesseractCore: (options: object) => Promise<{
  FS: { writeFile: (path: string, bytes: Uint8Array) => void };
  TessBaseAPI: new () => Tesseract;
}>;

/** Gzipped, as base64. */
declare const PACKED: { wasm: string; models: Record<string, string> };

const LSTM_ONLY = 1;
const SAUVOLA = '2';
/** A chat reads from top to bottom; a printed page may have columns. */
const SEGMENTATION = { block: '6', columns: '3' };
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

const toPgm = ({ width, height, values }: Grey): Uint8Array => {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + values.length);
  file.set(header);
  file.set(values, header.length);
  return file;
};

const start = async (): Promise<void> => {
  const wasm = await WebAssembly.compile(await unpack(PACKED.wasm));
  const { FS, TessBaseAPI } = await TesseractCore({
    instantiateWasm: (
      imports: WebAssembly.Imports,
      receive: (instance: WebAssembly.Instance) => void,
    ) => void WebAssembly.instantiate(wasm, imports).then(receive).catch(fail),
    printErr: () => undefined,
    TesseractProgress: (percent: number) =>
      tell({ kind: 'progress', share: percent / 100 }),
  });
  for (const [language, model] of Object.entries(PACKED.models))
    FS.writeFile(`/${language}.traineddata`, await unpack(model));
  const tesseract = new TessBaseAPI();
  if (tesseract.Init('/', Object.keys(PACKED.models).join('+'), LSTM_ONLY))
    throw new Error('The language data is damaged');
  tesseract.SetVariable('thresholding_method', SAUVOLA);
  tesseract.SetVariable('user_defined_dpi', '300');

  const read = async (base64: string): Promise<void> => {
    const image = await decode(base64);
    const screenshot = isScreenshot(image);
    FS.writeFile('/input', toPgm(screenshot ? inkOnWhite(image) : image));
    tesseract.SetVariable(
      'tessedit_pageseg_mode',
      SEGMENTATION[screenshot ? 'block' : 'columns'],
    );
    if (tesseract.SetImageFile(1, 0) || tesseract.Recognize(null))
      throw new Error('The image could not be read');
    tell({ kind: 'lines', lines: linesOf(tesseract.GetTSVText(0)) });
  };
  onmessage = ({ data }: MessageEvent<string>) => void read(data).catch(fail);
  tell({ kind: 'ready' });
};

start().catch(fail);
