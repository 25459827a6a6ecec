import type { ReactElement } from 'react';
import { FullMessage } from '@/components/FullMessage';
import type { ToolName } from '@/components/Tool/tools';
import { TOOLS } from '@/components/Tool/tools';

/** What a tool shows before anything is picked. */
export const ToolIntro = ({
  tool,
  ...words
}: {
  tool: ToolName;
  title: string;
  message: string;
}): ReactElement => <FullMessage icon={TOOLS[tool].icon} {...words} />;
