import pLimit from 'p-limit';
import { LIMITS } from '@/constants';
import { listStored } from '@/device/files';
import { newId } from '@/helpers/newId';
import { removeUnused, stemsOf } from '@/imaging/removeUnused';
import {
  loadProject,
  saveEdits,
  saveProject,
  takeRecord,
} from '@/imaging/saveProject';
import { stemOf } from '@/imaging/workingCopies';
import { withItems } from '@/project/createProject';
import type { Project } from '@/project/schema';

const COPY_SUFFIX = ' copy';

// A copy has no record until its thumbnail is drawn. A deletion meanwhile would take its images.
const oneAtATime = pLimit(1);

// The list's own copy may be a save behind.
const latest = async (id: string): Promise<Project> => {
  const entry = await loadProject(id);
  if (!entry || 'damaged' in entry)
    throw new Error('This project has been deleted or is damaged.');
  return entry;
};

export const renameProject = async (id: string, name: string): Promise<void> =>
  saveEdits({ ...(await latest(id)), name });

/** The copy shares the original's images, but not its thumbnail, which each save replaces. */
export const duplicateProject = (id: string): Promise<Project> =>
  oneAtATime(async () => {
    const original = await latest(id);
    const now = new Date().toISOString();
    const name = original.name
      .slice(0, LIMITS.nameLength - COPY_SUFFIX.length)
      // Half an emoji, if the cut fell inside one.
      .replace(/[\ud800-\udbff]$/, '');
    const copy = {
      ...original,
      id: newId(),
      name: name + COPY_SUFFIX,
      createdAt: now,
      updatedAt: now,
      thumbnailPath: '',
    };
    return saveProject(withItems(copy, copy.items));
  });

/** The record goes first, so that an interruption leaves stray files and never a broken project. */
export const deleteProject = (id: string): Promise<void> =>
  oneAtATime(async () => {
    const entry = await takeRecord(id);
    if (!entry || 'damaged' in entry) return;
    const stems = new Set(stemsOf(entry));
    const paths = await listStored();
    await removeUnused(paths.filter((path) => stems.has(stemOf(path))));
  });
