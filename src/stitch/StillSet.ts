import { breadthOf, type Axis } from '@/helpers/geometry';
import { compareStrips, IN_TURN, THOROUGH } from './compareStrips';
import { COLUMNS, GRAIN, STATUS_BAR } from './grid';
import { doubtOf } from './judgeShifts';
import type { Pace } from './pacer';
import type { Strip } from './strip';
import type { StillSource } from './types';
import type { Evidence } from './weighShift';

/** How one still stands to another. `edited` is the same screen with something changed on it. */
export type Link =
  | { kind: 'moved'; evidence: Evidence }
  | { kind: 'twin' | 'edited' | 'unknown' };

/** Nothing differs but the clock, the scroll indicator and compression. */
const areTwins = (a: Strip, b: Strip): boolean => {
  if (a.length !== b.length) return false;
  const [ours, theirs, most] = [a.grey, b.grey, 2 * GRAIN];
  const upright = a.axis === 'vertical';
  const firstRow = upright ? Math.ceil(STATUS_BAR * a.length) : 0;
  const firstColumn = upright ? 0 : Math.ceil(STATUS_BAR * COLUMNS);
  for (let row = firstRow; row < a.length; row++) {
    const end = (row + 1) * COLUMNS - 1;
    for (let cell = row * COLUMNS + firstColumn; cell < end; cell++) {
      const off = ours[cell] - theirs[cell];
      if (off > most || off < -most) return false;
    }
  }
  return true;
};

/** A list that is a whole number of its rows further on seems to have crept, but for its digits. */
const CREEP = { rows: 2, doubt: 0.01 };

const isMove = (evidence: Evidence): boolean => {
  const rows = Math.abs(Math.round(evidence.shift));
  return rows > CREEP.rows || (rows > 0 && doubtOf(evidence) < CREEP.doubt);
};

/** Stills seen along one axis. Each pair is compared at most once. */
export class StillSet {
  private readonly links = new Map<number, Link>();

  constructor(
    readonly sources: StillSource[],
    readonly strips: Strip[],
    readonly axis: Axis,
    readonly pace: Pace,
  ) {}

  /** Columns correspond only between images of one breadth. */
  comparable(a: number, b: number): boolean {
    const [first, second] = [this.sources[a], this.sources[b]];
    return breadthOf(first, this.axis) === breadthOf(second, this.axis);
  }

  async link(a: number, b: number): Promise<Link> {
    const key = a * this.sources.length + b;
    const link = this.links.get(key) ?? (await this.compare(a, b));
    this.links.set(key, link);
    return link;
  }

  private async compare(a: number, b: number): Promise<Link> {
    if (!this.comparable(a, b)) return { kind: 'unknown' };
    const [first, second] = [this.strips[a], this.strips[b]];
    const { sure, changes } = await compareStrips(
      first,
      second,
      b === a + 1 ? IN_TURN : THOROUGH,
      this.pace,
    );
    if (sure && isMove(sure)) return { kind: 'moved', evidence: sure };
    if (areTwins(first, second)) return { kind: 'twin' };
    const { above, among, below } = changes.held;
    return { kind: sure || above || among || below ? 'edited' : 'unknown' };
  }
}
