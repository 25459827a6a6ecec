import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import {
  Canvas,
  Group,
  Picture,
  useCanvasRef,
} from '@shopify/react-native-skia';
import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { useEffect } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { GestureType } from 'react-native-gesture-handler';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { useDerivedValue } from 'react-native-reanimated';
import { draggingAtom } from '@/atoms/editor';
import { Wheel } from '@/components/Wheel';
import { forgetSkiaView } from '@/device/forgetSkiaView';
import { grow } from '@/helpers/geometry';
import { usePreviewPatches } from '@/hooks/usePreviewPatches';
import type { PreviewTiles } from '@/hooks/usePreviewTiles';
import { useShared } from '@/hooks/useShared';
import type { Viewport } from '@/hooks/useViewport';
import { useViewportGestures } from '@/hooks/useViewportGestures';
import { drawProject } from '@/imaging/drawProject';
import { recordPicture } from '@/imaging/recordPicture';
import type { Layout } from '@/project/layoutProject';
import type { Patches } from '@/project/marks/patchesOf';
import { patchesOf } from '@/project/marks/patchesOf';
import type { Project } from '@/project/schema';

/** How many times its own length a fling may carry the sight before JavaScript has caught up. */
const FLING = 2;

/** A project that scrolls and zooms. `children` float over it, placed by the viewport's camera. */
export const Stage = ({
  project,
  layout,
  viewport,
  tiles: { show, tilesOf },
  gestures = [],
  fingersToScroll = 1,
  patches,
  live,
  drawOver,
  children,
}: {
  project: Project;
  layout: Layout;
  viewport: Viewport;
  tiles: PreviewTiles;
  gestures?: GestureType[];
  /** Two, when one finger has another job. */
  fingersToScroll?: 1 | 2;
  /** When `project` shows a part of another, that one's redactions. */
  patches?: Patches;
  /** Drawn on top, and replaced without a render. */
  live?: SharedValue<SkPicture>;
  /** Aids that are no part of the image, in canvas coordinates. */
  drawOver?: (canvas: SkCanvas) => void;
  children?: ReactNode;
}): ReactElement => {
  const { camera, sight } = viewport;
  const scale = sight.zoom * PixelRatio.get();
  useEffect(
    () => show(layout.placed, sight.rect, scale),
    [show, layout, sight.rect, scale],
  );

  const drawPatches = usePreviewPatches(
    patches ?? patchesOf(project),
    layout,
    sight.rect,
  );

  const dragging = useAtomValue(draggingAtom);
  const longSide = Math.max(sight.rect.width, sight.rect.height);
  const recorded = recordPicture((canvas) => {
    drawProject(canvas, project, layout, {
      tilesOf,
      drawPatches,
      scale,
      sight: sight.rect,
      reach: grow(sight.rect, dragging ? 0 : FLING * longSide),
    });
    drawOver?.(canvas);
  });
  const picture = useShared(recorded);
  const transform = useDerivedValue(() => {
    const { x, y, zoom } = camera.get();
    return [{ translateX: x }, { translateY: y }, { scale: zoom }];
  });
  const view = useCanvasRef();
  useEffect(
    () => (view.current ? forgetSkiaView(view.current) : undefined),
    [view],
  );
  const scrolling = useViewportGestures(viewport, fingersToScroll);

  return (
    <Wheel viewport={viewport}>
      <GestureDetector gesture={Gesture.Race(scrolling, ...gestures)}>
        <View
          accessible
          role="img"
          aria-label="Preview"
          testID="canvas"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <Canvas ref={view} colorSpace="srgb" style={StyleSheet.absoluteFill}>
            <Group transform={transform}>
              <Picture picture={picture} />
              {live && <Picture picture={live} />}
            </Group>
          </Canvas>
        </View>
      </GestureDetector>
      {children}
    </Wheel>
  );
};
