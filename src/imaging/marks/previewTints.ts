import type { Tints } from '@/imaging/marks/patchTint';
import { tintsOf } from '@/imaging/marks/patchTint';
import { withSource } from '@/imaging/tiles';
import type { Placed } from '@/project/layoutProject';
import type { Patch, Patches } from '@/project/marks/patchesOf';

export interface PreviewTints {
  /** Starts on the first of `shown` whose patches have changed. Call it again after each `onChange`. */
  measure: (patches: Patches, shown: Placed[]) => void;
  tintsOf: (placed: Placed) => Tints;
}

const keyOf = (patches: Patch[]): string =>
  JSON.stringify(patches.map(({ id, rect }) => [id, rect]));

/** The tints that Export will give redactions. They need the source, so they follow, one source at a time. */
export const createPreviewTints = (onChange: () => void): PreviewTints => {
  const measured = new Map<string, { key: string; tints: Tints }>();
  let busy = false;
  return {
    measure: (patches, shown) => {
      for (const { item } of shown) {
        const own = patches.get(item.assetPath);
        if (busy || !own) continue;
        const key = keyOf(own);
        if (measured.get(item.assetPath)?.key === key) continue;
        busy = true;
        void withSource(item, 1, async (source) => tintsOf(source, own))
          // The tiles report an unreadable source; its patches stay grey.
          .catch(() => ({}))
          .then((tints) => {
            measured.set(item.assetPath, { key, tints });
            busy = false;
            onChange();
          });
      }
    },
    tintsOf: ({ item }) => measured.get(item.assetPath)?.tints ?? {},
  };
};
