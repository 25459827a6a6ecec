import { useAtomValue } from 'jotai';
import { useMemo, useState } from 'react';
import { settingsAtom } from '@/atoms/settings';
import type { Job } from '@/helpers/job';
import { useDerived } from '@/hooks/useDerived';
import { estimateBytes } from '@/imaging/estimateBytes';
import { exportProject } from '@/imaging/exportProject';
import type { ExportChoices, ExportPlan } from '@/imaging/planExport';
import { planExport } from '@/imaging/planExport';
import { layoutProject } from '@/project/layoutProject';
import type { Project } from '@/project/schema';

/** Long enough that sliding the quality starts no estimates on the way. */
const ESTIMATE_PAUSE_MS = 250;

export interface Exporter {
  choices: ExportChoices;
  choose: (changes: Partial<ExportChoices>) => void;
  plan: ExportPlan;
  /** Undefined while it is worked out, and null if it could not be. */
  bytes: number | null | undefined;
  makeWhole: (job: Job) => Promise<string[]>;
  makeParts: (job: Job) => Promise<string[]>;
}

const estimate = (
  [project, choices]: readonly [Project, ExportChoices],
  job: Job,
): Promise<number> => estimateBytes(project, choices, job);

/** While `busy`, no estimate competes with the export for time and memory. */
export const useExport = (project: Project, busy: boolean): Exporter => {
  const { defaultFormat, defaultQuality } = useAtomValue(settingsAtom);
  const [choices, setChoices] = useState<ExportChoices>({
    format: defaultFormat,
    quality: defaultQuality,
    scale: 1,
    parts: false,
  });
  // Its identity says when to estimate again.
  const asked = useMemo(() => [project, choices] as const, [project, choices]);

  return {
    choices,
    choose: (changes) => setChoices((last) => ({ ...last, ...changes })),
    plan: planExport(layoutProject(project), choices),
    bytes: useDerived(asked, estimate, {
      pauseMs: ESTIMATE_PAUSE_MS,
      held: busy,
    }),
    makeWhole: (job) => exportProject(project, choices, job),
    makeParts: (job) =>
      exportProject(project, { ...choices, parts: true }, job),
  };
};
