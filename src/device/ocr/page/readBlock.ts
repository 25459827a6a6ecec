import type { Block } from '@/device/ocr/page/grey';
import { cropGrey } from '@/device/ocr/page/grey';
import type { Line } from '@/device/ocr/page/linesOf';
import { textOf } from '@/device/ocr/page/linesOf';
import type { Model, Report } from '@/device/ocr/page/startModels';

/** Confidences, of 100. A model is only a little less sure of a word whose accent it doesn't know. */
const BEYOND_DOUBT = 88;
const SURE = 78;
const NOISE = 40;
/** The most that the lines before can count against a language. */
const MOST_BEHIND = 5;
/** Of two models that are about as sure, the one that saw more accents knows them. */
const ACCENT_BONUS = 0.5;
/** A photo's language is judged on a strip this many lines high. */
const SAMPLE_LINES = 5;

const wordsIn = (lines: Line[]): Line['words'] =>
  lines.flatMap(({ words }) => words);

/** The mean over characters. */
const confidenceOf = (lines: Line[]): number => {
  let [sum, length] = [0, 0];
  for (const { text, confidence } of wordsIn(lines)) {
    sum += confidence * text.length;
    length += text.length;
  }
  return length && sum / length;
};

const accentsIn = (lines: Line[]): number =>
  lines.map(textOf).join('').match(/[À-ž]/g)?.length ?? 0;

/** Icons and texture come out as unsure scraps of a character or two. */
const isWriting = (line: Line): boolean => {
  const confidence = confidenceOf([line]);
  const worded = /[\p{L}\d]{3}|\d\D\d|^[\p{L}\d]{2}$/u.test(textOf(line));
  const specks = /^[-—_.,=~ ]{1,2}$/.test(textOf(line));
  return !specks && confidence >= (worded ? NOISE : SURE);
};

/** Until languages have competed once, English may be sure of a text that isn't English. */
const isInDoubt = (lines: Line[], models: Model[]): boolean => {
  const untried = models.every(({ behind }) => behind === 0);
  return wordsIn(lines.filter(isWriting)).some(
    ({ text, confidence }) =>
      /\p{L}{2}/u.test(text) && (untried || confidence < BEYOND_DOUBT),
  );
};

/** Returns the best reading of `block` in any language, and sorts `models` by how they have done lately. */
const compete = (block: Block, models: Model[], first: Line[]): Line[] => {
  const entries = models.map((model, index) => {
    const lines = index === 0 ? first : model.read(block);
    return {
      model,
      lines,
      score:
        confidenceOf(lines) + ACCENT_BONUS * accentsIn(lines) - model.behind,
    };
  });
  entries.sort((a, b) => b.score - a.score);
  for (const [index, { model, score }] of entries.entries()) {
    model.behind = Math.min(MOST_BEHIND, entries[0].score - score);
    models[index] = model;
  }
  return entries[0].lines;
};

const sampleOf = ({ image }: Block, lines: Line[]): Block => {
  const { bounds } = lines.reduce((longest, line) =>
    line.words.length > longest.words.length ? line : longest,
  );
  const margin = Math.ceil((bounds.height * (SAMPLE_LINES - 1)) / 2);
  const y = Math.max(0, bounds.y - margin);
  const height = Math.min(image.height - y, bounds.height + 2 * margin);
  const strip = cropGrey(image, { x: 0, y, width: image.width, height });
  return { kind: 'lines', top: y, image: strip };
};

const readLines = (block: Block, models: Model[]): Line[] => {
  const readAs = (kind: Block['kind']): Line[] => {
    const lines = models[0].read({ ...block, kind });
    return isInDoubt(lines, models)
      ? compete({ ...block, kind }, models, lines)
      : lines;
  };
  const lines = readAs('lines');
  if (confidenceOf(lines) >= SURE) return lines;
  // Tesseract can misplace the baseline of a short line, or miss the line altogether.
  const raw = readAs('raw line');
  return confidenceOf(raw) > confidenceOf(lines) ? raw : lines;
};

const readPhoto = (block: Block, models: Model[], report: Report): Line[] => {
  const [current] = models;
  const lines = current.read(block, (share) => report(share / 2));
  if (!isInDoubt(lines, models)) return lines;
  const sample = sampleOf(block, lines.filter(isWriting));
  compete(sample, models, current.read(sample));
  if (models[0] === current) return lines;
  return models[0].read(block, (share) => report((1 + share) / 2));
};

/**
 * Reads in the language that last did best, and tries the others only when in doubt. Tesseract's own
 * mixing of languages goes word by word, and loses accents to whichever model comes first.
 */
export const readBlock = (
  block: Block,
  models: Model[],
  report: Report,
): string[] => {
  const lines =
    block.kind === 'photo'
      ? readPhoto(block, models, report)
      : readLines(block, models);
  report(1);
  return lines.filter(isWriting).map(textOf);
};
