import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { canEncodeHeicAtom } from '@/atoms/heic';
import { settingsAtom } from '@/atoms/settings';
import { BatchTool } from '@/components/Copies/BatchTool';
import { FormatPills } from '@/components/FormatPills';
import { useBatch } from '@/hooks/useBatch';
import type { ImageFormat } from '@/project/schema';
import { convertTo } from '@/toolbox/copyPhoto';

const HINTS: Record<ImageFormat, string> = {
  jpeg: 'Opens anywhere. Transparency becomes white.',
  png: 'Loses nothing and keeps transparency, in a bigger file.',
  heic: 'Small files. Transparency becomes white.',
  webp: 'Small files that keep transparency.',
};

export const ConvertScreen = (): ReactElement => {
  const batch = useBatch();
  const { defaultQuality: quality } = useAtomValue(settingsAtom);
  const [format, setFormat] = useState<ImageFormat>('jpeg');
  const heicHint = useAtomValue(canEncodeHeicAtom)
    ? ''
    : '\nHEIC needs a phone that can write it.';
  return (
    <BatchTool
      tool="convert"
      batch={batch}
      intro={{
        title: 'Change the format',
        message:
          'Save copies in another format, without their location. Your originals stay as they are.',
      }}
      option={{ label: 'Convert to', hint: HINTS[format] + heicHint }}
      working="Converting"
      onRun={() =>
        batch.run({
          copier: convertTo({ format, quality }),
          onlySmaller: false,
        })
      }
    >
      <FormatPills
        value={format}
        onChange={(chosen) => {
          if (chosen !== format) batch.reset();
          setFormat(chosen);
        }}
      />
    </BatchTool>
  );
};
