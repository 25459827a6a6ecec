import { pickImages } from '@/device/pickers';
import type { JobRunner } from '@/hooks/useJob';
import { useJob } from '@/hooks/useJob';
import { useOwned } from '@/hooks/useOwned';
import { removeAssets } from '@/imaging/removeAssets';
import { removeFiles } from '@/toolbox/makeCopies';
import type { ToolImage } from '@/toolbox/toolImage';
import { storeToolImage } from '@/toolbox/toolImage';

export interface ImageChooser {
  image: ToolImage | null;
  runner: JobRunner;
  choose: () => void;
}

const remove = (image: ToolImage): Promise<void> => removeAssets([image]);

/** One picked image, stored until another is picked or the screen closes. */
export const useToolImage = (): ImageChooser => {
  const runner = useJob();
  const [image, setImage] = useOwned(remove);
  const choose = (): void =>
    void runner.run(async ({ signal }) => {
      const [file, ...extra] = await pickImages(1);
      if (!file) return;
      await removeFiles(extra);
      const stored = await storeToolImage(file);
      if (signal.aborted) await remove(stored);
      else setImage(stored);
    });
  return { image, runner, choose };
};
