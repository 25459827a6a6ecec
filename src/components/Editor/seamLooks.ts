import type { IconName } from '@/components/Icon';
import type { Tone } from '@/components/Label';
import type { Item } from '@/project/schema';

export const SEAM_LOOKS: Record<
  Item['seam'],
  { label: string; tone: Tone; icon?: IconName }
> = {
  untouched: { label: 'Not lined up', tone: 'muted' },
  manual: { label: 'Set by hand', tone: 'muted' },
  matched: { label: 'Lined up', tone: 'accent', icon: 'checkmark-outline' },
  doubtful: {
    label: 'May skip or repeat content',
    tone: 'warning',
    icon: 'alert-outline',
  },
};
