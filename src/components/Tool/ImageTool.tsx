import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ToolIntro } from '@/components/Tool/ToolIntro';
import { ToolPage } from '@/components/Tool/ToolPage';
import type { ToolName } from '@/components/Tool/tools';
import type { ImageChooser } from '@/hooks/useToolImage';
import { useToolImage } from '@/hooks/useToolImage';
import type { ToolImage } from '@/toolbox/toolImage';

/** A tool for one image: its invitation until there is one, then `children`. */
export const ImageTool = ({
  children,
  ...intro
}: {
  tool: ToolName;
  title: string;
  message: string;
  children: (image: ToolImage, chooser: ImageChooser) => ReactNode;
}): ReactElement => {
  const chooser = useToolImage();
  if (chooser.image) return <>{children(chooser.image, chooser)}</>;
  return (
    <ToolPage
      tool={intro.tool}
      runner={chooser.runner}
      working="Opening"
      actions={
        <Button
          kind="primary"
          icon="image-outline"
          label="Choose image"
          onPress={chooser.choose}
        />
      }
    >
      <ToolIntro {...intro} />
    </ToolPage>
  );
};
