import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Measured } from '@/components/Measured';
import { RADIUS, SPACE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

/** Width and height of each bubble, in hundredths of the page's width. Negative is on the left. */
// prettier-ignore
const BUBBLES = [
  [-56, 16], [44, 16], [-68, 28], [60, 16], [-40, 16], [66, 40], [-62, 16], [36, 16], [-70, 28],
  [54, 28], [-46, 16], [64, 16], [-58, 28], [42, 16], [-66, 16], [58, 28], [-48, 16],
];

/** A long chat that runs through a phone's screen. */
export const ScrollDrawing = (): ReactElement => {
  const palette = usePalette();
  return (
    <Measured
      aria-hidden
      style={[styles.stage, { backgroundColor: palette.stage }]}
    >
      {({ height }) => {
        const unit = height / 330;
        return (
          <>
            <View
              style={[
                styles.layer,
                { width: 112 * unit, padding: 10 * unit, gap: 7 * unit },
                {
                  backgroundColor: palette.dark
                    ? palette.raised
                    : palette.ground,
                },
              ]}
            >
              {BUBBLES.map(([wide, high], index) => (
                <View
                  key={index}
                  style={{
                    alignSelf: wide < 0 ? 'flex-start' : 'flex-end',
                    width: Math.abs(wide) * unit,
                    height: high * unit,
                    borderRadius: 8 * unit,
                    backgroundColor: wide < 0 ? palette.line : palette.accent,
                  }}
                />
              ))}
            </View>
            <View
              style={[
                styles.layer,
                {
                  width: 120 * unit,
                  height: 228 * unit,
                  borderWidth: 5 * unit,
                  borderRadius: 20 * unit,
                  borderColor: palette.text,
                },
              ]}
            >
              <View
                style={[
                  styles.statusBar,
                  { height: 22 * unit, backgroundColor: palette.text },
                ]}
              >
                <Icon
                  name="radio-button-on-outline"
                  size={14 * unit}
                  tone="onAccent"
                />
              </View>
            </View>
          </>
        );
      }}
    </Measured>
  );
};

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    minHeight: 3 * SPACE.xl,
    maxHeight: 440,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
  },
  layer: { position: 'absolute', overflow: 'hidden' },
  statusBar: { alignItems: 'center' },
});
