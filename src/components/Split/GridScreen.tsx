import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { settingsAtom } from '@/atoms/settings';
import { DeliveryActions } from '@/components/DeliveryActions';
import { Pills } from '@/components/Pills';
import { ImageStage } from '@/components/Tool/ImageStage';
import { ImageTool } from '@/components/Tool/ImageTool';
import { OptionGroup } from '@/components/OptionGroup';
import { ToolPage } from '@/components/Tool/ToolPage';
import { formatSize } from '@/helpers/formatSize';
import { boundsOf } from '@/helpers/geometry';
import { useDelivery } from '@/hooks/useDelivery';
import type { ImageChooser } from '@/hooks/useToolImage';
import { dimOutside } from '@/imaging/dimOutside';
import { FORMATS } from '@/imaging/formats';
import type { Ratio } from '@/toolbox/centredCrop';
import { centredCrop, RATIOS } from '@/toolbox/centredCrop';
import type { ToolImage } from '@/toolbox/toolImage';
import { encodingFor, fittedSize, writeAreas } from '@/toolbox/toolImage';

const CHOICES = (Object.keys(RATIOS) as Ratio[]).map((value) => ({
  value,
  label: value,
}));

const GridForm = ({
  image,
  chooser,
}: {
  image: ToolImage;
  chooser: ImageChooser;
}): ReactElement => {
  const [ratio, setRatio] = useState<Ratio>('1:1');
  const delivery = useDelivery();
  const busy = delivery.progress !== null;
  const encoding = encodingFor(image, useAtomValue(settingsAtom));
  const crop = centredCrop(image, ratio);
  const size = fittedSize(crop, encoding.format);
  const name = `${image.name} ${ratio.replace(':', 'x')}`;
  return (
    <ToolPage
      tool="grid"
      runner={chooser.runner}
      working="Opening"
      actions={
        <DeliveryActions
          delivery={delivery}
          make={(job) =>
            writeAreas(image, { ...encoding, areas: [crop], name }, job)
          }
        />
      }
    >
      <ImageStage
        image={image}
        focus={crop}
        busy={busy}
        onChoose={chooser.choose}
        drawOver={(canvas) => dimOutside(canvas, boundsOf(image), crop)}
      />
      <OptionGroup
        disabled={busy}
        hint={`${size.height < crop.height ? 'Reduced to fit: ' : ''}${formatSize(size)}, as ${FORMATS[encoding.format].label}`}
      >
        <Pills
          label="Ratio"
          choices={CHOICES}
          value={ratio}
          onChange={(chosen) => {
            delivery.dismiss();
            setRatio(chosen);
          }}
        />
      </OptionGroup>
    </ToolPage>
  );
};

export const GridScreen = (): ReactElement => (
  <ImageTool
    tool="grid"
    title="Crop for a feed"
    message="Keep the middle of a photo as a square, a 3:4 post or a 9:16 story."
  >
    {(image, chooser) => (
      <GridForm key={image.assetPath} image={image} chooser={chooser} />
    )}
  </ImageTool>
);
