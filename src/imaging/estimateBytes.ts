import type { Rect } from '@/helpers/geometry';
import { boundsOf, breadthOf, lengthOf } from '@/helpers/geometry';
import type { Job } from '@/helpers/job';
import { stopIfCancelled } from '@/helpers/job';
import { sliceOf } from '@/helpers/sliceOf';
import { encodeImage, keepsAlpha } from '@/imaging/encodeImage';
import type { ExportChoices } from '@/imaging/planExport';
import { outputOf } from '@/imaging/planExport';
import { renderRegions } from '@/imaging/renderRegions';
import { scaleScene } from '@/imaging/scaleScene';
import type { Layout } from '@/project/layoutProject';
import { layoutProject } from '@/project/layoutProject';
import type { Project } from '@/project/schema';

const SAMPLE_PIXELS = 2_000_000;
/** Two of the lossy encoders' blocks. */
const STRIP_ROWS = 32;
const FEWEST_STRIPS = 16;
/** Decoding is the cost, so a project of more items is sampled in this many places. */
const MOST_PLACES = 24;
/** Steps of this share never fall in time with a layout that repeats. */
const GOLDEN = 0.618034;

const sampleStrips = (layout: Layout): Rect[] => {
  const length = lengthOf(layout, layout.axis);
  const affordable = SAMPLE_PIXELS / breadthOf(layout, layout.axis);
  const rows = Math.max(affordable, FEWEST_STRIPS * STRIP_ROWS);
  if (length <= 1.5 * rows) return [boundsOf(layout)];

  const most = layout.placed.length > MOST_PLACES ? MOST_PLACES : Infinity;
  const count = Math.min(most, Math.floor(rows / STRIP_ROWS));
  const reach = (length / count) * (layout.placed.length > most ? 0.25 : 1);
  const thickness =
    STRIP_ROWS *
    Math.max(1, Math.floor(Math.min(rows / count, reach) / STRIP_ROWS));
  return Array.from({ length: count }, (_, index) => {
    const play = (length / count - thickness) * (((index + 0.5) * GOLDEN) % 1);
    const start = 16 * Math.floor(((index * length) / count + play) / 16);
    return sliceOf(layout, start, start + thickness);
  });
};

/** The size of everything that `exportProject` would write, from encoding strips of it. */
export const estimateBytes = async (
  project: Project,
  choices: ExportChoices,
  job: Job,
): Promise<number> => {
  const { scale } = outputOf(layoutProject(project), choices);
  const scene = scaleScene(project, scale);
  const flatten = !keepsAlpha(choices.format);
  const strips = sampleStrips(scene.layout);
  const image = await renderRegions(scene, strips, { flatten }, job);
  const share =
    (image.width() * image.height()) /
    (scene.layout.width * scene.layout.height);
  const bytes = await encodeImage(image, choices);
  stopIfCancelled(job);
  return Math.round(bytes.length / share);
};
