import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { countOf } from '@/helpers/countOf';
import { NotEnoughSpace } from '@/helpers/NotEnoughSpace';
import type { Outcome } from '@/hooks/useDelivery';

const wordsFor = (outcome: Outcome): Parameters<typeof Notice>[0] | null => {
  switch (outcome.state) {
    case 'saved':
    case 'downloaded':
      return {
        kind: 'done',
        title: outcome.state === 'saved' ? 'Saved to Photos' : 'Downloaded',
        message:
          outcome.count > 1
            ? `${countOf(outcome.count, 'file')}, in order.`
            : undefined,
      };
    case 'shared':
      // The Share sheet does not say whether anything was sent.
      return outcome.destination === 'share'
        ? null
        : {
            title: 'Opened in Share instead',
            message:
              'Photos did not take it. Allow adding to Photos in Settings, or try another format.',
          };
    case 'interrupted':
      return {
        kind: 'warning',
        title: 'Export cancelled',
        message: 'The app went to the background. Keep it open and try again.',
      };
    case 'failed':
      return outcome.message === new NotEnoughSpace().message
        ? {
            kind: 'error',
            title: outcome.message,
            message: 'Your work is kept. Free some space and try again.',
          }
        : { kind: 'error', title: 'Export failed', message: outcome.message };
  }
};

/** How the last save or share ended. */
export const DeliveryNotice = ({
  outcome,
  onDismiss,
}: {
  outcome: Outcome;
  onDismiss: () => void;
}): ReactElement | null => {
  const words = wordsFor(outcome);
  return words && <Notice {...words} onDismiss={onDismiss} />;
};
