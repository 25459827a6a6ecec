import isEqual from 'fast-deep-equal';
import { oncePer } from '@/helpers/oncePer';
import { layoutProject } from '@/project/layoutProject';
import type { Arrangement } from '@/project/marks/followMark';
import { followMark } from '@/project/marks/followMark';
import { redactionFollower } from '@/project/marks/followRedaction';
import type { Edit, Project } from '@/project/schema';

const PLACING = [
  'items',
  'layout',
  'spacing',
  'borderWidth',
  'frameStyle',
] as const;

const arrangementOf = oncePer((project: Project): Arrangement => {
  const layout = layoutProject(project);
  const byId = new Map(layout.placed.map((placed) => [placed.item.id, placed]));
  return { layout, spacing: project.spacing, byId };
});

/** Makes an edit, and keeps every annotation on the content that it marks or hides. */
export const applyEdit = (before: Project, edit: Edit): Project => {
  const after = edit(before);
  if (after.annotations.length === 0) return after;
  if (PLACING.every((key) => isEqual(before[key], after[key]))) return after;

  const was = arrangementOf(before);
  const now = arrangementOf(after);
  const followRedaction = redactionFollower(before, after, now.layout);
  return {
    ...after,
    annotations: after.annotations.flatMap((annotation) =>
      annotation.type === 'redact'
        ? followRedaction(annotation)
        : (followMark(annotation, was, now) ?? []),
    ),
  };
};
