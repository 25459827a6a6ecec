import type { ReactElement } from 'react';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { DeliveryActions } from '@/components/DeliveryActions';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';
import { LIMITS } from '@/constants';
import type { Job } from '@/helpers/job';
import type { Delivery, Destination } from '@/hooks/useDelivery';

/** Share and Save to Photos, with a question first if there are very many pieces. */
export const SplitActions = ({
  count,
  delivery,
  make,
}: {
  count: number;
  delivery: Delivery;
  make: (job: Job) => Promise<string[]>;
}): ReactElement => {
  const [asked, setAsked] = useState<Destination | null>(null);
  const verb = asked === 'share' ? 'Share' : 'Save';
  const close = (): void => setAsked(null);
  return (
    <>
      <DeliveryActions
        working="Splitting"
        make={make}
        delivery={
          count > LIMITS.maxPieces
            ? { ...delivery, send: (destination) => setAsked(destination) }
            : delivery
        }
      />
      {asked !== null && (
        <Sheet title={`${verb} ${count} pieces?`} onClose={close}>
          <Label tone="muted">
            Each piece is an image of its own. Taller pieces make fewer.
          </Label>
          <Button
            kind="primary"
            label={`${verb} ${count} pieces`}
            onPress={() => {
              close();
              delivery.send(asked, make);
            }}
          />
          <Button kind="plain" label="Cancel" onPress={close} />
        </Sheet>
      )}
    </>
  );
};
