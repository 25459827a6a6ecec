import type { Atom } from 'jotai';
import { atom, useStore } from 'jotai';
import { useState } from 'react';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Live } from '@/atoms/live';
import { noteMoveAtom } from '@/atoms/live';
import type { Camera, Scene } from '@/helpers/camera';
import { holdCamera, visibleRect } from '@/helpers/camera';
import type { Rect } from '@/helpers/geometry';
import { useShared } from '@/hooks/useShared';

/** A generous bound on what is in sight. */
export interface Sight {
  rect: Rect;
  zoom: number;
}

export interface Viewport {
  scene: Scene;
  /** Where gestures and commands ask the camera to be. */
  wanted: Record<keyof Camera, SharedValue<number>>;
  /** Where it is: `wanted`, kept within the scene. */
  camera: DerivedValue<Camera>;
  /** For JavaScript's use, updated in strides. */
  sight: Atom<Sight>;
  moveTo: (camera: Camera) => void;
}

/** JavaScript hears of a move once it amounts to this share of the window, or of the zoom. */
const STRIDE = 0.2;

/** Scrolling and zooming, run on the UI thread. */
export const useViewport = (
  scene: Scene,
  start: Camera,
  liveScene?: Live<Scene>,
): Viewport => {
  const x = useSharedValue(start.x);
  const y = useSharedValue(start.y);
  const zoom = useSharedValue(start.zoom);
  const bounds = useShared(scene, liveScene);
  const camera = useDerivedValue(() =>
    holdCamera({ x: x.get(), y: y.get(), zoom: zoom.get() }, bounds.get()),
  );

  const store = useStore();
  const [told] = useState(() => atom(start));
  const tell = (now: Camera): void => {
    store.set(told, now);
    store.set(noteMoveAtom);
  };
  const lastTold = useSharedValue(start);
  useAnimatedReaction(
    () => camera.get(),
    (now) => {
      const last = lastTold.get();
      const { window } = bounds.get();
      const ratio = now.zoom / last.zoom;
      if (
        Math.abs(ratio - 1) > STRIDE / 2 ||
        Math.abs(now.x - last.x * ratio) > STRIDE * window.width ||
        Math.abs(now.y - last.y * ratio) > STRIDE * window.height
      ) {
        lastTold.set(now);
        scheduleOnRN(tell, now);
      }
    },
  );

  const moveTo = (to: Camera): void => {
    'worklet';
    x.set(to.x);
    y.set(to.y);
    zoom.set(to.zoom);
  };

  return {
    scene,
    wanted: { x, y, zoom },
    camera,
    sight: atom((get) => ({
      rect: visibleRect(get(told), scene.window, 1.6 * STRIDE),
      zoom: get(told).zoom,
    })),
    moveTo,
  };
};
