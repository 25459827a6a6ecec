import { OUT_OF_MEMORY } from '@/device/outOfMemory';
import type { Size } from '@/helpers/geometry';

type Context = OffscreenCanvasRenderingContext2D;

/** A canvas in ordinary memory, since the GPU's size limit is lower. */
export const contextOf = (
  { width, height }: Size,
  { alpha }: { alpha: boolean },
): Context => {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha, willReadFrequently: true });
  if (!context) throw new Error(OUT_OF_MEMORY);
  return context;
};

/** Lends such a canvas, and frees it without waiting for the collector. */
export const withCanvas = async <Result>(
  size: Size,
  settings: { alpha: boolean },
  work: (context: Context) => Promise<Result>,
): Promise<Result> => {
  const context = contextOf(size, settings);
  return work(context).finally(() => (context.canvas.width = 0));
};

export const blobOf = (bytes: Uint8Array): Blob =>
  new Blob([bytes as Uint8Array<ArrayBuffer>]);

export const bytesOf = async (blob: Blob): Promise<Uint8Array> =>
  new Uint8Array(await blob.arrayBuffer());

export const toDataUri = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
