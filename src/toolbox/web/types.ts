import { z } from 'zod';
import type { Size } from '@/helpers/geometry';

/** All that a capture needs of a browser. */
export interface PageDriver<Shot> {
  run: (script: string) => void;
  /** Passes on what the page posts, until the returned function is called. */
  listen: (onMessage: (message: unknown) => void) => () => void;
  /** The viewport, in device pixels. */
  shoot: () => Promise<Shot>;
}

const length = z.number().min(0).max(100_000);

/** Where the page stands, in CSS pixels. The page can post anything, so this is checked. */
export const viewSchema = z.object({
  /** The scroll position. */
  top: z.number().min(-1e8).max(1e8),
  /** How much is left to scroll. */
  remaining: z.number().min(0).max(1e8),
  width: length.min(1),
  /** Device pixels for each CSS pixel, as the page sees it. */
  density: z.number().min(0.01).max(100),
  /** The rows of the viewport that scroll. */
  band: z.object({ top: length, height: length.min(1) }),
  scrolls: z.boolean(),
  atEnd: z.boolean(),
  /** Whether content has moved within the page: since the shot before or, for `check`, during this one. */
  shifted: z.boolean(),
});

export type View = z.infer<typeof viewSchema>;

/** `begin` and `next` scroll and then `settle`; `check` follows a shot; `end` puts the page back. */
export type Command = 'begin' | 'next' | 'settle' | 'check' | 'end';

export interface Taken<Shot extends Size> {
  shot: Shot;
  /** Null if the page never said where it stood. */
  view: View | null;
  /** False if the page moved while the shot was taken. */
  steady: boolean;
}

export type Ending =
  | 'complete'
  | 'stopped'
  | 'limit'
  | 'blocked'
  | 'alreadyAtEnd'
  | 'stuck'
  | 'silent'
  | 'failed';
