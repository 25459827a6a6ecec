import { writeTemp } from '@/device/files';
import type { Job } from '@/helpers/job';
import { stageOf, stopIfCancelled } from '@/helpers/job';
import { safeFileName } from '@/helpers/safeFileName';
import { cutIntoParts } from '@/imaging/cutIntoParts';
import { encodeImage, keepsAlpha } from '@/imaging/encodeImage';
import { FORMATS } from '@/imaging/formats';
import type { ExportChoices } from '@/imaging/planExport';
import { longestPart, outputOf } from '@/imaging/planExport';
import { renderRegions } from '@/imaging/renderRegions';
import { scaleScene } from '@/imaging/scaleScene';
import { partSuffix, writeInOrder } from '@/imaging/writeInOrder';
import { layoutProject } from '@/project/layoutProject';
import type { Project } from '@/project/schema';

/** Rough shares of the time: of the whole for finding cuts, and of a file for drawing it. */
const CUTTING = 0.05;
const DRAWING = 0.6;

/** Writes the long image, or its parts in order, to the cache and returns their uris. */
export const exportProject = async (
  project: Project,
  choices: ExportChoices,
  job: Job,
): Promise<string[]> => {
  const { scale, count } = outputOf(layoutProject(project), choices);
  const { extension } = FORMATS[choices.format];
  const name = safeFileName(project.name, 'Long image');
  const scene = scaleScene(project, scale);
  const parts = await cutIntoParts(
    scene,
    { count, longest: longestPart(scene.layout, choices.format) },
    stageOf(job, 0, CUTTING),
  );

  const writing = stageOf(job, count > 1 ? CUTTING : 0, 1);
  return writeInOrder(
    parts,
    async (part, index, stage) => {
      const image = await renderRegions(
        scene,
        [part],
        { flatten: !keepsAlpha(choices.format) },
        stageOf(stage, 0, DRAWING),
      );
      const bytes = await encodeImage(image, choices);
      stopIfCancelled(job);
      return writeTemp(
        `${name}${partSuffix(index, count)}.${extension}`,
        bytes,
      );
    },
    writing,
  );
};
