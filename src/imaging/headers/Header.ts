import type { Size } from '@/helpers/geometry';

/** How a file says that its colours are to be read. */
export type ColourTag =
  | { icc: Uint8Array }
  | { gamma: number }
  | { cicp: { primaries: number; transfer: number } };

/** What a file says of itself, read without decoding it. Its size is as stored, before any turn. */
export interface Header extends Size {
  format: 'png' | 'jpeg' | 'webp' | 'gif' | 'bmp' | 'tiff' | 'heic' | 'avif';
  /** Whether Skia decodes it, and upright. If not, the system's codecs convert it on import. */
  drawable: boolean;
  /** Only for WebP, which can be either. */
  lossless?: boolean;
  /** The same image without its location and other notes, or null if the file is cut short or garbled. */
  cleaned: () => Uint8Array | null | Promise<Uint8Array | null>;
  /** The picture's data, in parts that each end with their own CRC-32. */
  checksummed?: () => Uint8Array[];
  colours?: () => ColourTag | null;
}
