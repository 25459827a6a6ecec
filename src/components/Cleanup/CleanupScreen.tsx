import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ScanResults } from '@/components/Cleanup/ScanResults';
import { SCAN_CHOICES, SCAN_WORDS } from '@/components/Cleanup/scans';
import { Notice } from '@/components/Notice';
import { Pills } from '@/components/Pills';
import { ToolIntro } from '@/components/Tool/ToolIntro';
import { OptionGroup } from '@/components/OptionGroup';
import { ToolPage } from '@/components/Tool/ToolPage';
import { SCANS_PICKED_FILES } from '@/device/album/openAlbum';
import { useCleanup } from '@/hooks/useCleanup';
import type { ScanKind } from '@/toolbox/cleanup/scanAlbum';

const WORDS = SCANS_PICKED_FILES
  ? {
      action: 'Choose photos to scan',
      message:
        'A browser scans the photos that you choose. Deleting needs the phone app.',
    }
  : {
      action: 'Scan library',
      message:
        'Your library is scanned on this device. You choose what is deleted.',
    };

export const CleanupScreen = (): ReactElement => {
  const { runner, denied, found, start, reset } = useCleanup();
  const [kind, setKind] = useState<ScanKind>('duplicates');
  if (found) return <ScanResults found={found} onDone={reset} />;
  return (
    <ToolPage
      tool="cleanup"
      runner={runner}
      working="Scanning"
      actions={
        <>
          {denied && (
            <>
              <Notice
                kind="warning"
                icon="lock-closed-outline"
                title="Photo access is off"
                message="Album Cleanup has to see your photos to compare them. Allow access in Settings, then scan again."
              />
              <Button
                label="Open Settings"
                onPress={() => void openSettings()}
              />
            </>
          )}
          <Button
            kind="primary"
            icon="search-outline"
            label={WORDS.action}
            onPress={() => void start(kind)}
          />
        </>
      }
    >
      <ToolIntro tool="cleanup" title="Free up space" message={WORDS.message} />
      <OptionGroup
        label="Look for"
        hint={SCAN_WORDS[kind].hint}
        disabled={runner.progress !== null}
      >
        <Pills
          label="Look for"
          choices={SCAN_CHOICES}
          value={kind}
          onChange={setKind}
        />
      </OptionGroup>
    </ToolPage>
  );
};
