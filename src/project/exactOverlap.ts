import type { Item } from '@/project/schema';

/** Splits an overlap into the whole pixels that are drawn and the fraction that is remembered. */
export const exactOverlap = (
  overlap: number,
): Pick<Item, 'overlapWithPrev' | 'overlapResidue'> => {
  const overlapWithPrev = Math.max(0, Math.round(overlap));
  const residue = Number((overlap - overlapWithPrev).toFixed(6));
  return {
    overlapWithPrev,
    overlapResidue: residue === 0 ? undefined : residue,
  };
};
