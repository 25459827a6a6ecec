export const MODES = [
  { label: 'Auto', value: 'auto' },
  { label: 'Every N s', value: 'every' },
  { label: 'Pick frames', value: 'pick' },
] as const;

export type Mode = (typeof MODES)[number]['value'];
