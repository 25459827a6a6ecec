import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

export interface LossGuard {
  /** True while a step waits for the user's answer. */
  asking: boolean;
  /** Takes a step that would lose the edits, at once if there are none. */
  guard: (step: () => void) => void;
  discard: () => void;
  stay: () => void;
}

/** While edits are `atRisk`, leaving the screen waits for an answer. */
export const useLossGuard = (atRisk: boolean): LossGuard => {
  const navigation = useNavigation();
  const [held, setHeld] = useState<{ step: () => void } | null>(null);
  usePreventRemove(atRisk, ({ data }) =>
    setHeld({ step: () => navigation.dispatch(data.action) }),
  );
  if (held && !atRisk) setHeld(null);

  return {
    asking: held !== null,
    guard: (step) => (atRisk ? setHeld({ step }) : step()),
    discard: () => {
      setHeld(null);
      held?.step();
    },
    stay: () => setHeld(null),
  };
};
