import type { SkPicture } from '@shopify/react-native-skia';
import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GestureType } from 'react-native-gesture-handler';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { useDerivedValue } from 'react-native-reanimated';
import { Wheel } from '@/components/Wheel';
import type { Staged } from '@/hooks/useStagePicture';
import { useStagePicture } from '@/hooks/useStagePicture';
import { useViewportGestures } from '@/hooks/useViewportGestures';

/** A project that scrolls and zooms. `children` float over it, placed by the viewport's camera. */
export const Stage = ({
  gestures = [],
  fingersToScroll = 1,
  stroke,
  children,
  ...staged
}: Staged & {
  gestures?: GestureType[];
  /** Two, when one finger has another job. */
  fingersToScroll?: 1 | 2;
  /** Drawn on top. */
  stroke?: SharedValue<SkPicture>;
  children?: ReactNode;
}): ReactElement => {
  const { viewport } = staged;
  const { camera } = viewport;
  const picture = useStagePicture(staged);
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
              {stroke && <Picture picture={stroke} />}
            </Group>
          </Canvas>
        </View>
      </GestureDetector>
      {children}
    </Wheel>
  );
};
