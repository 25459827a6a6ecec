import { LIMITS } from '@/constants';
import type { Imported } from '@/imaging/importImages';
import { removeAssets } from '@/imaging/removeAssets';
import { saveProject } from '@/imaging/saveProject';
import { createProject } from '@/project/createProject';
import type { Project } from '@/project/schema';

/** Saves imported photos as a new project. If that fails, their files are removed. */
export const projectFromPhotos = async (
  { assets, failures }: Imported,
  spacing: number,
): Promise<Project> => {
  try {
    if (assets.length < LIMITS.minPhotos)
      throw new Error(
        [
          `Pick at least ${LIMITS.minPhotos} photos to stitch.`,
          ...failures,
        ].join('\n'),
      );
    return await saveProject(createProject('photos', assets, { spacing }));
  } catch (error) {
    await removeAssets(assets);
    throw error;
  }
};
