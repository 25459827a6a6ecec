import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import {
  mkdir,
  readdir,
  readFile,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, dirname, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { MissingImage } from '@/helpers/MissingImage';
import { newId } from '@/helpers/newId';
import { rethrowWriteError } from '@/helpers/NotEnoughSpace';

// The headless app keeps nothing: its storage lasts as long as the process.
const root = mkdtempSync(join(tmpdir(), 'long-image-stitcher-'));
process.once('exit', () => rmSync(root, { recursive: true, force: true }));
const pool = join(root, 'images');
const temp = join(root, 'temp');

const pathOf = (uri: string): string =>
  uri.startsWith('file://') ? fileURLToPath(uri) : resolve(uri);

const discard = (path: string): Promise<void> =>
  rm(path, { recursive: true, force: true });

const write = async (path: string, bytes: Uint8Array): Promise<void> => {
  try {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, bytes);
  } catch (error) {
    await discard(path);
    rethrowWriteError(error);
  }
};

/** Takes a path or a file URL. The result is a plain array, whose `slice` copies. */
export const readUri = async (uri: string): Promise<Uint8Array> => {
  const { buffer, byteOffset, length } = await readFile(pathOf(uri));
  return new Uint8Array(buffer, byteOffset, length);
};

export const storedUri = async (path: string): Promise<string> =>
  join(pool, path);

export const readStored = async (path: string): Promise<Uint8Array> => {
  if (!existsSync(join(pool, path))) throw new MissingImage();
  return readUri(join(pool, path));
};

export const writeStored = (path: string, bytes: Uint8Array): Promise<void> =>
  write(join(pool, path), bytes);

export const removeStored = (path: string): Promise<void> =>
  rm(join(pool, path), { force: true });

export const listStored = async (): Promise<string[]> =>
  existsSync(pool) ? readdir(pool) : [];

export const writeTemp = async (
  fileName: string,
  bytes: Uint8Array,
): Promise<string> => {
  const path = join(temp, newId(), basename(fileName));
  await write(path, bytes);
  return path;
};

export const copyToTemp = async (
  fileName: string,
  uri: string,
): Promise<string> => writeTemp(fileName, await readUri(uri));

export const bytesAt = async (uri: string): Promise<number> =>
  (await stat(pathOf(uri))).size;

/** Only what `writeTemp` made is removed, never a user's own file. */
export const removeTemp = async (uri: string): Promise<void> => {
  const folder = dirname(pathOf(uri));
  if (dirname(folder) === temp) await discard(folder);
};

export const clearCache = (): Promise<void> => discard(temp);
