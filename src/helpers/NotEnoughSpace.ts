import { messageOf } from '@/helpers/messageOf';

export class NotEnoughSpace extends Error {
  constructor() {
    super('Not enough space');
  }
}

// No platform has an error code for it that reaches JavaScript, so go by their words.
const FULL_DISK =
  /quota|ENOSPC|no space left|out of space|enough space|disk is full|SQLITE_FULL/i;

export const isFullDisk = (error: unknown): boolean =>
  FULL_DISK.test(
    `${error instanceof Error ? error.name : ''} ${messageOf(error)}`,
  );

/** Throws a failed write's error again, in the app's words if the cause is a full disk. */
export const rethrowWriteError = (error: unknown): never => {
  throw isFullDisk(error) ? new NotEnoughSpace() : error;
};
