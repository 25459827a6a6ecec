import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SourceButtons } from '@/components/TextExtract/SourceButtons';
import { TextActions } from '@/components/TextExtract/TextActions';
import { TextField } from '@/components/TextExtract/TextField';
import { ToolIntro } from '@/components/Tool/ToolIntro';
import { ToolPage } from '@/components/Tool/ToolPage';
import { ReaderHost } from '@/device/ocr/readerFrame';
import type { TextSource } from '@/hooks/useTextExtract';
import { useTextExtract } from '@/hooks/useTextExtract';

export const TextExtractScreen = (): ReactElement => {
  const extract = useTextExtract();
  const { runner, text, unsent, outcome } = extract;
  const navigation = useNavigation();
  // A step that would lose the user's edits waits here for their answer.
  const [held, setHeld] = useState<{ step: () => void } | null>(null);
  usePreventRemove(unsent, ({ data }) =>
    setHeld({ step: () => navigation.dispatch(data.action) }),
  );
  const choose = (source: TextSource): void => {
    const step = (): void => extract.readFrom(source);
    if (unsent) setHeld({ step });
    else step();
  };
  if (held && !unsent) setHeld(null);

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
      {held && (
        <Notice
          kind="warning"
          message="Your edits haven't been copied or shared."
          onDismiss={() => setHeld(null)}
        >
          <Button
            label="Discard"
            kind="plain"
            onPress={() => {
              setHeld(null);
              held.step();
            }}
          />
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
          {sources}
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
