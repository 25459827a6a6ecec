import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { settingsAtom } from '@/atoms/settings';
import { Notice } from '@/components/Notice';
import { SplitActions } from '@/components/Split/SplitActions';
import { SplitOptions } from '@/components/Split/SplitOptions';
import { SplitStage } from '@/components/Split/SplitStage';
import { ImageTool } from '@/components/Tool/ImageTool';
import { OptionGroup } from '@/components/OptionGroup';
import { ToolPage } from '@/components/Tool/ToolPage';
import { useDelivery } from '@/hooks/useDelivery';
import { useSplit } from '@/hooks/useSplit';
import type { ImageChooser } from '@/hooks/useToolImage';
import { describePieces, splitProblem } from '@/toolbox/describePieces';
import { piecesOf } from '@/toolbox/splitRules';
import type { ToolImage } from '@/toolbox/toolImage';
import { encodingFor, writeAreas } from '@/toolbox/toolImage';

const SplitForm = ({
  image,
  chooser,
}: {
  image: ToolImage;
  chooser: ImageChooser;
}): ReactElement => {
  const split = useSplit(image);
  const delivery = useDelivery();
  const busy = delivery.progress !== null;
  const encoding = encodingFor(image, useAtomValue(settingsAtom));
  const areas = piecesOf(image, split.cuts);
  const problem = splitProblem(areas, encoding.format);
  return (
    <ToolPage
      tool="split"
      runner={chooser.runner}
      working="Opening"
      actions={
        problem === null ? (
          <SplitActions
            count={areas.length}
            delivery={delivery}
            make={(job) =>
              writeAreas(image, { ...encoding, areas, name: image.name }, job)
            }
          />
        ) : (
          <Notice kind="warning" message={problem} />
        )
      }
    >
      <SplitStage
        image={image}
        split={split}
        busy={busy}
        onChoose={chooser.choose}
      />
      {areas.length > 1 && (
        <OptionGroup
          disabled={busy}
          hint={describePieces(areas, encoding.format)}
        >
          <SplitOptions
            rule={split.rule}
            imageHeight={image.height}
            onChange={(changes) => {
              delivery.dismiss();
              split.change(changes);
            }}
          />
        </OptionGroup>
      )}
    </ToolPage>
  );
};

export const SplitScreen = (): ReactElement => (
  <ImageTool
    tool="split"
    title="Cut a long image"
    message="Split it by count or by height, then drag the guides to fall between the lines."
  >
    {(image, chooser) => (
      <SplitForm key={image.assetPath} image={image} chooser={chooser} />
    )}
  </ImageTool>
);
