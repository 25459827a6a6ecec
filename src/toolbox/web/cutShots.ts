import { clamp } from '@/helpers/clamp';
import type { Size } from '@/helpers/geometry';
import type { Bars, Cut } from '@/stitch/types';
import type { Taken } from '@/toolbox/web/types';

/** A shot's rows that scroll, and the row of the page that the first of them shows. */
interface Rows {
  from: number;
  to: number;
  pageRow: number;
}

const rowsOf = ({ shot, view }: Taken<Size>): Rows => {
  if (!view) return { from: 0, to: shot.height, pageRow: 0 };
  // The shot's width is rounded, so the page's own figure is the more exact, if the two agree.
  const agrees =
    Math.abs(view.width * view.density - shot.width) <= view.density + 1;
  const scale = agrees ? view.density : shot.width / view.width;
  const { top, height } = view.band;
  const from = clamp(Math.round(top * scale), 0, shot.height - 1);
  const to = clamp(Math.round((top + height) * scale), from + 1, shot.height);
  return { from, to, pageRow: Math.round(view.top * scale) };
};

/** Joins shots by their scroll positions. A seam in doubt loses only what lies outside the scroller. */
export const cutShots = (
  taken: Taken<Size>[],
): { axis: 'vertical'; cuts: Cut[]; bars: Bars } => {
  const rows = taken.map(rowsOf);
  const below = (index: number): number =>
    taken[index].shot.height - rows[index].to;
  const last = taken.length - 1;

  const cuts = taken.map(({ shot, view, steady }, index): Cut => {
    const trimEnd = index === last ? 0 : below(index);
    if (index === 0)
      return { trimStart: 0, trimEnd, overlap: 0, seam: 'untouched' };
    const [earlier, later] = [rows[index - 1], rows[index]];
    const shared =
      earlier.to - earlier.from - (later.pageRow - earlier.pageRow);
    const trusted =
      steady &&
      taken[index - 1].steady &&
      !view?.shifted &&
      shot.width === taken[index - 1].shot.width &&
      shared >= 0 &&
      shared <= Math.min(earlier.to - earlier.from, later.to - later.from);
    if (!trusted)
      return { trimStart: later.from, trimEnd, overlap: 0, seam: 'doubtful' };
    // In the middle of what they share: clear of the first shot's top bar and the last one's bottom bar.
    const half = Math.floor(shared / 2);
    return {
      trimStart: later.from + half,
      trimEnd,
      overlap: shared - half,
      seam: 'matched',
    };
  });

  // What surrounds an inner scroller can be dropped in the Editor. A row or two is only rounding.
  const bar = (height: number): number => (last > 0 && height > 3 ? height : 0);
  return {
    axis: 'vertical',
    cuts,
    bars: { start: bar(rows[0].from), end: bar(below(last)) },
  };
};
