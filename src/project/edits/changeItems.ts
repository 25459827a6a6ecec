import type { Edit, Item } from '@/project/schema';
import { settleSeams } from '@/project/settleSeams';

export const changeItems =
  (change: (items: Item[]) => Item[]): Edit =>
  (project) =>
    settleSeams(project, { ...project, items: change(project.items) });

export const changeItem = (id: string, change: (item: Item) => Item): Edit =>
  changeItems((items) =>
    items.map((item) => (item.id === id ? change(item) : item)),
  );
