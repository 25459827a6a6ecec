import { countOf } from '@/helpers/countOf';
import type { Item, Project } from '@/project/schema';
import type { StillsPlan } from '@/stitch/types';

export const matchedSeams = (parts: Pick<Item, 'seam'>[]): number =>
  parts.filter(({ seam }) => seam === 'matched').length;

const sourcesOf = ({ cuts }: StillsPlan): number[] => [
  ...new Set(cuts.map(({ source }) => source)),
];

/** How to offer a plan, or null if it would line up nothing new. */
export const describeOffer = (
  plan: StillsPlan,
  project: Project,
): { message: string; action: string } | null => {
  const sources = sourcesOf(plan);
  const gained =
    matchedSeams(plan.cuts) + project.items.length - plan.cuts.length;
  if (gained <= matchedSeams(project.items)) return null;
  if (plan.axis !== project.layout) {
    const way = plan.axis === 'horizontal' ? 'side by side' : 'top to bottom';
    return {
      message: `These images fit together ${way}.`,
      action: 'Turn and line up',
    };
  }
  return sources.some(
    (source, index) => source < sources[Math.max(index - 1, 0)],
  )
    ? {
        message: 'These images fit together in another order.',
        action: 'Reorder and line up',
      }
    : { message: 'These images overlap.', action: 'Line up seams' };
};

export const describeResult = (before: Project, after: Project): string => {
  const matched = before === after ? 0 : matchedSeams(after.items);
  const kept = new Set(after.items.map(({ id }) => id));
  const dropped = before.items.filter(({ id }) => !kept.has(id)).length;
  const sentences = [
    matched > 0 && `Lined up ${countOf(matched, 'seam')}.`,
    dropped > 0 &&
      `Left out ${countOf(dropped, 'image')} that showed nothing new. Undo brings ${dropped === 1 ? 'it' : 'them'} back.`,
  ].filter(Boolean);
  return sentences.join(' ') || 'Nothing more could be lined up.';
};
