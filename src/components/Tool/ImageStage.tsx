import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Measured } from '@/components/Measured';
import { Notice } from '@/components/Notice';
import { Stage } from '@/components/Stage';
import { RADIUS, SPACE } from '@/constants';
import { centredOn, fitZoom } from '@/helpers/camera';
import { formatSize } from '@/helpers/formatSize';
import type { Rect, Size } from '@/helpers/geometry';
import { centreOf } from '@/helpers/geometry';
import { usePalette } from '@/hooks/usePalette';
import type { PreviewTiles } from '@/hooks/usePreviewTiles';
import { usePreviewTiles } from '@/hooks/usePreviewTiles';
import type { Sight, Viewport } from '@/hooks/useViewport';
import { useViewport } from '@/hooks/useViewport';
import { createProject } from '@/project/createProject';
import type { ToolImage } from '@/toolbox/toolImage';

/** A long image opens no narrower than this, and scrolls. */
const LEAST_WIDTH = 96;

interface Shown {
  image: ToolImage;
  /** What to open on, if the whole image does not fit. The top, by default. */
  focus?: Rect;
  drawOver?: (canvas: SkCanvas, sight: Sight) => void;
  children?: (viewport: Viewport) => ReactNode;
}

const Picture = ({
  image,
  focus,
  drawOver,
  children,
  window,
  tiles,
}: Shown & { window: Size; tiles: PreviewTiles }): ReactElement => {
  const project = createProject('photos', [image]);
  const scene = {
    picture: { width: image.width, height: image.height },
    window,
    margin: SPACE.sm,
  };
  const zoom = Math.max(
    fitZoom(scene),
    Math.min(LEAST_WIDTH / image.width, fitZoom(scene, 'vertical')),
  );
  const start = centredOn(
    focus ? centreOf(focus) : { x: 0, y: 0 },
    zoom,
    window,
  );
  const viewport = useViewport(scene, start);
  const refit = useEffectEvent(() => viewport.moveTo(start));
  useEffect(() => refit(), [window.width]);
  return (
    <Stage
      project={project}
      viewport={viewport}
      tiles={tiles}
      drawOver={drawOver}
    >
      {children?.(viewport)}
    </Stage>
  );
};

/** A tool's image under its name. It takes the room that the options leave, and scrolls and zooms. */
export const ImageStage = ({
  busy,
  onChoose,
  ...shown
}: Shown & { busy: boolean; onChoose: () => void }): ReactElement => {
  const palette = usePalette();
  const tiles = usePreviewTiles();
  return (
    <Box gap="sm" style={styles.room}>
      <Box row gap="sm">
        <Box fill>
          <Label kind="strong" numberOfLines={1}>
            {shown.image.name}
          </Label>
          <Label kind="caption" tone="muted">
            {formatSize(shown.image)}
          </Label>
        </Box>
        <Button label="Change" disabled={busy} onPress={onChoose} />
      </Box>
      {tiles.error !== null && (
        <Notice
          kind="error"
          title="Can't show the image"
          message={tiles.error}
        />
      )}
      <Measured
        style={[
          styles.stage,
          busy && styles.held,
          { backgroundColor: palette.stage },
        ]}
      >
        {(window) => <Picture {...shown} window={window} tiles={tiles} />}
      </Measured>
    </Box>
  );
};

const styles = StyleSheet.create({
  room: { flexGrow: 1 },
  stage: {
    flexGrow: 1,
    minHeight: 160,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
  held: { pointerEvents: 'none' },
});
