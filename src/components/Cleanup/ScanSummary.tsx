import type { ReactElement } from 'react';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { SCAN_WORDS } from '@/components/Cleanup/scans';
import { Label } from '@/components/Label';
import { Notice } from '@/components/Notice';
import { countOf } from '@/helpers/countOf';
import type { Scan } from '@/toolbox/cleanup/scanAlbum';

/** What was scanned, and what was not. */
export const ScanSummary = ({
  scan: { kind, checked, inCloud, unreadable },
  onShareMore,
}: {
  scan: Scan;
  /** Given under limited access. */
  onShareMore?: () => void;
}): ReactElement => (
  <Box gap="sm" pad="md">
    <Box>
      <Label kind="title">{SCAN_WORDS[kind].label}</Label>
      <Label tone="muted">{countOf(checked, 'item')} checked</Label>
    </Box>
    {inCloud > 0 && (
      <Notice
        icon="cloud-outline"
        message={`Skipped ${countOf(inCloud, 'item')} stored only in iCloud. Nothing was downloaded.`}
      />
    )}
    {unreadable > 0 && (
      <Notice
        kind="warning"
        message={`Skipped ${countOf(unreadable, 'item')} that could not be read.`}
      />
    )}
    {onShareMore && (
      <Notice message="Only the photos that you shared with the app were scanned.">
        <Button kind="plain" label="Share more" onPress={onShareMore} />
      </Notice>
    )}
  </Box>
);
