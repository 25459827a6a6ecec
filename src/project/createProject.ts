import dayjs from 'dayjs';
import { newId } from '@/helpers/newId';
import type { Asset, Item, Project } from '@/project/schema';
import { FORMAT_VERSION } from '@/project/schema';

export const NO_TRIM: Item['trim'] = { top: 0, right: 0, bottom: 0, left: 0 };
export const NO_CROP: Item['crop'] = { x: 0, y: 0, w: 1, h: 1 };

const NAME_BY_SOURCE: Record<Project['source'], string> = {
  photos: 'Photos',
  recording: 'Recording',
  web: 'Web page',
};

/** An untouched item. `withItems` gives it its project and order. */
export const createItem = ({ assetPath, width, height }: Asset): Item => ({
  id: newId(),
  projectId: '',
  order: 0,
  assetPath,
  width,
  height,
  rotation: 0,
  crop: NO_CROP,
  trim: NO_TRIM,
  overlapWithPrev: 0,
  seam: 'untouched',
});

export const withItems = (project: Project, items: Item[]): Project => ({
  ...project,
  annotations: project.annotations.map((mark) =>
    mark.projectId === project.id ? mark : { ...mark, projectId: project.id },
  ),
  items: items.map((item, order) =>
    item.order === order && item.projectId === project.id
      ? item
      : { ...item, order, projectId: project.id },
  ),
});

export const createProject = (
  source: Project['source'],
  assets: Asset[],
  choices: Partial<Pick<Project, 'name' | 'layout' | 'spacing'>> = {},
): Project => {
  const now = dayjs();
  return withItems(
    {
      version: FORMAT_VERSION,
      id: newId(),
      name: `${NAME_BY_SOURCE[source]}, ${now.format('D MMM HH:mm')}`,
      layout: 'vertical',
      spacing: 0,
      background: '#ffffff',
      borderWidth: 0,
      borderColor: '#111111',
      cornerRadius: 0,
      frameStyle: 'none',
      source,
      createdAt: now.toISOString(),
      updatedAt: now.toISOString(),
      thumbnailPath: '',
      items: [],
      annotations: [],
      bars: null,
      ...choices,
    },
    assets.map(createItem),
  );
};
