import { addBarVotes, barsOf, noBarVotes } from './barVotes';
import { USUAL_BAR } from './grid';
import type { Group } from './groupStills';
import { layOutPage, type Page } from './layOutPage';
import { outermostSheet } from './outermostSheet';
import { bottomOf, toSheet, type Sheet } from './sheet';
import type { StillSet } from './StillSet';
import type { Bars } from './types';

/** A group's sheets, and what the bars hide in most of them. */
export const sheetsOf = async (
  { strips, pace }: StillSet,
  { members, moves }: Group,
): Promise<{ sheets: Sheet[]; usual: Bars }> => {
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
  // Stills that were cropped apart agree on no bar, so each is taken to have one until it shows page there.
  const cropped = new Set(lengths).size > 1;
  const least = cropped ? Math.floor(USUAL_BAR * Math.max(...lengths)) : 0;
  const { start, end } = barsOf(votes);
  return {
    sheets,
    usual: { start: Math.max(start, least), end: Math.max(end, least) },
  };
};

const uncut = (sheet: Sheet): Page => ({
  pieces: [{ sheet, from: sheet.top, to: bottomOf(sheet) }],
  bars: { start: 0, end: 0 },
});

/** The group's page. A still that may show a line beyond an end of it is kept whole, as a page beside it. */
export const layOutGroup = async (
  set: StillSet,
  group: Group,
): Promise<Page[]> => {
  const { sheets, usual } = await sheetsOf(set, group);
  if (sheets.length === 1) return sheets.map(uncut);
  const start = await outermostSheet(sheets, false, set.pace);
  const end = await outermostSheet(sheets, true, set.pace);
  const ends = { first: start.sheet, last: end.sheet };
  return [
    ...start.rivals.map(uncut),
    await layOutPage(sheets, usual, set.pace, ends),
    ...end.rivals.filter((sheet) => !start.rivals.includes(sheet)).map(uncut),
  ];
};
