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

/** A paragraph, unlike a font, falls back on the phone's own fonts for CJK, Arabic and emoji. */
const withParagraph = <Result>(
  { line, size, colour }: Lettering,
  read: (paragraph: SkParagraph) => Result,
): Result => {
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
  try {
    return read(paragraph);
  } finally {
    paragraph.dispose();
  }
};

export const widthOfLine = (lettering: Lettering): number =>
  withParagraph(lettering, (paragraph) => paragraph.getMaxIntrinsicWidth());

/** Draws one line from the start of `box`, centred in its height. */
export const drawLine = (
  canvas: SkCanvas,
  lettering: Lettering,
  box: Rect,
  _scale: number,
): void =>
  withParagraph(lettering, (paragraph) => {
    const slack = isRightToLeft(lettering.line)
      ? box.width - paragraph.getMaxIntrinsicWidth()
      : 0;
    paragraph.paint(
      canvas,
      box.x + slack,
      box.y + (box.height - paragraph.getHeight()) / 2,
    );
  });
