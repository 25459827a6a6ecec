import { useState } from 'react';
import { breadthOf } from '@/helpers/geometry';
import type { Layout } from '@/project/layoutProject';
import type { Pen } from '@/project/marks/sketch';
import type { RedactMode } from '@/project/schema';

export interface Pens {
  pen: Pen;
  change: (change: Partial<Pen>) => void;
  /** Sizes suit a screenshot; a broader canvas multiplies them by this. */
  factor: number;
}

const SCREENSHOT_BREADTH = 1200;

/** Text, highlights and lines each remember their own colour and size. */
const kindOf = (type: Pen['type']): 'text' | 'highlight' | 'line' =>
  type === 'text' || type === 'highlight' ? type : 'line';

/** What the next annotation will be. */
export const usePens = (layout: Layout, redacting: boolean): Pens => {
  const factor = Math.max(
    1,
    Math.round(breadthOf(layout.content, layout.axis) / SCREENSHOT_BREADTH),
  );
  const [type, setType] = useState<Pen['type']>('doodle');
  const [mode, setMode] = useState<RedactMode>('blur');
  const [looks, setLooks] = useState({
    text: { color: '#e5484d', strokeWidth: 56 * factor },
    line: { color: '#e5484d', strokeWidth: 10 * factor },
    highlight: { color: '#ffc53d', strokeWidth: 1 },
  });
  const kind = kindOf(type);

  return {
    factor,
    pen: redacting
      ? { type: 'redact', redactMode: mode, color: '#111111', strokeWidth: 1 }
      : { type, redactMode: null, ...looks[kind] },
    change: ({ type: newType, redactMode, ...look }) => {
      if (newType) setType(newType);
      if (redactMode) setMode(redactMode);
      setLooks({ ...looks, [kind]: { ...looks[kind], ...look } });
    },
  };
};
