import { afterEach, expect, it, vi } from 'vitest';
import { clearCache, listStored } from '@/device/files';
import { projectStore } from '@/device/projectStore';
import { quartered } from '../../tests/support/imageFiles';
import {
  deleteProject,
  duplicateProject,
  renameProject,
} from './manageProjects';
import { projectFromPhotos } from './projectFromPhotos';
import { removeUnused } from './removeUnused';
import { storeImage } from './storeImage';

const store = async (...size) =>
  storeImage(
    await quartered(...size)
      .jpeg()
      .toBuffer(),
  );
const start = async (...size) =>
  projectFromPhotos(
    { assets: [await store(...size), await store()], failures: [] },
    0,
  );

afterEach(async () => {
  vi.restoreAllMocks();
  for (const { id } of await projectStore.list()) await projectStore.remove(id);
  await removeUnused(await listStored());
});

it('keeps shared images, with their working copies, until the last project goes', async () => {
  const original = await start(3200, 2000);
  const before = await listStored();
  expect(before).toHaveLength(5);
  await renameProject(original.id, 'x'.repeat(54) + '😀😀😀');
  const copy = await duplicateProject(original.id);
  expect(copy.name).toBe('x'.repeat(54) + ' copy');
  await deleteProject(original.id);
  await clearCache();
  expect(new Set(await listStored())).toEqual(
    new Set(
      before.map((path) =>
        path === original.thumbnailPath ? copy.thumbnailPath : path,
      ),
    ),
  );
  await deleteProject(copy.id);
  expect(await listStored()).toEqual([]);
});

it('sweeps strays, but not an import that began after the listing', async () => {
  await start();
  const kept = await listStored();
  await store();
  const listing = await listStored();
  const { assetPath } = await store();
  await removeUnused(listing);
  expect(new Set(await listStored())).toEqual(new Set([...kept, assetPath]));
});

it('sweeps nothing while a record is damaged', async () => {
  const { assetPath } = await store();
  vi.spyOn(projectStore, 'list').mockResolvedValue([
    { id: 'x', damaged: true },
  ]);
  await removeUnused([assetPath]);
  expect(await listStored()).toEqual([assetPath]);
});

it('refuses a single photo, and does not keep it', async () => {
  await expect(
    projectFromPhotos(
      { assets: [await store()], failures: ['b.png: Bad.'] },
      0,
    ),
  ).rejects.toThrow('Pick at least 2 photos to stitch.\nb.png: Bad.');
  expect(await listStored()).toEqual([]);
});
