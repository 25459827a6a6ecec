import type { Rect } from '@/helpers/geometry';
import { oncePer } from '@/helpers/oncePer';
import { carries, joined, spread } from '@/project/marks/covers';
import type { Project, RedactMode } from '@/project/schema';

/** A rectangle of a source to paint over. It may reach past the source's edges. */
export interface Patch {
  /** The redaction's. */
  id: string;
  mode: RedactMode;
  rect: Rect;
}

/** By asset path. */
export type Patches = ReadonlyMap<string, Patch[]>;

/** Every stored cover, and the copies that the seams imply as they stand now. */
export const patchesOf = oncePer((project: Project): Patches => {
  const patches = new Map<string, Patch[]>();
  let placed;
  for (const { id, redactMode: mode, covers } of project.annotations) {
    if (!mode) continue;
    placed ??= joined(project);
    for (const { assetPath, rect } of spread(covers, placed, carries)) {
      patches.set(assetPath, [
        ...(patches.get(assetPath) ?? []),
        { id, mode, rect },
      ]);
    }
  }
  return patches;
});
