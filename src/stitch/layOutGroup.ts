import { addBarVotes, barsOf, noBarVotes } from './barVotes';
import type { Group } from './groupStills';
import { layOutPage, type Page } from './layOutPage';
import { toSheet, type Sheet } from './sheet';
import type { StillSet } from './StillSet';

export const layOutGroup = async (
  { strips, pace }: StillSet,
  { members, moves }: Group,
): Promise<Page> => {
  const lengths = members.map(({ source }) => strips[source].length);
  const votes = noBarVotes(Math.min(...lengths));
  for (const { a, b, evidence } of moves) {
    addBarVotes(votes, strips[a], strips[b], evidence);
    await pace();
  }
  const sheets: Sheet[] = [];
  for (const { source, position } of members) {
    sheets.push(toSheet(strips[source], source, Math.round(position), 1));
    await pace();
  }
  if (moves.length > 0) return layOutPage(sheets, barsOf(votes), pace);
  const [sheet] = sheets;
  return {
    pieces: [{ sheet, from: sheet.top, to: sheet.top + sheet.length }],
    bars: { start: 0, end: 0 },
  };
};
