import type { Rect } from '@/helpers/geometry';

export interface Word {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

export interface Line {
  bounds: Rect;
  words: Word[];
}

const LEVEL = { line: '4', word: '5' };

/** In a sans-serif face a capital I is a plain bar, and Tesseract often says so. */
const BAR_AS_WORD = /(^| )\|(?=['’ ]?\p{Ll})/gu;

/** Parses Tesseract's table, in which a line's row comes before those of its words. */
export const linesOf = (tsv: string): Line[] => {
  const lines: Line[] = [];
  for (const row of tsv.split('\n')) {
    const cells = row.split('\t');
    const [x, y, width, height, confidence] = cells.slice(6, 11).map(Number);
    const text = cells[11]?.trim();
    if (cells[0] === LEVEL.line)
      lines.push({ bounds: { x, y, width, height }, words: [] });
    else if (cells[0] === LEVEL.word && text)
      lines[lines.length - 1].words.push({ text, confidence });
  }
  return lines.filter(({ words }) => words.length > 0);
};

export const textOf = ({ words }: Line): string =>
  words
    .map(({ text }) => text)
    .join(' ')
    .replace(BAR_AS_WORD, '$1I')
    .replace(/^0K$/, 'OK');
