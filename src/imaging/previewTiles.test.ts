import { expect, it, vi } from 'vitest';
import { makeSurface } from '@/device/offThread';
import { boundsOf } from '@/helpers/geometry';
import { createProject } from '@/project/createProject';
import { layoutProject } from '@/project/layoutProject';
import {
  coloursIn,
  exported,
  speckle,
  stored,
  withChanges,
} from '../../tests/support/pictures';
import {
  chooseCells,
  affordable,
  totalBytes,
  visibleCells,
} from './chooseCells';
import { drawProject } from './drawProject';
import { createPreviewTiles } from './previewTiles';
import { takePixels } from './squeeze';

const previewOf = async (project, scale: number) => {
  const layout = layoutProject(project);
  const tiles = createPreviewTiles(vi.fn(), vi.fn());
  tiles.show(layout.placed, boundsOf(layout), scale);
  await tiles.settled();
  const surface = makeSurface(
    {
      width: Math.floor(layout.width * scale),
      height: Math.floor(layout.height * scale),
    },
    false,
  );
  surface.getCanvas().scale(scale, scale);
  drawProject(surface.getCanvas(), project, layout, {
    tilesOf: tiles.tilesOf,
    scale,
    sight: layout.body,
  });
  tiles.dispose();
  return takePixels(surface.makeImageSnapshot());
};

it('matches the export at full size, across tiles and rotations', async () => {
  const assets = [
    await stored(80, 1700, speckle),
    await stored(900, 80, speckle),
  ];
  const project = withChanges(createProject('photos', assets), [
    {},
    { rotation: 270, overlapWithPrev: 33 },
  ]);
  expect(
    (await exported(project)).rgba.equals((await previewOf(project, 1)).rgba),
  ).toBe(true);
});

it.each([1.37, 0.77, 0.41, 0.13])('has no hairline at %f', async (scale) => {
  const asset = await stored(90, 1603, (_, y) =>
    y < 13 || y >= 1590 ? [0, 0, 0] : [200, 0, 0],
  );
  const cut = { trim: { top: 13, right: 0, bottom: 13, left: 0 } };
  const project = withChanges(createProject('photos', [asset, asset]), [
    cut,
    cut,
  ]);
  expect([...coloursIn(await previewOf(project, scale))]).toEqual([
    '200,0,0,255',
  ]);
});

it('makes nothing while a seam is dragged, and frees all when disposed', async () => {
  const project = createProject('photos', [
    await stored(99, 400, speckle),
    await stored(99, 400, speckle),
  ]);
  const onChange = vi.fn();
  const tiles = createPreviewTiles(onChange, vi.fn());
  for (const overlapWithPrev of [0, 1, 50, 300]) {
    onChange.mockClear();
    const { placed } = layoutProject(
      withChanges(project, [{}, { overlapWithPrev }]),
    );
    tiles.show(placed, { x: 0, y: 300, width: 99, height: 200 }, 1);
    await tiles.settled();
    expect(onChange.mock.calls.length > 0).toBe(overlapWithPrev === 0);
  }
  tiles.dispose();
  expect(tiles.bytes()).toBe(0);
});

it('reports a missing file once, and shows the rest', async () => {
  const asset = await stored(20, 20, speckle);
  const layout = layoutProject(
    createProject('photos', [{ ...asset, assetPath: 'gone.png' }, asset]),
  );
  const onError = vi.fn();
  const tiles = createPreviewTiles(vi.fn(), onError);
  for (const scale of [1, 0.5]) {
    tiles.show(layout.placed, boundsOf(layout), scale);
    await tiles.settled();
  }
  expect(onError).toHaveBeenCalledOnce();
  expect(layout.placed.map((placed) => tiles.tilesOf(placed).length)).toEqual([
    0, 1,
  ]);
});

it.each([1, 0.51, 0.01, 0.001])(
  'covers a tablet within budget for 200 huge photos at %f',
  (scale) => {
    const assets = Array.from({ length: 200 }, (_, index) => ({
      assetPath: `${index}`,
      width: 12_000,
      height: 9000,
    }));
    const { placed } = layoutProject(createProject('photos', assets));
    const view = affordable({
      placed,
      visible: boundsOf({ width: 2064 / scale, height: 2752 / scale }),
      scale,
    });
    const cells = chooseCells(view);
    expect(totalBytes(cells)).toBeLessThan(120e6);
    expect(cells.slice(0, visibleCells(view).length)).toEqual(
      visibleCells(view),
    );
  },
);
