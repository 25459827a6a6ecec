import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { removeStored, writeStored } from '@/device/files';
import { projectStore } from '@/device/projectStore';
import { newId } from '@/helpers/newId';
import { drawThumbnail } from '@/imaging/drawThumbnail';
import type { DamagedProject } from '@/project/ProjectStore';
import type { Cover, Project } from '@/project/schema';

// Each of these reads a record and writes it back, so they must not interleave.
const inTurn = pLimit(1);

/** Waits for saves that are under way, so that a project reopened at once is not stale. */
export const loadProject = (
  id: string,
): Promise<Project | DamagedProject | null> =>
  inTurn(() => projectStore.get(id));

/** Removes a record and gives what it held. A save that is under way cannot bring it back. */
export const takeRecord = (
  id: string,
): Promise<Project | DamagedProject | null> =>
  inTurn(async () => {
    const entry = await projectStore.get(id);
    await projectStore.remove(id);
    return entry;
  });

/** Runs `work` on the stored record, unless the project has been deleted meanwhile. */
const withStored = (
  id: string,
  work: (stored: Project) => Promise<unknown>,
): Promise<void> =>
  inTurn(async () => {
    const stored = await projectStore.get(id);
    if (!stored) return;
    if ('damaged' in stored)
      throw new Error("The saved project can't be read.");
    await work(stored);
  });

const saveWithThumbnail = async (
  project: Project,
  thumbnail: Uint8Array,
): Promise<Project> => {
  const saved = { ...project, thumbnailPath: `${newId()}.thumbnail.jpg` };
  await writeStored(saved.thumbnailPath, thumbnail);
  await projectStore.save(saved).catch(async (error: unknown) => {
    await removeStored(saved.thumbnailPath);
    throw error;
  });
  if (project.thumbnailPath) await removeStored(project.thumbnailPath);
  return saved;
};

/** Saves a new project, with its thumbnail. */
export const saveProject = async (project: Project): Promise<Project> =>
  saveWithThumbnail(project, await drawThumbnail(project));

const coversOf = ({ annotations }: Project): Cover[] =>
  annotations.flatMap(({ covers }) => covers);

/** Saves edits at once. The thumbnail is slower to make, and follows by `refreshThumbnail`. */
export const saveEdits = (project: Project): Promise<void> =>
  withStored(project.id, async (stored) => {
    // If the app dies first, no thumbnail is better than one that shows what was just hidden.
    const safe = isEqual(coversOf(stored), coversOf(project));
    const thumbnailPath = safe ? stored.thumbnailPath : '';
    await projectStore.save({
      ...project,
      thumbnailPath,
      updatedAt: new Date().toISOString(),
    });
    if (stored.thumbnailPath && !safe) await removeStored(stored.thumbnailPath);
  });

export const refreshThumbnail = async (project: Project): Promise<void> => {
  const thumbnail = await drawThumbnail(project);
  await withStored(project.id, async (stored) => {
    if (isEqual(coversOf(stored), coversOf(project)))
      await saveWithThumbnail(stored, thumbnail);
  });
};
