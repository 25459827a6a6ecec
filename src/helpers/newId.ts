// Ids name records and files on one device; they guard nothing, and Hermes has no crypto.
import { customAlphabet } from 'nanoid/non-secure';

/** Lower case only, since some file systems ignore case. */
export const newId: () => string = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  16,
);
