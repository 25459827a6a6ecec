// The app's import, layout and export without its screens.
import { copyFile, rename, rm } from 'node:fs/promises';
import { getSystemErrorMap } from 'node:util';
import { readUri } from '@/device/files';
import { unattended } from '@/helpers/job';
import { messageOf } from '@/helpers/messageOf';
import { exportProject } from '@/imaging/exportProject';
import { planExport } from '@/imaging/planExport';
import { stillSource } from '@/imaging/stillSource';
import { storeImage } from '@/imaging/storeImage';
import { applyStillsPlan } from '@/project/applyPlan';
import { createProject } from '@/project/createProject';
import { layoutProject } from '@/project/layoutProject';
import type { Asset, Project } from '@/project/schema';
import { DEFAULT_SETTINGS } from '@/project/schema';
import { planStills } from '@/stitch/planStills';
import type { Options } from './stitchOptions';
import { readOptions } from './stitchOptions';
import type { Built } from './stitchVideo';
import { projectOfVideo } from './stitchVideo';

/** Names the file in an error. */
const blame =
  (file: string) =>
  (error: NodeJS.ErrnoException): never => {
    const system = getSystemErrorMap().get(error.errno ?? 0);
    throw new Error(`${file}: ${system?.[1] ?? messageOf(error)}`);
  };

const loadImages = async (files: string[]): Promise<Asset[]> => {
  const assets: Asset[] = [];
  for (const file of files) {
    assets.push(await readUri(file).then(storeImage).catch(blame(file)));
  }
  return assets;
};

/** Takes another order or direction where the app would offer it. */
const linedUp = async (project: Project): Promise<Project> => {
  const sources = project.items.map(stillSource);
  const { plan, better } = await planStills(
    sources,
    project.layout,
    unattended,
  );
  return applyStillsPlan(better ?? plan)(project);
};

const loadInputs = async ({
  inputs,
  video,
  every,
}: Options): Promise<Built> => {
  if (!video)
    return {
      project: createProject('photos', await loadImages(inputs)),
      framesRead: 0,
    };
  return projectOfVideo(inputs[0], every).catch(blame(inputs[0]));
};

const buildProject = async (options: Options): Promise<Built> => {
  const { axis: layout, spacing, overlap, auto, video, every } = options;
  const built = await loadInputs(options);
  if (video && every === undefined) return built;
  const items = built.project.items.map((item) => ({
    ...item,
    overlapWithPrev: overlap,
  }));
  const project = { ...built.project, layout, spacing, items };
  return { ...built, project: auto ? await linedUp(project) : project };
};

/** Through a file beside the output, so that a failure leaves an earlier one whole. */
const publish = async (from: string, output: string): Promise<void> => {
  const partial = `${output}.${process.pid}.partial`;
  try {
    await copyFile(from, partial);
    await rename(partial, output);
  } finally {
    await rm(partial, { force: true });
  }
};

try {
  // npm runs scripts from the project's root; paths are meant from where they were typed.
  if (process.env.npm_lifecycle_event === 'stitch') {
    process.chdir(process.env.INIT_CWD ?? '.');
  }
  const options = readOptions();
  const { project, ...reading } = await buildProject(options);
  const choices = {
    format: options.format,
    quality: DEFAULT_SETTINGS.defaultQuality,
    scale: 1,
    parts: false,
  };
  const [file] = await exportProject(project, choices, unattended);
  await publish(file, options.output).catch(blame(options.output));
  const { size, scale } = planExport(layoutProject(project), choices);
  const { items } = project;
  const doubtfulSeams = items.filter(({ seam }) => seam === 'doubtful').length;
  console.log(
    JSON.stringify({
      ...size,
      scale,
      items: items.length,
      doubtfulSeams,
      ...reading,
    }),
  );
} catch (error) {
  console.error(messageOf(error).replace(/\s*\n\s*/g, ' '));
  process.exitCode = 1;
}
