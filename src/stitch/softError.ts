import { COLUMNS } from './grid';

/**
 * How far the rows around a landmark are from `theirs`, `shift` rows down, summed over three rows.
 * Each is averaged with its neighbours, because scaling and compression blur every row differently.
 */
export const softError = (
  ours: Uint8Array,
  theirs: Uint8Array,
  cell: number,
  shift: number,
): number => {
  const row = COLUMNS;
  const whole = Math.floor(shift);
  const blend = shift - whole;
  let own = cell - 3 * row;
  let at = own + whole * row;
  let here = theirs[at];
  let error = 0;
  let before = 0;
  let last = 0;
  for (let step = 0; step < 7; step++, own += row) {
    const next = theirs[(at += row)];
    const off = here + blend * (next - here) - ours[own];
    if (step > 1 && (step & 1) === 0) {
      const sum = before + 2 * last + off;
      error += sum < 0 ? -sum : sum;
    }
    before = last;
    last = off;
    here = next;
  }
  return error / 4;
};
