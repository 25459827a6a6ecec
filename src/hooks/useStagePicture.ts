import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import { atom, useStore } from 'jotai';
import { PixelRatio } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSharedValue } from 'react-native-reanimated';
import { draftAtom } from '@/atoms/editor';
import { grow, intersect } from '@/helpers/geometry';
import { useFollow } from '@/hooks/useFollow';
import type { PreviewTiles } from '@/hooks/usePreviewTiles';
import type { Sight, Viewport } from '@/hooks/useViewport';
import { drawProject } from '@/imaging/drawProject';
import { drawPatches } from '@/imaging/marks/drawPatch';
import { blankPicture, recordPicture } from '@/imaging/recordPicture';
import { layoutProject } from '@/project/layoutProject';
import { draftIn } from '@/project/marks/draftIn';
import type { Patches } from '@/project/marks/patchesOf';
import { patchesOf } from '@/project/marks/patchesOf';
import type { Project } from '@/project/schema';

/** How many times its own length a fling may carry the sight before JavaScript has caught up. */
const FLING = 2;

export interface Staged {
  project: Project;
  viewport: Viewport;
  tiles: PreviewTiles;
  /** When `project` shows a part of the open one, that one's redactions. No draft replaces it then. */
  patches?: Patches;
  /** While this seam moves, the earlier image shows through: doubled text means it isn't there yet. */
  seam?: number | null;
  /** Aids that are no part of the image, in canvas coordinates. */
  drawOver?: (canvas: SkCanvas, sight: Sight, draft: Project | null) => void;
}

/**
 * What is in sight, recorded anew without a render whenever a drag, the camera or a tile changes it.
 * A replaced picture is left to the garbage collector, since the UI thread may not have read it yet.
 */
export const useStagePicture = ({
  project: settled,
  viewport: { sight: sightAtom },
  tiles,
  patches: given,
  seam = null,
  drawOver,
}: Staged): SharedValue<SkPicture> => {
  const store = useStore();
  const picture = useSharedValue(blankPicture());
  const view = atom((get) => [get(sightAtom), get(tiles.arrivals)]);

  const record = (draft: Project | null): void => {
    const sight = store.get(sightAtom);
    const { rect } = sight;
    const project = draft && !given ? draftIn(rect, settled, draft) : settled;
    const layout = layoutProject(project);
    const patches = given ?? patchesOf(project);
    const scale = sight.zoom * PixelRatio.get();
    tiles.show(layout.placed, rect, scale);
    if (!draft)
      tiles.measure(
        patches,
        layout.placed.filter((placed) => intersect(placed.rect, rect)),
      );
    picture.set(
      recordPicture((canvas) => {
        drawProject(canvas, project, layout, {
          tilesOf: tiles.tilesOf,
          drawPatches: (placed) =>
            drawPatches(
              canvas,
              placed,
              patches.get(placed.item.assetPath) ?? [],
              tiles.tintsOf(placed),
            ),
          scale,
          sight: rect,
          reach: draft
            ? rect
            : grow(rect, FLING * Math.max(rect.width, rect.height)),
          clearSeam: draft && seam,
        });
        drawOver?.(canvas, sight, draft);
      }),
    );
  };
  useFollow(draftAtom, record, view);
  return picture;
};
