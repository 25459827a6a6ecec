import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { selectionAtom } from '@/atoms/editor';
import { TextSheet } from '@/components/Editor/marks/TextSheet';
import type { Point, Rect } from '@/helpers/geometry';
import { newId } from '@/helpers/newId';
import { useEdits } from '@/hooks/useEdits';
import { typeset } from '@/imaging/marks/typeset';
import { addMark } from '@/project/edits/annotate';
import type { Pen } from '@/project/marks/sketch';

export const NewText = ({
  at,
  pen,
  room,
  onClose,
}: {
  at: Point;
  pen: Pen;
  room: Rect;
  onClose: () => void;
}): ReactElement => {
  const select = useSetAtom(selectionAtom);
  const { apply } = useEdits();
  const add = (text: string): void => {
    onClose();
    if (!text) return;
    const id = newId();
    apply(addMark(id, { ...pen, ...typeset(text, pen.strokeWidth, at, room) }));
    select({ kind: 'mark', id });
  };
  return <TextSheet text="" onClose={add} />;
};
