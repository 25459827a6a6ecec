import { useSetAtom } from 'jotai';
import { applyEditAtom, previewEditAtom } from '@/atoms/editor';
import type { Edit } from '@/project/schema';

export interface Edits {
  /** One undo step. */
  apply: (edit: Edit) => void;
  /** While a finger is down. Every preview must be followed by an `apply`. */
  preview: (edit: Edit) => void;
  /** A slider's handlers, for an edit made from its value. */
  sliding: (editFor: (value: number) => Edit) => {
    onSlide: (value: number) => void;
    onChange: (value: number) => void;
  };
}

export const useEdits = (): Edits => {
  const apply = useSetAtom(applyEditAtom);
  const preview = useSetAtom(previewEditAtom);
  return {
    apply,
    preview,
    sliding: (editFor) => ({
      onSlide: (value) => preview(editFor(value)),
      onChange: (value) => apply(editFor(value)),
    }),
  };
};
