import fc from 'fast-check';
import { applyEdit } from '@/project/applyEdit';
import { createProject } from '@/project/createProject';
import {
  addItems,
  moveItem,
  removeItem,
  setDirection,
  setLook,
} from '@/project/edits/arrange';
import {
  cropItem,
  rotateItem,
  trimAll,
  trimItem,
  uncropItem,
} from '@/project/edits/reshape';
import { setOverlap } from '@/project/edits/seams';
import { rotateSize } from '@/project/itemGeometry';

export const SEEDED = { seed: 20270106, numRuns: 300 };

const whole = (min, max) => fc.integer({ min, max });
const share = whole(0, 1000).map((n) => n / 1000);
const axis = fc.constantFrom('vertical', 'horizontal');
const side = fc.constantFrom('top', 'right', 'bottom', 'left');

export const anyAsset = fc.record({
  assetPath: fc.constant('image.png'),
  width: whole(1, 3000),
  height: whole(1, 3000),
});

export const anyNewProject = fc
  .tuple(fc.array(anyAsset, { minLength: 2, maxLength: 6 }), axis)
  .map(([assets, layout]) => createProject('photos', assets, { layout }));

const onItem = (values, edit) =>
  fc.tuple(fc.nat(), values).map(
    ([n, value]) =>
      (project) =>
        edit(project.items[n % project.items.length], value)(project),
  );

/** Any edit that the Editor can make to the arrangement, for a project of any size. */
export const editsFrom = (assets, longest = 1500) =>
  fc.oneof(
    onItem(fc.tuple(side, whole(0, 0.6 * longest)), ({ id }, [name, pixels]) =>
      trimItem(id, { [name]: pixels }),
    ),
    onItem(fc.tuple(share, share, share, share), (item, [x, y, w, h]) => {
      const size = rotateSize(item, item.rotation);
      const left = Math.floor(x * (size.width - 1));
      const top = Math.floor(y * (size.height - 1));
      return cropItem(item.id, {
        x: left,
        y: top,
        width: Math.max(1, Math.floor(w * (size.width - left))),
        height: Math.max(1, Math.floor(h * (size.height - top))),
      });
    }),
    {
      weight: 4,
      arbitrary: onItem(whole(0, longest), ({ order }, pixels) =>
        order > 0 ? setOverlap(order, pixels) : (same) => same,
      ),
    },
    onItem(fc.nat(5), ({ id }, to) => moveItem(id, to)),
    onItem(fc.nat(), ({ id }) => rotateItem(id)),
    onItem(fc.nat(), ({ id }) => uncropItem(id)),
    onItem(fc.nat(), ({ id }) => removeItem(id)),
    onItem(fc.nat(), ({ trim }) => trimAll(trim)),
    assets.map((asset) => addItems([asset])),
    axis.map(setDirection),
    fc
      .record({
        spacing: fc.constantFrom(0, 0, 0, 7, 100),
        borderWidth: whole(0, 40),
      })
      .map(setLook),
  );

export const anyEdits = fc.array(editsFrom(anyAsset), {
  maxLength: 25,
  size: 'max',
});

export const edited = (project, edits) => edits.reduce(applyEdit, project);

/** An edit of the item that is at `index` when its turn comes. */
export const nth =
  (index, edit, ...rest) =>
  (project) =>
    edit(project.items[index].id, ...rest)(project);
