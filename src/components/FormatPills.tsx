import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { canEncodeHeicAtom } from '@/atoms/heic';
import { Pills } from '@/components/Pills';
import { FORMATS } from '@/imaging/formats';
import type { ImageFormat } from '@/project/schema';
import { settingsSchema } from '@/project/schema';

export const FormatPills = (props: {
  value: ImageFormat;
  onChange: (value: ImageFormat) => void;
}): ReactElement => {
  const canEncodeHeic = useAtomValue(canEncodeHeicAtom);
  const choices = settingsSchema.shape.defaultFormat.options.map((value) => ({
    value,
    label: FORMATS[value].label,
    disabled: value === 'heic' && !canEncodeHeic,
  }));
  return <Pills label="Format" choices={choices} {...props} />;
};
