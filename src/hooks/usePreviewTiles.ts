import { useEffect, useState } from 'react';
import type { Rect } from '@/helpers/geometry';
import { messageOf } from '@/helpers/messageOf';
import type { Tile } from '@/imaging/drawProject';
import { createPreviewTiles } from '@/imaging/previewTiles';
import type { Placed } from '@/project/layoutProject';

export interface PreviewTiles {
  /** A new function each time that sharper tiles arrive. */
  tilesOf: (placed: Placed) => Tile[];
  show: (placed: Placed[], visible: Rect, scale: number) => void;
  error: string | null;
}

const NONE: PreviewTiles = {
  tilesOf: () => [],
  show: () => undefined,
  error: null,
};

/** One store of tiles for as long as the screen is open. */
export const usePreviewTiles = (): PreviewTiles => {
  const [tiles, setTiles] = useState(NONE);
  useEffect(() => {
    const publish = (): void =>
      setTiles(({ error }) => ({
        error,
        show: store.show,
        tilesOf: (placed) => store.tilesOf(placed),
      }));
    const store = createPreviewTiles(publish, (error) =>
      setTiles((last) => ({ ...last, error: messageOf(error) })),
    );
    publish();
    return store.dispose;
  }, []);
  return tiles;
};
