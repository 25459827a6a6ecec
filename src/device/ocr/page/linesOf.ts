/** Icons, faces and texture come out as lines that Tesseract is less sure of than this, of 100. */
const LEAST_CONFIDENCE = 50;

interface Word {
  text: string;
  confidence: number;
}

const isWriting = (words: Word[]): boolean => {
  const text = words.map((word) => word.text).join('');
  const sum = words.reduce(
    (total, word) => total + word.confidence * word.text.length,
    0,
  );
  return sum / text.length >= LEAST_CONFIDENCE;
};

/** In a sans-serif face the word "I" is a plain bar, and Tesseract often says so. */
const BAR_AS_WORD = /(^| )\|(?=['’]\p{Ll}| \p{Ll})/gu;

/** The lines of writing in Tesseract's table of words. */
export const linesOf = (tsv: string): string[] => {
  const lines = new Map<string, Word[]>();
  for (const row of tsv.split('\n')) {
    const cells = row.split('\t');
    const text = cells[11]?.trim();
    if (!text) continue;
    const blockParagraphLine = cells.slice(2, 5).join();
    lines.set(blockParagraphLine, [
      ...(lines.get(blockParagraphLine) ?? []),
      { text, confidence: Number(cells[10]) },
    ]);
  }
  return [...lines.values()]
    .filter(isWriting)
    .map((words) => words.map(({ text }) => text).join(' '))
    .map((line) => line.replace(BAR_AS_WORD, '$1I'));
};
