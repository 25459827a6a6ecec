import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';
import { countOf } from '@/helpers/countOf';
import type { Found } from '@/hooks/useCleanup';
import type { Chosen } from '@/toolbox/cleanup/groups';
import { bytesOf, chosenIn, leavesNoCopy } from '@/toolbox/cleanup/groups';

interface Question {
  title: string;
  message: string;
  answer: string;
}

/** What the app asks before the system does, or in its place. */
const questionsFor = ({ album, scan }: Found, chosen: Chosen): Question[] => {
  const questions: Question[] = [];
  const emptied = scan.groups.filter((group) =>
    leavesNoCopy(scan, group, chosen),
  );
  if (album.remove && emptied.length > 0)
    questions.push({
      title: 'Delete every copy?',
      message: `You have selected every copy in ${countOf(emptied.length, 'group')}, so none of them will be left.`,
      answer: 'Delete every copy',
    });
  if (album.removesUnasked)
    questions.push({
      title: `Delete ${countOf(chosenIn(scan, chosen).length, 'item')}?`,
      message: 'This version of Android has no bin, so this cannot be undone.',
      answer: 'Delete for good',
    });
  return questions;
};

export const DeleteButton = ({
  found,
  chosen,
  disabled,
  onDelete,
}: {
  found: Found;
  chosen: Chosen;
  disabled: boolean;
  onDelete: () => void;
}): ReactElement => {
  const [[question, ...later], setQuestions] = useState<Question[]>([]);
  const items = chosenIn(found.scan, chosen);
  const ask = (questions: Question[]): void => {
    setQuestions(questions);
    if (questions.length === 0) onDelete();
  };
  const close = (): void => setQuestions([]);
  return (
    <>
      <Button
        kind="danger"
        icon="trash-outline"
        label={
          items.length > 0
            ? `Delete ${countOf(items.length, 'item')} (${prettyBytes(bytesOf(items))})`
            : 'Select items to delete'
        }
        disabled={disabled || items.length === 0}
        onPress={() => ask(questionsFor(found, chosen))}
      />
      {question && (
        // A new sheet for each question, so that a double tap cannot answer two.
        <Sheet key={question.title} title={question.title} onClose={close}>
          <Label tone="muted">{question.message}</Label>
          <Button
            kind="danger"
            label={question.answer}
            onPress={() => ask(later)}
          />
          <Button kind="plain" label="Cancel" onPress={close} />
        </Sheet>
      )}
    </>
  );
};
