import type { Cell } from '@/imaging/tileGrid';
import { bytesOf } from '@/imaging/tileGrid';
import type { Tile } from '@/imaging/tiles';

export interface Held {
  cell: Cell;
  tile: Tile;
}

/** Tiles within a budget. A recorded picture keeps its own hold on an image, so dropping one breaks none. */
export class TileCache {
  bytes = 0;
  /** Least recently wanted first. */
  private readonly held = new Map<string, Held>();
  private readonly byFile = new Map<string, Set<Held>>();

  constructor(private readonly budget: number) {}

  has({ key }: Cell): boolean {
    return this.held.has(key);
  }

  of(assetPath: string): Held[] {
    return [...(this.byFile.get(assetPath) ?? [])];
  }

  /** Makes these the last to go, the first of them last of all. */
  touch(cells: Cell[]): void {
    for (const { key } of [...cells].reverse()) {
      const held = this.held.get(key);
      if (!held) continue;
      this.held.delete(key);
      this.held.set(key, held);
    }
  }

  add(cell: Cell, tile: Tile): void {
    this.shrinkTo(this.budget - bytesOf(cell));
    const held = { cell, tile };
    const { assetPath } = cell.asset;
    this.held.set(cell.key, held);
    this.byFile.set(
      assetPath,
      (this.byFile.get(assetPath) ?? new Set<Held>()).add(held),
    );
    this.bytes += bytesOf(cell);
  }

  shrinkTo(bytes: number): void {
    for (const held of this.held.values()) {
      if (this.bytes <= bytes) return;
      this.held.delete(held.cell.key);
      this.byFile.get(held.cell.asset.assetPath)?.delete(held);
      this.bytes -= bytesOf(held.cell);
      held.tile.image.dispose();
    }
  }
}
