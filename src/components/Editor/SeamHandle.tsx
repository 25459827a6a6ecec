import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { draftLayoutAtom, selectionAtom } from '@/atoms/editor';
import type { Live } from '@/atoms/live';
import { mapLive } from '@/atoms/live';
import { SEAM_LOOKS } from '@/components/Editor/seamLooks';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { RADIUS, TOUCH_SIZE } from '@/constants';
import type { Axis } from '@/helpers/geometry';
import { usePalette } from '@/hooks/usePalette';
import { useReadout } from '@/hooks/useReadout';
import type { SeamControl } from '@/hooks/useSeamControl';
import { useSeamDrag } from '@/hooks/useSeamDrag';
import { useShared } from '@/hooks/useShared';
import type { Viewport } from '@/hooks/useViewport';
import type { Placed } from '@/project/layoutProject';
import type { Item } from '@/project/schema';

const KNOB = 30;

const Knob = ({
  settled,
  live,
  axis,
  selected,
}: {
  settled: Item['seam'];
  live: Live<Item['seam']>;
  axis: Axis;
  selected: boolean;
}): ReactElement => {
  const palette = usePalette();
  const seam = useReadout(settled, live);
  const look = SEAM_LOOKS[seam];
  const colour = palette[look.tone === 'warning' ? 'warning' : 'accent'];
  const filled = selected || seam === 'doubtful';
  return (
    <View
      style={[
        styles.knob,
        {
          borderColor: colour,
          backgroundColor: filled ? colour : palette.ground,
        },
      ]}
    >
      <Icon
        name={look.icon ?? `swap-${axis}-outline`}
        size={18}
        tone={filled ? 'onAccent' : 'accent'}
      />
    </View>
  );
};

/** A knob at the end of a seam. Nothing is drawn across the seam, which would hide a bad join. */
export const SeamHandle = ({
  placed,
  axis,
  selected,
  movable,
  viewport,
  control,
}: {
  placed: Placed;
  axis: Axis;
  selected: boolean;
  movable: boolean;
  viewport: Viewport;
  control: SeamControl;
}): ReactElement => {
  const select = useSetAtom(selectionAtom);
  const drag = useSeamDrag(viewport, axis, placed, control);
  const { item } = placed;
  const live = mapLive(draftLayoutAtom, (draft) => draft.placed.at(item.order));
  const place = useShared(
    placed.rect,
    mapLive(live, ({ rect }) => rect),
  );
  const { camera } = viewport;
  const { window } = viewport.scene;
  const half = TOUCH_SIZE / 2;

  const position = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get();
    const rect = place.get();
    const right = Math.min(
      (rect.x + rect.width) * zoom + x,
      window.width - half,
    );
    const bottom = Math.min(
      (rect.y + rect.height) * zoom + y,
      window.height - half,
    );
    const [left, top] =
      axis === 'vertical'
        ? [right, rect.y * zoom + y]
        : [rect.x * zoom + x, bottom];
    return {
      transform: [{ translateX: left - half }, { translateY: top - half }],
    };
  });

  return (
    // An unselected handle only takes taps, so that a scroll begun on it cannot spoil a seam.
    <GestureDetector gesture={drag.enabled(selected && movable)}>
      <Animated.View style={[styles.handle, position]}>
        <Tappable
          aria-label={`Seam ${item.order}`}
          accessibilityHint={SEAM_LOOKS[item.seam].label}
          testID={`seam-${item.seam}`}
          style={styles.target}
          onPress={() => select({ kind: 'seam', id: item.id })}
        >
          <Knob
            settled={item.seam}
            live={mapLive(live, (draft) => draft.item.seam)}
            axis={axis}
            selected={selected}
          />
        </Tappable>
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  handle: { position: 'absolute', left: 0, top: 0 },
  target: { alignItems: 'center', justifyContent: 'center' },
  knob: {
    width: KNOB,
    height: KNOB,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
    boxShadow: '0 1px 4px #0000004d',
  },
});
