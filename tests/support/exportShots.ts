// Run headless: exports a folder's shots (0.png, 1.png, …) by its plan.json, as the app does.
import { copyFile, readFile } from 'node:fs/promises';
import { readUri } from '@/device/files';
import { unattended } from '@/helpers/job';
import { exportProject } from '@/imaging/exportProject';
import { storeImage } from '@/imaging/storeImage';
import { projectFromCuts } from '@/project/applyPlan';

const folder = process.argv[2];
const plan = JSON.parse(await readFile(`${folder}/plan.json`, 'utf8'));
const assets = [];
for (const index of plan.cuts.keys())
  assets.push(await storeImage(await readUri(`${folder}/${index}.png`)));
const [file] = await exportProject(
  projectFromCuts('web', assets, plan),
  { format: 'png', quality: 100, scale: 1, parts: false },
  unattended,
);
await copyFile(file, `${folder}/long.png`);
