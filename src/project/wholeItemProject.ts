import { createProject, NO_CROP, NO_TRIM } from '@/project/createProject';
import type { Item, Project } from '@/project/schema';

/** One item alone, turned but uncut, so that it can be drawn like any project. */
export const wholeItemProject = (item: Item): Project => ({
  ...createProject('photos', []),
  items: [{ ...item, crop: NO_CROP, trim: NO_TRIM }],
});
