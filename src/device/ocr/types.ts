import type { Job } from '@/helpers/job';

/** What the reader page sends. It receives one encoded image at a time, as base64. */
export type ReaderMessage =
  | { kind: 'ready' }
  | { kind: 'progress'; share: number }
  | { kind: 'lines'; lines: string[] }
  | { kind: 'failure'; cause: string };

/** The reader page, open in a hidden frame or WebView. */
export interface ReaderFrame {
  send: (base64: string) => void;
  close: () => void;
}

export interface TextReader {
  /** The lines of an upright, encoded image, from the top. One call at a time. */
  read: (image: Uint8Array, job: Job) => Promise<string[]>;
  close: () => void;
}
