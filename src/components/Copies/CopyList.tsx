import type { ReactElement } from 'react';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { beforeAndAfter, CopyRow } from '@/components/Copies/CopyRow';
import { Label } from '@/components/Label';
import { countOf } from '@/helpers/countOf';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Batch } from '@/hooks/useBatch';
import type { Copy, Original } from '@/toolbox/makeCopies';
import { madeOf } from '@/toolbox/makeCopies';

const total = (files: { bytes: number }[]): number =>
  files.reduce((sum, { bytes }) => sum + bytes, 0);

const summaryOf = (originals: Original[], copies: Copy[]): string => {
  const copied = originals.filter((_, index) => copies[index].state === 'made');
  if (copied.length === 0) return 'Nothing to save';
  const sizes = beforeAndAfter(total(copied), total(madeOf(copies)));
  return `${copied.length} ready: ${sizes}`;
};

/** The picked files, and what became of each. */
export const CopyList = ({
  originals,
  batch: { copies, media, clear },
  busy,
}: {
  originals: Original[];
  batch: Batch;
  busy: boolean;
}): ReactElement => {
  const summary = copies && summaryOf(originals, copies);
  useAnnouncement(summary);
  return (
    <Box gap="sm">
      <Box row gap="sm">
        <Box fill>
          <Label kind="strong">
            {countOf(originals.length, media === 'videos' ? 'video' : 'photo')}
          </Label>
          {summary && (
            <Label kind="caption" role="status">
              {summary}
            </Label>
          )}
        </Box>
        <Button label="Start over" disabled={busy} onPress={clear} />
      </Box>
      {originals.map((original, index) => (
        <CopyRow
          key={original.uri}
          original={original}
          copy={copies?.[index]}
          media={media}
        />
      ))}
    </Box>
  );
};
