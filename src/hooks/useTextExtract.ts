import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { copyText } from '@/device/copyText';
import { isCameraDenied, pickImages, takePhoto } from '@/device/pickers';
import { shareText } from '@/device/shareText';
import { messageOf } from '@/helpers/messageOf';
import type { JobRunner } from '@/hooks/useJob';
import { useJob } from '@/hooks/useJob';
import { extractText } from '@/toolbox/text/extractText';

export type TextSource = 'camera' | 'library';

export interface TextExtract {
  runner: JobRunner;
  cameraDenied: boolean;
  /** Null until text has been found. */
  text: string | null;
  /** Whether there are edits that have been neither copied nor shared. */
  unsent: boolean;
  /** What the last action came to. */
  outcome: 'nothing found' | 'copied' | { failure: string } | null;
  readFrom: (source: TextSource) => void;
  edit: (text: string) => void;
  copy: () => void;
  share: () => void;
}

export const useTextExtract = (): TextExtract => {
  const runner = useJob();
  const [cameraDenied, setCameraDenied] = useState(false);
  const [text, setText] = useState<string | null>(null);
  const [unsent, setUnsent] = useState(false);
  const [outcome, setOutcome] = useState<TextExtract['outcome']>(null);

  useEffect(() => {
    const check = (): void => void isCameraDenied().then(setCameraDenied);
    check();
    // The user may come back from Settings with another answer.
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, []);

  const readFrom = async (source: TextSource): Promise<void> => {
    setOutcome(null);
    const found = await runner.run(async (job) => {
      const [file] = await (source === 'camera' ? takePhoto() : pickImages(1));
      setCameraDenied(await isCameraDenied());
      return file && extractText(file, job);
    });
    if (found === '') setOutcome('nothing found');
    if (!found) return;
    setText(found);
    setUnsent(false);
  };

  const send = (sending: Promise<void>, done: TextExtract['outcome']): void =>
    void sending.then(
      () => {
        setUnsent(false);
        setOutcome(done);
      },
      (error: unknown) => setOutcome({ failure: messageOf(error) }),
    );

  return {
    runner,
    cameraDenied,
    text,
    unsent,
    outcome,
    readFrom: (source) => void readFrom(source),
    edit: (edited) => {
      setText(edited);
      setUnsent(true);
      setOutcome(null);
    },
    copy: () => send(copyText(text ?? ''), 'copied'),
    share: () => send(shareText(text ?? ''), null),
  };
};
