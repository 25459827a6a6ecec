import { useState } from 'react';
import { LIMITS } from '@/constants';
import type { Size } from '@/helpers/geometry';
import { clamp } from '@/helpers/clamp';
import { cutsByCount, cutsByHeight, mostPieces } from '@/toolbox/splitRules';

export interface SplitRule {
  mode: 'count' | 'height';
  count: number;
  /** Of each piece. */
  height: number;
}

export interface Split {
  rule: SplitRule;
  /** Where the rule puts the guides, and where they are. */
  homes: number[];
  cuts: number[];
  /** Also puts the guides back. */
  change: (changes: Partial<SplitRule>) => void;
  move: (index: number, row: number) => void;
}

/** Pieces start about as tall, for their width, as a phone's screen. */
const SCREEN_SHAPE = 2;

const firstRule = ({ width, height }: Size): SplitRule => {
  const screens = Math.ceil(height / (width * SCREEN_SHAPE));
  const count = clamp(screens, LIMITS.minPieces, mostPieces(height));
  return { mode: 'count', count, height: Math.ceil(height / count) };
};

export const useSplit = (size: Size): Split => {
  const [rule, setRule] = useState(() => firstRule(size));
  const [moved, setMoved] = useState<Partial<Record<number, number>>>({});
  const homes =
    rule.mode === 'count'
      ? cutsByCount(size.height, rule.count)
      : cutsByHeight(size.height, rule.height);
  return {
    rule,
    homes,
    cuts: homes.map((home, index) => moved[index] ?? home),
    change: (changes) => {
      setRule((last) => ({ ...last, ...changes }));
      setMoved({});
    },
    move: (index, row) => setMoved((last) => ({ ...last, [index]: row })),
  };
};
