import isEqual from 'fast-deep-equal';
import { clamp } from '@/helpers/clamp';
import type { Point, Rect } from '@/helpers/geometry';
import { centreOf } from '@/helpers/geometry';
import { layoutProject } from '@/project/layoutProject';
import { coversFor } from '@/project/marks/covers';
import { itemAt } from '@/project/marks/followMark';
import type { Sketch } from '@/project/marks/sketch';
import type { Annotation, Edit, Project } from '@/project/schema';

/** Ties an annotation to the content now under it. */
const anchoring = (
  { type, geometry: { rect } }: Sketch,
  project: Project,
): Pick<Annotation, 'itemId' | 'covers' | 'hidden'> => ({
  itemId: itemAt(centreOf(rect), layoutProject(project)).item.id,
  covers: type === 'redact' ? coversFor(rect, project) : [],
  hidden: false,
});

export const addMark =
  (id: string, sketch: Sketch): Edit =>
  (project) => {
    const { annotations } = project;
    const z = (annotations.at(-1)?.z ?? 0) + 1;
    const mark = {
      ...sketch,
      ...anchoring(sketch, project),
      id,
      projectId: project.id,
      z,
    };
    // A redaction beside the images would hide nothing.
    if (mark.type === 'redact' && mark.covers.length === 0) return project;
    return { ...project, annotations: [...annotations, mark] };
  };

const changeMark =
  (
    id: string,
    change: (mark: Annotation, project: Project) => Annotation,
  ): Edit =>
  (project) => ({
    ...project,
    annotations: project.annotations.map((mark) =>
      mark.id === id ? change(mark, project) : mark,
    ),
  });

export const restyleMark = (id: string, style: Partial<Sketch>): Edit =>
  changeMark(id, (mark) => ({ ...mark, ...style }));

/** Moves or resizes. Text keeps its proportions, and takes its size from the height. */
export const placeMark = (id: string, to: Rect): Edit =>
  changeMark(id, (mark, project) => {
    const from = mark.geometry.rect;
    if (isEqual(from, to)) return mark;
    const zoom = mark.type === 'text' ? to.height / from.height : 1;
    const width = mark.type === 'text' ? from.width * zoom : to.width;
    // A corner on the left was dragged, so the right edge is the one that stays.
    const x =
      to.x !== from.x && to.width !== from.width
        ? to.x + to.width - width
        : to.x;
    const placed = {
      ...mark,
      strokeWidth: mark.strokeWidth * zoom,
      geometry: { ...mark.geometry, rect: { ...to, x, width } },
    };
    return { ...placed, ...anchoring(placed, project) };
  });

/** Its middle stays on the canvas, so that it cannot be lost. */
export const moveMark =
  (id: string, by: Point): Edit =>
  (project) => {
    const rect = project.annotations.find((mark) => mark.id === id)?.geometry
      .rect;
    if (!rect) return project;
    const { width, height } = layoutProject(project);
    const x = clamp(rect.x + by.x, -rect.width / 2, width - rect.width / 2);
    const y = clamp(rect.y + by.y, -rect.height / 2, height - rect.height / 2);
    return placeMark(id, { ...rect, x, y })(project);
  };

export const removeMark =
  (id: string): Edit =>
  (project) => ({
    ...project,
    annotations: project.annotations.filter((mark) => mark.id !== id),
  });
