import type { ReactElement } from 'react';
import { Pills } from '@/components/Pills';
import { Slider } from '@/components/Slider';
import { LIMITS } from '@/constants';
import type { SplitRule } from '@/hooks/useSplit';
import { mostPieces } from '@/toolbox/splitRules';

const MODES = [
  { value: 'count', label: 'By count' },
  { value: 'height', label: 'By height' },
] as const;

export const SplitOptions = ({
  rule,
  imageHeight,
  onChange,
}: {
  rule: SplitRule;
  imageHeight: number;
  onChange: (changes: Partial<SplitRule>) => void;
}): ReactElement => {
  const { mode } = rule;
  const slider = {
    count: {
      label: 'Count',
      unit: 'pieces',
      min: LIMITS.minPieces,
      max: mostPieces(imageHeight),
    },
    height: {
      label: 'Height',
      min: LIMITS.guideGap,
      max: Math.min(imageHeight - 1, LIMITS.outputSide),
    },
  }[mode];
  const set = (value: number): void => onChange({ [mode]: value });
  return (
    <>
      <Pills
        label="Split"
        choices={MODES}
        value={mode}
        onChange={(chosen) => onChange({ mode: chosen })}
      />
      <Slider
        asTyped
        key={mode}
        {...slider}
        value={rule[mode]}
        onSlide={set}
        onChange={set}
      />
    </>
  );
};
