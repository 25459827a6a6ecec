import type { IconName } from '@/components/Icon';
import type { Annotation } from '@/project/schema';

export const MARK_TYPES: Record<
  Annotation['type'],
  { label: string; icon: IconName }
> = {
  doodle: { label: 'Pen', icon: 'pencil-outline' },
  text: { label: 'Text', icon: 'text-outline' },
  arrow: { label: 'Arrow', icon: 'arrow-forward-outline' },
  rect: { label: 'Rectangle', icon: 'square-outline' },
  circle: { label: 'Circle', icon: 'ellipse-outline' },
  highlight: { label: 'Highlight', icon: 'color-fill-outline' },
  redact: { label: 'Redaction', icon: 'eye-off-outline' },
};
