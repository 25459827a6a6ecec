import type { SkCanvas, SkParagraph } from '@shopify/react-native-skia';
import {
  FontWeight,
  Skia,
  TextAlign,
  TextDirection,
} from '@shopify/react-native-skia';
import type { Lettering } from '@/device/types';
import type { Rect } from '@/helpers/geometry';
import { isRightToLeft } from '@/helpers/textDirection';

const UNWRAPPED = 1e6;

/** Each new paragraph looks its fonts up afresh, which is too slow for every step of a drag. */
const MOST_KEPT = 200;
/** Least recently used first. */
const kept = new Map<string, SkParagraph>();

/** A paragraph, unlike a font, falls back on the phone's own fonts for CJK, Arabic and emoji. */
const build = ({ line, size, colour }: Lettering): SkParagraph => {
  const paragraph = Skia.ParagraphBuilder.Make({
    textAlign: TextAlign.Left,
    textDirection: isRightToLeft(line) ? TextDirection.RTL : TextDirection.LTR,
  })
    .pushStyle({
      fontSize: size,
      color: Skia.Color(colour),
      fontStyle: { weight: FontWeight.Bold },
    })
    .addText(line)
    .build();
  paragraph.layout(UNWRAPPED);
  return paragraph;
};

const paragraphOf = (lettering: Lettering): SkParagraph => {
  const key = `${lettering.size} ${lettering.colour} ${lettering.line}`;
  const paragraph = kept.get(key) ?? build(lettering);
  kept.delete(key);
  kept.set(key, paragraph);
  if (kept.size > MOST_KEPT) {
    const [[oldestKey, oldest]] = kept;
    kept.delete(oldestKey);
    oldest.dispose();
  }
  return paragraph;
};

export const widthOfLine = (lettering: Lettering): number =>
  paragraphOf(lettering).getMaxIntrinsicWidth();

/** Draws one line from the start of `box`, centred in its height. */
export const drawLine = (
  canvas: SkCanvas,
  lettering: Lettering,
  box: Rect,
  _scale: number,
): void => {
  const paragraph = paragraphOf(lettering);
  const slack = isRightToLeft(lettering.line)
    ? box.width - paragraph.getMaxIntrinsicWidth()
    : 0;
  paragraph.paint(
    canvas,
    box.x + slack,
    box.y + (box.height - paragraph.getHeight()) / 2,
  );
};
