import type { ScanKind } from '@/toolbox/cleanup/scanAlbum';

interface ScanWords {
  label: string;
  hint: string;
  /** Follows the count in a group's heading. */
  noun: string;
  none: string;
}

export const SCAN_WORDS: Record<ScanKind, ScanWords> = {
  duplicates: {
    label: 'Duplicates',
    hint: 'Files that are the same, byte for byte.',
    noun: 'identical file',
    none: 'No duplicates found',
  },
  lookAlikes: {
    label: 'Look-alikes',
    hint: 'Photos that look the same, at any size.',
    noun: 'look-alike',
    none: 'No look-alikes found',
  },
  large: {
    label: 'Large files',
    hint: 'Files over 10 MB, largest first.',
    noun: 'large file',
    none: 'No files over 10 MB',
  },
};

export const SCAN_CHOICES = (
  ['duplicates', 'lookAlikes', 'large'] as const
).map((value) => ({ value, label: SCAN_WORDS[value].label }));
