import { useStore } from 'jotai';
import { useEffect, useState } from 'react';
import { historyAtom } from '@/atoms/editor';
import type { Job } from '@/helpers/job';
import { unattended } from '@/helpers/job';
import { useEdits } from '@/hooks/useEdits';
import type { JobRunner } from '@/hooks/useJob';
import { useJob } from '@/hooks/useJob';
import { stillSource } from '@/imaging/stillSource';
import { applyStillsPlan, matchingKey, uncut } from '@/project/applyPlan';
import {
  describeOffer,
  describeResult,
  matchedSeams,
} from '@/project/describePlan';
import type { Project } from '@/project/schema';
import { planStills } from '@/stitch/planStills';
import type { StillsPlan, StillsResult } from '@/stitch/types';

export interface LineUp {
  job: JobRunner;
  /** What the images would do in one tap. */
  offer: { message: string; action: string; accept: () => void } | null;
  /** What the last line-up did, until the next edit. */
  outcome: string | null;
  lineUp: () => void;
  dismiss: () => void;
}

const plan = (project: Project, job: Job): Promise<StillsResult> =>
  planStills(
    project.items.map((item) => stillSource(uncut(item, project.layout))),
    project.layout,
    job,
  );

/** Looks for overlaps among new images in the background, and lines up seams when asked. */
export const useLineUp = (project: Project): LineUp => {
  const store = useStore();
  const { apply } = useEdits();
  const job = useJob();
  const [found, setFound] = useState<{ key: string; plan: StillsPlan } | null>(
    null,
  );
  const [done, setDone] = useState<{
    after: Project;
    message: string;
  } | null>(null);
  const current = (): Project | undefined => store.get(historyAtom)?.present;

  // Images that were there, and were edited, before this visit have had their offer.
  const [seen] = useState(() =>
    project.updatedAt === project.createdAt
      ? []
      : project.items.map(({ id }) => id),
  );
  const key = matchingKey(project);
  const worthLooking = project.items.some(
    ({ id, seam }, index) =>
      index > 0 && seam === 'untouched' && !seen.includes(id),
  );
  const looking =
    worthLooking && job.progress === null && done?.after !== project;

  useEffect(() => {
    const present = store.get(historyAtom)?.present;
    if (!looking || !present || matchingKey(present) !== key) return;
    const controller = new AbortController();
    plan(present, { ...unattended, signal: controller.signal }).then(
      (result) => setFound({ key, plan: result.better ?? result.plan }),
      // Only an offer is lost; the preview reports an unreadable image.
      () => undefined,
    );
    return () => controller.abort();
  }, [key, looking, store]);

  const adopt = (chosen: StillsPlan): void => {
    const before = current();
    if (!before) return;
    const anyMatch =
      matchedSeams(chosen.cuts) > 0 || chosen.cuts.length < before.items.length;
    if (anyMatch) apply(applyStillsPlan(chosen));
    setFound(null);
    const after = current() ?? before;
    setDone({ after, message: describeResult(before, after) });
  };

  const lineUp = async (): Promise<void> => {
    const result = await job.run((running) => plan(project, running));
    const present = current();
    if (!result || !present || matchingKey(present) !== key) return;
    // Another order or direction is only ever offered, never imposed.
    if (result.better) setFound({ key, plan: result.better });
    else adopt(result.plan);
  };

  const offered =
    found?.key === key ? describeOffer(found.plan, project) : null;
  return {
    job,
    offer: found && offered && { ...offered, accept: () => adopt(found.plan) },
    outcome: done?.after === project ? done.message : null,
    lineUp: () => void lineUp(),
    dismiss: () => {
      setFound(null);
      setDone((last) => last && { ...last, message: '' });
    },
  };
};
