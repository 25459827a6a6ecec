import type { ReactElement } from 'react';
import { Box } from '@/components/Box';
import { FormatPills } from '@/components/FormatPills';
import { OptionGroup } from '@/components/OptionGroup';
import { Pills } from '@/components/Pills';
import type { Choice } from '@/components/RadioGroup';
import { Slider } from '@/components/Slider';
import { LIMITS } from '@/constants';
import { formatScale } from '@/helpers/formatScale';
import { FORMATS } from '@/imaging/formats';
import type { ExportChoices } from '@/imaging/planExport';

const SCALES = [1, 0.75, 0.5];

/** The usual scales, with the largest that fits in its place among them. */
const scaleChoices = (fitScale: number): Choice<number>[] =>
  [...new Set([...SCALES, fitScale])]
    .sort((a, b) => b - a)
    .map((value) => ({
      value,
      label: SCALES.includes(value) ? formatScale(value) : 'Fit',
      disabled: value > fitScale,
    }));

export const ExportOptions = ({
  choices: { format, quality, scale },
  fitScale,
  disabled,
  onChange,
}: {
  choices: ExportChoices;
  fitScale: number;
  disabled: boolean;
  onChange: (changes: Partial<ExportChoices>) => void;
}): ReactElement => (
  <Box gap="md">
    <OptionGroup label="Format" disabled={disabled}>
      <FormatPills
        value={format}
        onChange={(chosen) => onChange({ format: chosen })}
      />
      {FORMATS[format].lossy && (
        <Slider
          asTyped
          label="Quality"
          unit="%"
          value={quality}
          min={LIMITS.minQuality}
          max={LIMITS.maxQuality}
          onChange={(chosen) => onChange({ quality: chosen })}
        />
      )}
    </OptionGroup>
    <OptionGroup label="Scale" disabled={disabled}>
      <Pills
        label="Scale"
        choices={scaleChoices(fitScale)}
        value={Math.min(scale, fitScale)}
        // "As large as fits" must hold in another format too, whose limit differs.
        onChange={(chosen) =>
          onChange({ scale: SCALES.includes(chosen) ? chosen : 1 })
        }
      />
    </OptionGroup>
  </Box>
);
