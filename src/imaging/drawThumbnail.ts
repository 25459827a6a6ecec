import { boundsOf, breadthOf } from '@/helpers/geometry';
import { unattended } from '@/helpers/job';
import { encodeImage } from '@/imaging/encodeImage';
import { renderRegions } from '@/imaging/renderRegions';
import { scaleScene } from '@/imaging/scaleScene';
import { layoutProject } from '@/project/layoutProject';
import type { Project } from '@/project/schema';

/** A JPEG of the start of the long image, at most `side` px across and `length` px along. */
export const drawThumbnail = async (
  project: Project,
  { side = 256, length = side }: { side?: number; length?: number } = {},
): Promise<Uint8Array> => {
  const breadth = breadthOf(layoutProject(project), project.layout);
  const scene = scaleScene(project, Math.min(1, side / breadth));
  const start = boundsOf({
    width: Math.min(length, scene.layout.width),
    height: Math.min(length, scene.layout.height),
  });
  return encodeImage(
    await renderRegions(scene, [start], { flatten: true }, unattended),
    { format: 'jpeg', quality: 85 },
  );
};
