import type { SkCanvas } from '@shopify/react-native-skia';
import {
  Canvas,
  createPicture,
  Group,
  Picture,
} from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { useEffect } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { GestureType } from 'react-native-gesture-handler';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { Wheel } from '@/components/Wheel';
import type { PreviewTiles } from '@/hooks/usePreviewTiles';
import type { Viewport } from '@/hooks/useViewport';
import { useViewportGestures } from '@/hooks/useViewportGestures';
import { drawProject } from '@/imaging/drawProject';
import type { Layout } from '@/project/layoutProject';
import type { Project } from '@/project/schema';

/** A project that scrolls and zooms. `children` float over it, placed by the viewport's camera. */
export const Stage = ({
  project,
  layout,
  viewport,
  tiles: { show, tilesOf },
  gestures = [],
  fingersToScroll = 1,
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

  const picture = createPicture((canvas) => {
    drawProject(canvas, project, layout, tilesOf, scale);
    drawOver?.(canvas);
  });
  const transform = useDerivedValue(() => {
    const { x, y, zoom } = camera.get();
    return [{ translateX: x }, { translateY: y }, { scale: zoom }];
  });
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
          <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
            <Group transform={transform}>
              <Picture picture={picture} />
            </Group>
          </Canvas>
        </View>
      </GestureDetector>
      {children}
    </Wheel>
  );
};
