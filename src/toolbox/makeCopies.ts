import { bytesAt, copyToTemp, removeTemp } from '@/device/files';
import type { PickedFile } from '@/device/types';
import type { Job } from '@/helpers/job';
import { breathe, stageOf } from '@/helpers/job';
import { messageOf } from '@/helpers/messageOf';
import { NotEnoughSpace } from '@/helpers/NotEnoughSpace';
import { writeInOrder } from '@/imaging/writeInOrder';
import { stemOfName } from '@/toolbox/stemOfName';

export interface Original extends PickedFile {
  bytes: number;
}

/** A temporary file. */
export interface Made {
  uri: string;
  extension: string;
  /** What the user should know of it before saving. */
  note?: string;
}

export type Copier = (uri: string, job: Job) => Promise<Made>;

export type Copy =
  | ({ state: 'made'; name: string; bytes: number } & Made)
  | { state: 'no smaller' }
  | { state: 'failed'; reason: string };

export const madeOf = (copies: Copy[]): Extract<Copy, Made>[] =>
  copies.filter((copy) => copy.state === 'made');

export const removeFiles = async (files: { uri: string }[]): Promise<void> => {
  await Promise.allSettled(files.map(({ uri }) => removeTemp(uri)));
};

/**
 * One result for each original, in order. A bad file is named and the rest go on; a full disk or
 * a cancellation keeps nothing.
 */
export const makeCopies = async (
  originals: Original[],
  { copier, onlySmaller }: { copier: Copier; onlySmaller: boolean },
  job: Job,
): Promise<Copy[]> => {
  const copyOf = async (original: Original, stage: Job): Promise<Copy> => {
    const made = await copier(original.uri, stage);
    const bytes = await bytesAt(made.uri);
    if (onlySmaller && bytes >= original.bytes) {
      await removeTemp(made.uri);
      return { state: 'no smaller' };
    }
    const name = `${stemOfName(original.name)} copy.${made.extension}`;
    return { state: 'made', name, bytes, ...made };
  };

  const copies: Copy[] = [];
  try {
    await breathe(job);
    for (const [index, original] of originals.entries()) {
      const stage = stageOf(
        job,
        index / originals.length,
        (index + 1) / originals.length,
      );
      copies.push(
        await copyOf(original, stage).catch((error: unknown): Copy => {
          if (error instanceof NotEnoughSpace) throw error;
          return { state: 'failed', reason: messageOf(error) };
        }),
      );
      stage.onProgress(1);
      await breathe(job);
    }
    return copies;
  } catch (error) {
    await removeFiles(madeOf(copies));
    throw error;
  }
};

/** Saving uses files up, so it gets its own, and the copies can still be shared afterwards. */
export const filesToDeliver = (copies: Copy[], job: Job): Promise<string[]> =>
  writeInOrder(madeOf(copies), ({ name, uri }) => copyToTemp(name, uri), job);
