import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** The light tick of a seam or guide snapping into place. Some phones have no motor. */
export const tick = (): void => {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
};
