import { widthOfLine } from '@/device/lettering';
import { clamp } from '@/helpers/clamp';
import type { Point, Rect } from '@/helpers/geometry';
import type { Sketch } from '@/project/marks/sketch';

const LINE_HEIGHT = 1.3;

/** A word with its spaces, or one character of a script that has none. */
const UNBREAKABLE =
  /[\u2e80-\u9fff\uff00-\uffef]|[^\s\u2e80-\u9fff\uff00-\uffef]+\s*|\s+/g;

/** Breaks text into lines that fit `room`, and boxes them as near to `at` as it allows. */
export const typeset = (
  text: string,
  size: number,
  at: Point,
  room: Rect,
): Pick<Sketch, 'text' | 'strokeWidth' | 'geometry'> => {
  const widthOf = (line: string): number =>
    widthOfLine({ line: line.trimEnd(), size, colour: '#000000' });
  const lines = text.split(/\r?\n/).flatMap((paragraph) => {
    const wrapped = [''];
    const pieces = (paragraph.match(UNBREAKABLE) ?? []).flatMap((word) =>
      widthOf(word) > room.width ? [...word] : word,
    );
    for (const piece of pieces) {
      const last = wrapped[wrapped.length - 1];
      if (last && widthOf(last + piece) > room.width) wrapped.push(piece);
      else wrapped[wrapped.length - 1] += piece;
    }
    return wrapped.map((line) => line.trimEnd());
  });

  const width = Math.max(1, ...lines.map(widthOf));
  const height = lines.length * size * LINE_HEIGHT;
  const x = clamp(at.x, room.x, room.x + Math.max(0, room.width - width));
  const y = clamp(at.y, room.y, room.y + Math.max(0, room.height - height));
  return {
    text,
    strokeWidth: size,
    geometry: { rect: { x, y, width, height }, points: [], lines },
  };
};
