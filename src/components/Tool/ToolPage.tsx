import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Progress } from '@/components/Progress';
import type { ToolName } from '@/components/Tool/tools';
import { TOOLS } from '@/components/Tool/tools';
import type { JobRunner } from '@/hooks/useJob';

/**
 * Every tool's screen: pick, options, run, result. `actions` sit under the thumb, give way to the
 * progress while `runner` works, and have its failure beside them.
 */
export const ToolPage = ({
  tool,
  runner: { progress, error, cancel, clearError },
  working,
  actions,
  children,
}: {
  tool: ToolName;
  runner: Omit<JobRunner, 'run'>;
  /** Names the progress, such as "Compressing". */
  working: string;
  actions: ReactNode;
  children: ReactNode;
}): ReactElement => (
  <Page
    footer={
      progress === null ? (
        <>
          {error !== null && (
            <Notice kind="error" message={error} onDismiss={clearError} />
          )}
          {actions}
        </>
      ) : (
        <Progress label={working} share={progress} onCancel={cancel} />
      )
    }
  >
    <Stack.Screen options={{ title: TOOLS[tool].label }} />
    {children}
  </Page>
);
