import type { Rect, Size } from '@/helpers/geometry';
import { boundsOf, mapRect } from '@/helpers/geometry';
import { roundEdges } from '@/helpers/roundRect';
import type { Layout } from '@/project/layoutProject';
import { layoutProject } from '@/project/layoutProject';
import type { Patches } from '@/project/marks/patchesOf';
import { patchesOf } from '@/project/marks/patchesOf';
import type { Project } from '@/project/schema';

/** A project measured in the pixels of an output. */
export interface Scene {
  project: Project;
  layout: Layout;
  /** Output pixels for each canvas pixel. Annotations stay in canvas pixels. */
  scale: number;
  patches: Patches;
}

export const scaleSize = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

/** Puts every edge on a whole output pixel, so that no seam is shared between two items. */
export const scaleScene = (project: Project, scale: number): Scene => {
  const layout = layoutProject(project);
  const size = scaleSize(layout, scale);
  const snap = (rect: Rect): Rect =>
    roundEdges(mapRect(rect, boundsOf(layout), boundsOf(size)));
  return {
    scale,
    patches: patchesOf(project),
    project: {
      ...project,
      borderWidth: project.borderWidth * scale,
      cornerRadius: project.cornerRadius * scale,
    },
    layout: {
      ...layout,
      ...size,
      body: snap(layout.body),
      content: snap(layout.content),
      placed: layout.placed.map((placed) => ({
        ...placed,
        rect: snap(placed.rect),
        scale: placed.scale * scale,
      })),
    },
  };
};
