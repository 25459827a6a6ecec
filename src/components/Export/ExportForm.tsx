import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { DeliveryActions } from '@/components/DeliveryActions';
import { DoubtNotice } from '@/components/Export/DoubtNotice';
import { ExportOptions } from '@/components/Export/ExportOptions';
import { ExportPreview } from '@/components/Export/ExportPreview';
import { FitNotice } from '@/components/Export/FitNotice';
import { Page } from '@/components/Page';
import { useDelivery } from '@/hooks/useDelivery';
import { useExport } from '@/hooks/useExport';
import type { Project } from '@/project/schema';

/** Under this scale small text is hard to read, so parts are the better choice. */
const READABLE_SCALE = 0.5;

export const ExportForm = ({ project }: { project: Project }): ReactElement => {
  const delivery = useDelivery();
  const busy = delivery.progress !== null;
  const { choices, choose, plan, bytes, makeWhole, makeParts } = useExport(
    project,
    busy,
  );
  const { size, fitScale, partCount } = plan;
  const partsFirst = partCount > 1 && fitScale < READABLE_SCALE;

  return (
    <Page
      footer={
        <DeliveryActions
          delivery={delivery}
          make={makeWhole}
          quiet={partsFirst}
        />
      }
    >
      <Box gap="sm" style={styles.result}>
        <ExportPreview project={project} size={size} bytes={bytes} />
        {fitScale < 1 && (
          <FitNotice
            format={choices.format}
            fitScale={fitScale}
            partCount={partCount}
            prominent={partsFirst}
            disabled={busy}
            onSaveParts={() => delivery.send('photos', makeParts)}
          />
        )}
        <DoubtNotice project={project} disabled={busy} />
      </Box>
      <ExportOptions
        choices={choices}
        fitScale={fitScale}
        disabled={busy}
        onChange={(changes) => {
          delivery.dismiss();
          choose(changes);
        }}
      />
    </Page>
  );
};

const styles = StyleSheet.create({ result: { flexGrow: 1 } });
