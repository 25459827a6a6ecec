import type { ReactElement } from 'react';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { RenameForm } from '@/components/Home/RenameForm';
import { Label } from '@/components/Label';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useJob } from '@/hooks/useJob';
import {
  deleteProject,
  duplicateProject,
  renameProject,
} from '@/imaging/manageProjects';
import type { DamagedProject } from '@/project/ProjectStore';
import type { Project } from '@/project/schema';

/** Rename, duplicate and delete, as steps of one sheet. A damaged project can only be deleted. */
export const ProjectMenu = ({
  entry,
  onClose,
}: {
  entry: Project | DamagedProject;
  onClose: () => void;
}): ReactElement => {
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const { run, progress, error } = useJob();
  const busy = progress !== null;
  const damaged = 'damaged' in entry;
  const name = damaged ? 'Damaged project' : entry.name;
  const titles = {
    menu: name,
    rename: 'Rename project',
    delete: 'Delete this project?',
  };
  const finishWith = (work: (id: string) => Promise<unknown>): void =>
    void run(() => work(entry.id).then(onClose));

  const actions = [
    {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => setStep('rename'),
    },
    {
      label: 'Duplicate',
      icon: 'copy-outline',
      onPress: () => finishWith(duplicateProject),
    },
    {
      label: 'Delete',
      icon: 'trash-outline',
      danger: true,
      onPress: () => setStep('delete'),
    },
  ] as const;

  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {error !== null && <Notice kind="error" message={error} />}
      {step === 'menu' && damaged && (
        <Label tone="muted">
          Its record is damaged, or was saved by a newer version of the app. It
          is kept as it is, with its images, until you delete it.
        </Label>
      )}
      {step === 'menu' &&
        actions
          .filter((action) => !damaged || 'danger' in action)
          .map((action) => (
            <MenuRow key={action.label} disabled={busy} {...action} />
          ))}
      {step === 'rename' && (
        <RenameForm
          name={name}
          busy={busy}
          onSave={(typed) => finishWith((id) => renameProject(id, typed))}
        />
      )}
      {step === 'delete' && (
        <>
          <Label tone="muted">
            “{name}” and its edits will be gone for good. The photos in your
            library stay.
          </Label>
          <Button
            kind="danger"
            label="Delete project"
            disabled={busy}
            onPress={() => finishWith(deleteProject)}
          />
          <Button kind="plain" label="Cancel" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
};
