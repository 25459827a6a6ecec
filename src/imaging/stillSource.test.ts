import { expect, it } from 'vitest';
import { createItem } from '@/project/createProject';
import { stored, withLookUp } from '../../tests/support/pictures';
import { stillSource } from './stillSource';

it('reads the rotated and trimmed item, row for row', async () => {
  const source = stillSource({
    ...createItem(await stored(200, 120, (x) => [x, 0, 0])),
    rotation: 90,
    trim: { top: 10, right: 0, bottom: 30, left: 20 },
  });
  expect(source).toMatchObject({ width: 100, height: 160 });
  const { at } = withLookUp(
    (await source.read([{ width: 31, height: 160 }]))[0],
  );
  for (let y = 0; y < 160; y++) expect(at(30, y)).toEqual([y + 10, 0, 0, 255]);
});
