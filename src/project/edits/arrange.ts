import { LIMITS } from '@/constants';
import type { Axis } from '@/helpers/geometry';
import { createItem } from '@/project/createProject';
import { changeItems } from '@/project/edits/changeItems';
import type { Asset, Edit, Project } from '@/project/schema';
import { settleSeams } from '@/project/settleSeams';

export const addItems = (assets: Asset[]): Edit =>
  changeItems((items) =>
    [...items, ...assets.map(createItem)].slice(0, LIMITS.maxItems),
  );

/** The last item stays. */
export const removeItem = (id: string): Edit =>
  changeItems((items) =>
    items.length > 1 ? items.filter((item) => item.id !== id) : items,
  );

export const moveItem = (id: string, to: number): Edit =>
  changeItems((items) => {
    const others = items.filter((item) => item.id !== id);
    others.splice(to, 0, ...items.filter((item) => item.id === id));
    return others;
  });

export const setDirection =
  (layout: Axis): Edit =>
  (project) =>
    settleSeams(project, { ...project, layout });

type Look = Pick<
  Project,
  | 'spacing'
  | 'background'
  | 'borderWidth'
  | 'borderColor'
  | 'cornerRadius'
  | 'frameStyle'
>;

export const setLook =
  (look: Partial<Look>): Edit =>
  (project) => ({ ...project, ...look });
