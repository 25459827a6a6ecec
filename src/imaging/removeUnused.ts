import { removeStored } from '@/device/files';
import { projectStore } from '@/device/projectStore';
import { stemOf } from '@/imaging/workingCopies';
import type { Project } from '@/project/schema';

export const stemsOf = ({ thumbnailPath, items }: Project): string[] =>
  [thumbnailPath, ...items.map(({ assetPath }) => assetPath)].map(stemOf);

/** Removes those of `paths` that no saved project uses. */
export const removeUnused = async (paths: string[]): Promise<void> => {
  const used = new Set<string>();
  for (const entry of await projectStore.list()) {
    // There is no telling which files it needs.
    if ('damaged' in entry) return;
    for (const stem of stemsOf(entry)) used.add(stem);
  }
  for (const path of paths)
    if (!used.has(stemOf(path))) await removeStored(path);
};
