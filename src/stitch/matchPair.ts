import type { Axis } from '@/helpers/geometry';
import type { Job } from '@/helpers/job';
import { chainStills } from './groupStills';
import { sheetsOf } from './layOutGroup';
import { layOutPage } from './layOutPage';
import { pacerFor } from './pacer';
import { readStills } from './readStills';
import type { Cut, StillSource } from './types';

/**
 * One seam. `shift` is how far `b`'s first row lies below `a`'s. Null unless the match is sure and
 * `b` carries on from `a`.
 */
export const matchPair = async (
  a: StillSource,
  b: StillSource,
  axis: Axis,
  job: Job,
): Promise<{ shift: number; cuts: [Cut, Cut] } | null> => {
  const views = [{ axis, count: 2 }];
  const [set] = await readStills([a, b], views, pacerFor(job), job);
  const [group] = await chainStills(set, false);
  if (group.moves.length === 0) return null;
  const { sheets, usual } = await sheetsOf(set, group);
  const { pieces } = await layOutPage(sheets, usual, set.pace);
  const lower = pieces[pieces.length - 1].sheet;
  if (lower.id !== 1) return null;
  // The best cover may go back and forth; one seam takes its first change.
  const seam = pieces[0].to;
  const trimEnd = set.strips[0].length - seam;
  return {
    shift: lower.top,
    cuts: [
      { trimStart: 0, trimEnd, overlap: 0, seam: 'untouched' },
      { trimStart: seam - lower.top, trimEnd: 0, overlap: 0, seam: 'matched' },
    ],
  };
};
