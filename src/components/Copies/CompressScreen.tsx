import type { ReactElement } from 'react';
import { useState } from 'react';
import { BatchTool } from '@/components/Copies/BatchTool';
import { Pills } from '@/components/Pills';
import { useBatch } from '@/hooks/useBatch';
import type { Level } from '@/toolbox/compress';
import { compressPhotos, compressVideos } from '@/toolbox/compress';

const CHOICES = [
  { value: 'low', label: 'Low' },
  { value: 'medium', label: 'Medium' },
  { value: 'high', label: 'High' },
] as const;

const HINTS = {
  low: 'The best picture, a little smaller.',
  medium: 'Much smaller, and still sharp on a phone.',
  high: 'The smallest files, with some detail lost.',
};

const COPIERS = { photos: compressPhotos, videos: compressVideos };

export const CompressScreen = (): ReactElement => {
  const batch = useBatch();
  const [level, setLevel] = useState<Level>('medium');
  return (
    <BatchTool
      videos
      tool="compress"
      batch={batch}
      intro={{
        title: 'Make files smaller',
        message:
          'See what you save before you keep the copies. Your originals stay as they are.',
      }}
      option={{ label: 'Compression', hint: HINTS[level] }}
      working="Compressing"
      onRun={() =>
        batch.run({ copier: COPIERS[batch.media](level), onlySmaller: true })
      }
    >
      <Pills
        label="Compression"
        choices={CHOICES}
        value={level}
        onChange={(chosen) => {
          if (chosen !== level) batch.reset();
          setLevel(chosen);
        }}
      />
    </BatchTool>
  );
};
