import type { ComposedGesture } from 'react-native-gesture-handler';
import { Gesture } from 'react-native-gesture-handler';
import { withDecay } from 'react-native-reanimated';
import { holdZoom, travelOf, zoomAround } from '@/helpers/camera';
import type { Viewport } from '@/hooks/useViewport';

/** Scroll with `fingers` or more, and pinch to zoom. */
export const useViewportGestures = (
  { scene, wanted, camera, moveTo }: Viewport,
  fingers: 1 | 2,
): ComposedGesture => {
  const { x, y, zoom } = wanted;
  const { picture, window, margin } = scene;
  // Also stops a fling.
  const catchUp = (): void => {
    'worklet';
    moveTo(camera.get());
  };

  const pan = Gesture.Pan()
    .minPointers(fingers)
    .averageTouches(true)
    .onBegin(catchUp)
    .onChange(({ changeX, changeY }) => {
      x.set(x.get() + changeX);
      y.set(y.get() + changeY);
    })
    .onEnd(({ velocityX, velocityY }) => {
      catchUp();
      x.set(
        withDecay({
          velocity: velocityX,
          clamp: travelOf(picture.width * zoom.get(), window.width, margin),
        }),
      );
      y.set(
        withDecay({
          velocity: velocityY,
          clamp: travelOf(picture.height * zoom.get(), window.height, margin),
        }),
      );
    });

  const pinch = Gesture.Pinch()
    .onStart(catchUp)
    .onChange(({ focalX, focalY, scaleChange }) => {
      const from = { x: x.get(), y: y.get(), zoom: zoom.get() };
      moveTo(
        zoomAround(
          from,
          { x: focalX, y: focalY },
          holdZoom(from.zoom * scaleChange, scene),
        ),
      );
    });

  return Gesture.Simultaneous(pan, pinch);
};
