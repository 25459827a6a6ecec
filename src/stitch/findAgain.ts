import { follows, standsStill, type Anchor } from './anchor';
import { compareStrips, WARY } from './compareStrips';
import type { Changes } from './findChanges';
import { doubtOf } from './judgeShifts';
import type { Pace } from './pacer';
import { sharesBars } from './sharesBars';
import type { Strip } from './strip';
import type { Evidence } from './weighShift';

/** A page is the same, and in the same place, if fewer than this share of its landmarks changed. */
const SLIGHT = 0.02;
/** Two chats over one wallpaper have bubbles of one shape, which fit with more doubt than this. */
const MOST_DOUBT = 0.15;

/** Whether `strip` shows a page that was left earlier, and with `evidence` if that has moved since. */
export const findAgain = async (
  anchor: Anchor,
  strip: Strip,
  pace: Pace,
): Promise<{ changes: Changes; evidence?: Evidence } | undefined> => {
  const stands = standsStill(anchor, strip);
  if (!stands && !sharesBars(anchor.strip, strip)) return undefined;
  const { sure, changes } = await compareStrips(
    anchor.strip,
    strip,
    WARY,
    pace,
  );
  if (sure && Math.round(sure.shift) !== 0) {
    const proven =
      doubtOf(sure) < MOST_DOUBT && follows(anchor, strip, sure.shift);
    return proven ? { changes, evidence: sure } : undefined;
  }
  const same = sure || changes.count < SLIGHT * strip.landmarks.length;
  return same && stands ? { changes } : undefined;
};
