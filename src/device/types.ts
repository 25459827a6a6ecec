import type { FrameSource } from '@/stitch/types';

/** A file that the user chose. Its name is for messages only: formats are told by their bytes. */
export interface PickedFile {
  uri: string;
  name: string;
}

export interface Video extends FrameSource {
  /** The frame at `seconds` as an encoded image, upright and at full size. */
  saveFrame: (seconds: number) => Promise<Uint8Array>;
  close: () => Promise<void>;
}

/** A video that a screen can show. Calls may overlap, and are served in turn. */
export interface ShownVideo extends Video {
  /** The frame at `seconds` as a data URI, at most `side` pixels long. It leaves no file. */
  picture: (seconds: number, side: number) => Promise<string>;
}

/** One line of an annotation's text. */
export interface Lettering {
  line: string;
  size: number;
  colour: string;
}
