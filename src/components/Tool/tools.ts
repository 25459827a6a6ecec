import type { IconName } from '@/components/Icon';

interface Tool {
  label: string;
  /** Under its name on Home. */
  hint: string;
  icon: IconName;
}

/** In the order of Home's grid. Each is at `/tools/<key>`. */
export const TOOLS = {
  split: { label: 'Long Split', hint: 'Cut into pieces', icon: 'cut-outline' },
  grid: { label: 'Grid Split', hint: '1:1, 3:4 or 9:16', icon: 'crop-outline' },
  text: {
    label: 'Text Extract',
    hint: 'Copy the words',
    icon: 'text-outline',
  },
  compress: {
    label: 'Compress',
    hint: 'Photos and videos',
    icon: 'contract-outline',
  },
  convert: {
    label: 'Convert',
    hint: 'Change the format',
    icon: 'swap-horizontal-outline',
  },
  cleanup: {
    label: 'Album Cleanup',
    hint: 'Free up space',
    icon: 'sparkles-outline',
  },
} as const satisfies Record<string, Tool>;

export type ToolName = keyof typeof TOOLS;
