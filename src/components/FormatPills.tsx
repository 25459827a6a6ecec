import type { ReactElement } from 'react';
import { Pills } from '@/components/Pills';
import { FORMATS } from '@/imaging/formats';
import type { ImageFormat } from '@/project/schema';
import { settingsSchema } from '@/project/schema';

const CHOICES = settingsSchema.shape.defaultFormat.options.map((value) => ({
  value,
  label: FORMATS[value].label,
  // The app has no HEIC encoder.
  disabled: value === 'heic',
}));

export const FormatPills = (props: {
  value: ImageFormat;
  onChange: (value: ImageFormat) => void;
}): ReactElement => <Pills label="Format" choices={CHOICES} {...props} />;
