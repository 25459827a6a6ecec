import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/Button';
import { CopyList } from '@/components/Copies/CopyList';
import { DeliveryActions } from '@/components/DeliveryActions';
import { ToolIntro } from '@/components/Tool/ToolIntro';
import { OptionGroup } from '@/components/OptionGroup';
import { ToolPage } from '@/components/Tool/ToolPage';
import type { ToolName } from '@/components/Tool/tools';
import { TOOLS } from '@/components/Tool/tools';
import type { Batch } from '@/hooks/useBatch';
import { filesToDeliver, madeOf } from '@/toolbox/makeCopies';

/** A tool that makes copies of several files. `children` are its one option. */
export const BatchTool = ({
  tool,
  batch,
  intro,
  videos = false,
  option,
  working,
  onRun,
  children,
}: {
  tool: ToolName;
  batch: Batch;
  intro: { title: string; message: string };
  /** Takes videos too. */
  videos?: boolean;
  option: { label: string; hint: string };
  working: string;
  onRun: () => void;
  children: ReactNode;
}): ReactElement => {
  const { originals, copies, runner, delivery, choose } = batch;
  if (!originals)
    return (
      <ToolPage
        tool={tool}
        runner={runner}
        working="Opening"
        actions={
          <>
            {videos && (
              <Button
                icon="videocam-outline"
                label="Choose videos"
                onPress={() => choose('videos')}
              />
            )}
            <Button
              kind="primary"
              icon="images-outline"
              label="Choose photos"
              onPress={() => choose('photos')}
            />
          </>
        }
      >
        <ToolIntro tool={tool} {...intro} />
      </ToolPage>
    );

  const busy = runner.progress !== null || delivery.progress !== null;
  return (
    <ToolPage
      tool={tool}
      runner={runner}
      working={working}
      actions={
        copies && madeOf(copies).length > 0 ? (
          <DeliveryActions
            delivery={delivery}
            working="Preparing"
            make={(job) => filesToDeliver(copies, job)}
          />
        ) : (
          <Button kind="primary" label={TOOLS[tool].label} onPress={onRun} />
        )
      }
    >
      <OptionGroup {...option} disabled={busy}>
        {children}
      </OptionGroup>
      <CopyList originals={originals} batch={batch} busy={busy} />
    </ToolPage>
  );
};
