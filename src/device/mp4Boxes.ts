/** An open file. Videos are too big to read whole. */
export interface OpenFile {
  size: number;
  read: (at: number, length: number) => Uint8Array;
  write: (at: number, bytes: Uint8Array) => void;
}

interface Box {
  type: string;
  /** Where its length, its content and the next box start. */
  at: number;
  content: number;
  end: number;
}

const CONTAINERS = ['moov', 'trak', 'mdia'];
/** Where cameras write their notes: ©xyz and loci, Apple's keys, and XMP. */
const NOTES = ['udta', 'meta', 'uuid'];
const FREE = Uint8Array.from('free', (letter) => letter.charCodeAt(0));

const textAt = (file: OpenFile, at: number): string =>
  String.fromCharCode(...file.read(at, 4));

const numberAt = (file: OpenFile, at: number, length: number): number =>
  file.read(at, length).reduce((sum, byte) => sum * 256 + byte, 0);

/** The boxes of an MP4 or QuickTime file, down to each track's media. Null if they don't add up. */
const boxesIn = (file: OpenFile, start = 0, stop = file.size): Box[] | null => {
  const boxes: Box[] = [];
  for (let at = start; at + 8 <= stop;) {
    const stated = numberAt(file, at, 4);
    const type = textAt(file, at + 4);
    // 1 means that a 64-bit length follows, and 0 that the box runs to the end.
    const content = at + (stated === 1 ? 16 : 8);
    const end =
      at + ((stated === 1 ? numberAt(file, at + 8, 8) : stated) || stop - at);
    if (end < content || end > stop) return null;
    const inner = CONTAINERS.includes(type) ? boxesIn(file, content, end) : [];
    if (!inner) return null;
    boxes.push({ type, at, content, end }, ...inner);
    at = end;
  }
  return boxes;
};

/** False also if the file is no MP4. */
export const hasSound = (file: OpenFile): boolean =>
  boxesIn(file)?.some(
    ({ type, content }) =>
      type === 'hdlr' && textAt(file, content + 8) === 'soun',
  ) ?? false;

/** Turns every note into padding of the same length, so that no offset in the file moves. */
export const blankNotes = (file: OpenFile): void => {
  const boxes = boxesIn(file);
  if (!boxes) throw new Error('The video is not a whole MP4.');
  for (const { type, at, content, end } of boxes) {
    if (!NOTES.includes(type)) continue;
    file.write(at + 4, FREE);
    file.write(content, new Uint8Array(end - content));
  }
};
