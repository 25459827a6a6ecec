// The app's import, layout and export without its screens.
import { copyFile, rename, rm } from 'node:fs/promises';
import { getSystemErrorMap } from 'node:util';
import { readUri } from '@/device/files';
import { unattended } from '@/helpers/job';
import { messageOf } from '@/helpers/messageOf';
import { exportProject } from '@/imaging/exportProject';
import { planExport } from '@/imaging/planExport';
import { storeImage } from '@/imaging/storeImage';
import { createProject } from '@/project/createProject';
import { layoutProject } from '@/project/layoutProject';
import type { Asset, Project } from '@/project/schema';
import { DEFAULT_SETTINGS } from '@/project/schema';
import type { Options } from './stitchOptions';
import { readOptions } from './stitchOptions';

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

const buildProject = async (options: Options): Promise<Project> => {
  const { inputs, axis: layout, spacing, overlap } = options;
  const assets = await loadImages(inputs);
  const project = createProject('photos', assets, { layout, spacing });
  const items = project.items.map((item) => ({
    ...item,
    overlapWithPrev: overlap,
  }));
  return { ...project, items };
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
  const project = await buildProject(options);
  const choices = {
    format: options.format,
    quality: DEFAULT_SETTINGS.defaultQuality,
    scale: 1,
    parts: false,
  };
  const [file] = await exportProject(project, choices, unattended);
  await publish(file, options.output).catch(blame(options.output));
  const { size, scale } = planExport(layoutProject(project), choices);
  console.log(JSON.stringify({ ...size, scale, items: project.items.length }));
} catch (error) {
  console.error(messageOf(error).replace(/\s*\n\s*/g, ' '));
  process.exitCode = 1;
}
