import type { ReactElement } from 'react';
import { AwayWhileTyping } from '@/components/AwayWhileTyping';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SourceButtons } from '@/components/TextExtract/SourceButtons';
import { TextActions } from '@/components/TextExtract/TextActions';
import { TextField } from '@/components/TextExtract/TextField';
import { ToolIntro } from '@/components/Tool/ToolIntro';
import { ToolPage } from '@/components/Tool/ToolPage';
import { ReaderHost } from '@/device/ocr/readerFrame';
import { useLossGuard } from '@/hooks/useLossGuard';
import type { TextSource } from '@/hooks/useTextExtract';
import { useTextExtract } from '@/hooks/useTextExtract';

export const TextExtractScreen = (): ReactElement => {
  const extract = useTextExtract();
  const { runner, text, unsent, outcome } = extract;
  const loss = useLossGuard(unsent);
  const choose = (source: TextSource): void =>
    loss.guard(() => extract.readFrom(source));

  const sources = (
    <SourceButtons
      cameraDenied={extract.cameraDenied}
      main={text === null}
      onChoose={choose}
    />
  );
  const actions = (
    <>
      {outcome === 'nothing found' && (
        <Notice
          kind="warning"
          title="No text found"
          message="Try a sharper image, with the text upright."
        />
      )}
      {outcome !== null && typeof outcome === 'object' && (
        <Notice kind="error" message={outcome.failure} />
      )}
      {loss.asking && (
        <Notice
          kind="warning"
          message="Your edits haven't been copied or shared."
          onDismiss={loss.stay}
        >
          <Button label="Discard" kind="plain" onPress={loss.discard} />
        </Notice>
      )}
      {text === null ? sources : <TextActions extract={extract} />}
    </>
  );

  return (
    <ToolPage tool="text" runner={runner} working="Reading" actions={actions}>
      {text === null ? (
        <ToolIntro
          tool="text"
          title="Get the text out of an image"
          message="Photograph a page, or choose a screenshot of any length. It is read on this device."
        />
      ) : (
        <>
          <AwayWhileTyping>{sources}</AwayWhileTyping>
          <TextField
            value={text}
            readOnly={runner.progress !== null}
            onChangeText={extract.edit}
          />
        </>
      )}
      <ReaderHost />
    </ToolPage>
  );
};
