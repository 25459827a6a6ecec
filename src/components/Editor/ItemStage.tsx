import type { ReactElement } from 'react';
import { useEffect, useEffectEvent } from 'react';
import { draftAtom } from '@/atoms/editor';
import { mapLive } from '@/atoms/live';
import type { ItemTool } from '@/components/Editor/ItemPanel';
import { FrameHandles } from '@/components/FrameHandles';
import { Stage } from '@/components/Stage';
import { SPACE } from '@/constants';
import { fitZoom } from '@/helpers/camera';
import type { Rect, Size } from '@/helpers/geometry';
import { boundsOf } from '@/helpers/geometry';
import { useEdits } from '@/hooks/useEdits';
import type { PreviewTiles } from '@/hooks/usePreviewTiles';
import { useViewport } from '@/hooks/useViewport';
import { dimOutside } from '@/imaging/dimOutside';
import { cropItem, keepRect } from '@/project/edits/reshape';
import { cropRect, keptRect } from '@/project/itemGeometry';
import { layoutProject } from '@/project/layoutProject';
import type { Patches } from '@/project/marks/patchesOf';
import type { Item } from '@/project/schema';
import { wholeItemProject } from '@/project/wholeItemProject';

/** One image, whole, with what is cropped or trimmed away dimmed. */
export const ItemStage = ({
  item,
  patches,
  tool,
  window,
  tiles,
}: {
  item: Item;
  patches: Patches;
  tool: ItemTool;
  window: Size;
  tiles: PreviewTiles;
}): ReactElement => {
  const { apply, preview } = useEdits();
  const project = wholeItemProject(item);
  const layout = layoutProject(project);
  const scene = {
    picture: { width: layout.width, height: layout.height },
    window,
    margin: SPACE.lg,
  };
  const fitted = { x: 0, y: 0, zoom: fitZoom(scene) };
  const viewport = useViewport(scene, fitted);
  const refit = useEffectEvent(() => viewport.moveTo(fitted));
  useEffect(() => refit(), [window]);

  const whole = boundsOf(layout);
  const cropping = tool === 'crop';
  const editFor = cropping ? cropItem : keepRect;
  const rectOf = cropping ? cropRect : keptRect;
  const change = (rect: Rect, released: boolean): void => {
    const edit = editFor(item.id, rect);
    if (released) apply(edit);
    // No other item shows, so their seams are settled once, at the end.
    else preview((open) => edit({ ...open, items: [item] }));
  };

  return (
    <Stage
      project={project}
      viewport={viewport}
      tiles={tiles}
      patches={patches}
      drawOver={(canvas, _sight, draft) =>
        dimOutside(canvas, whole, keptRect(draft?.items[0] ?? item))
      }
    >
      <FrameHandles
        rect={rectOf(item)}
        live={mapLive(draftAtom, ({ items }) => rectOf(items[0]))}
        bounds={cropping ? whole : cropRect(item)}
        grips={cropping ? 'all' : 'edges'}
        viewport={viewport}
        onChange={change}
      />
    </Stage>
  );
};
