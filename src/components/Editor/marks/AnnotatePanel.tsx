import type { ReactElement } from 'react';
import { useState } from 'react';
import { PenRow } from '@/components/Editor/marks/PenRow';
import { SelectedMark } from '@/components/Editor/marks/SelectedMark';
import { TextSheet } from '@/components/Editor/marks/TextSheet';
import { Panel } from '@/components/Editor/Panel';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { Slider } from '@/components/Slider';
import { Swatches } from '@/components/Swatches';
import { useEdits } from '@/hooks/useEdits';
import type { Pens } from '@/hooks/usePens';
import { typeset } from '@/imaging/marks/typeset';
import { restyleMark } from '@/project/edits/annotate';
import { layoutProject } from '@/project/layoutProject';
import type { Annotation, Edit } from '@/project/schema';

const SIZES = {
  text: { label: 'Size', min: 12, max: 200 },
  line: { label: 'Width', min: 1, max: 60 },
};

/** Text is wrapped afresh for its new words or size. */
const resized =
  ({ id, text, geometry }: Annotation, size: number, words = text): Edit =>
  (project) =>
    restyleMark(
      id,
      words === null
        ? { strokeWidth: size }
        : typeset(words, size, geometry.rect, layoutProject(project).content),
    )(project);

/** The controls style the selected annotation or, with none, the next one. */
export const AnnotatePanel = ({
  mark,
  pens,
}: {
  mark: Annotation | null;
  pens: Pens;
}): ReactElement => {
  const { apply, sliding } = useEdits();
  const [editing, setEditing] = useState(false);
  const { type, color, strokeWidth } = mark ?? pens.pen;
  const { label, min, max } = SIZES[type === 'text' ? 'text' : 'line'];
  const setSize = (size: number): void => pens.change({ strokeWidth: size });

  return (
    <>
      <Panel>
        {mark ? (
          <SelectedMark mark={mark}>
            {type === 'text' && (
              <IconButton
                label="Edit text"
                icon="create-outline"
                onPress={() => setEditing(true)}
              />
            )}
          </SelectedMark>
        ) : (
          <>
            <Label kind="caption" tone="muted" centred>
              {type === 'text'
                ? 'Tap the image to add text.'
                : 'One finger draws.'}{' '}
              Two scroll and zoom.
            </Label>
            <PenRow
              value={type}
              onChange={(chosen) => pens.change({ type: chosen })}
            />
          </>
        )}
        <Slider
          label={label}
          value={Math.round(strokeWidth)}
          min={min}
          max={Math.max(max * pens.factor, Math.round(strokeWidth))}
          disabled={type === 'highlight'}
          {...(mark
            ? sliding((size) => resized(mark, size))
            : { onChange: setSize })}
        />
        <Swatches
          label="Colour"
          value={color}
          onChange={(chosen) =>
            mark
              ? apply(restyleMark(mark.id, { color: chosen }))
              : pens.change({ color: chosen })
          }
        />
      </Panel>
      {/* Outside the panel, which would take the sheet's first tap to close the keyboard. */}
      {editing && mark && (
        <TextSheet
          text={mark.text ?? ''}
          onClose={(typed) => {
            setEditing(false);
            if (typed && typed !== mark.text)
              apply(resized(mark, strokeWidth, typed));
          }}
        />
      )}
    </>
  );
};
