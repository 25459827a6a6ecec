import { atom } from 'jotai';
import { unwrap } from 'jotai/utils';
import { canEncodeHeic } from '@/device/imageExtras';

/** Found by a trial encode when a screen first asks, and false until then. */
export const canEncodeHeicAtom = unwrap(
  atom(() => canEncodeHeic().catch(() => false)),
  () => false,
);
