import { openTextReader } from '@/device/ocr/textReader';
import type { PickedFile } from '@/device/types';
import type { Job } from '@/helpers/job';
import { stageOf } from '@/helpers/job';
import { cutIntoParts } from '@/imaging/cutIntoParts';
import { encodeImage } from '@/imaging/encodeImage';
import { importImages } from '@/imaging/importImages';
import { removeAssets } from '@/imaging/removeAssets';
import { renderRegions } from '@/imaging/renderRegions';
import { scaleScene } from '@/imaging/scaleScene';
import { copyFormatOf } from '@/imaging/workingCopies';
import { createProject } from '@/project/createProject';
import type { Asset } from '@/project/schema';
import { planSlices } from '@/toolbox/text/planSlices';

/** Rough shares of the time, up to the end of each step. */
const IMPORTED = 0.03;
const CUT = 0.1;
const QUALITY = 95;

/** Slices meet at blank rows and share none, so each line is read whole and once. */
const readInSlices = async (asset: Asset, job: Job): Promise<string[]> => {
  const plan = planSlices(asset);
  const project = createProject('photos', [asset], { layout: plan.axis });
  const scene = scaleScene(project, plan.scale);
  const slices = await cutIntoParts(scene, plan, stageOf(job, IMPORTED, CUT));
  const reader = await openTextReader(stageOf(job, CUT, CUT));
  const reading = stageOf(job, CUT, 1);
  const lines: string[] = [];
  try {
    for (const [index, slice] of slices.entries()) {
      const [from, to] = [index / plan.count, (index + 1) / plan.count];
      const image = await renderRegions(
        scene,
        [slice],
        { flatten: true },
        stageOf(reading, from, from),
      );
      const bytes = await encodeImage(image, {
        format: copyFormatOf(asset),
        quality: QUALITY,
      });
      lines.push(...(await reader.read(bytes, stageOf(reading, from, to))));
    }
    return lines;
  } finally {
    reader.close();
  }
};

/** The text of an image, line by line, or '' if it has none. No copy of the image is kept. */
export const extractText = async (
  file: PickedFile,
  job: Job,
): Promise<string> => {
  const { assets, failures } = await importImages(
    [file],
    stageOf(job, 0, IMPORTED),
  );
  if (failures.length > 0) throw new Error(failures[0]);
  try {
    return (await readInSlices(assets[0], job)).join('\n').trim();
  } finally {
    await removeAssets(assets);
  }
};
