import type { Atom } from 'jotai';
import { atom, useStore } from 'jotai';
import { useEffect, useState } from 'react';
import { messageOf } from '@/helpers/messageOf';
import type { PreviewTints } from '@/imaging/marks/previewTints';
import { createPreviewTints } from '@/imaging/marks/previewTints';
import type { PreviewTiles as TileStore } from '@/imaging/previewTiles';
import { createPreviewTiles } from '@/imaging/previewTiles';

export interface PreviewTiles extends TileStore, PreviewTints {
  /** Changes each time that a sharper tile or a tint arrives. */
  arrivals: Atom<number>;
  error: string | null;
}

/** One store of tiles for as long as the screen is open. */
export const usePreviewTiles = (): PreviewTiles => {
  const store = useStore();
  const [error, setError] = useState<string | null>(null);
  const [tiles] = useState(() => {
    const arrivals = atom(0);
    const arrive = (): void => store.set(arrivals, (count) => count + 1);
    return {
      arrivals,
      ...createPreviewTints(arrive),
      ...createPreviewTiles(arrive, (thrown) => setError(messageOf(thrown))),
    };
  });
  useEffect(() => tiles.dispose, [tiles]);
  return { ...tiles, error };
};
