const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER = /[a-z\u00c0-\u1fff\u3040-\ud7af\ufb1d-\ufefc]/i;

/** A line runs the way of its first letter. */
export const isRightToLeft = (line: string): boolean =>
  RIGHT_TO_LEFT.test(LETTER.exec(line)?.[0] ?? '');
