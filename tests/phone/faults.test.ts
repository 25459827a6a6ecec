import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { clearCache, listStored, readStored } from '@/device/files';
import { projectStore } from '@/device/projectStore';
import { shootView } from '@/device/shootView';
import { strayCandidates } from '@/device/strayCandidates';
import { openVideo } from '@/device/video';
import { unattended } from '@/helpers/job';
import { exportProject } from '@/imaging/exportProject';
import { readHeader } from '@/imaging/headers/readHeader';
import {
  deleteProject,
  duplicateProject,
  renameProject,
} from '@/imaging/manageProjects';
import { pickAndImport } from '@/imaging/pickAndImport';
import { projectFromPhotos } from '@/imaging/projectFromPhotos';
import { projectFromFrames } from '@/imaging/projectFromVideo';
import { removeAssets } from '@/imaging/removeAssets';
import { removeUnused } from '@/imaging/removeUnused';
import { refreshThumbnail, saveEdits } from '@/imaging/saveProject';
import { workingCopies } from '@/imaging/workingCopies';
import { addMark } from '@/project/edits/annotate';
import { sketchFrom } from '@/project/marks/sketch';
import { compressVideos } from '@/toolbox/compress';
import { convertTo } from '@/toolbox/copyPhoto';
import {
  filesToDeliver,
  madeOf,
  makeCopies,
  removeFiles,
} from '@/toolbox/makeCopies';
import { storeToolImage, writeAreas } from '@/toolbox/toolImage';
import { projectFromPage } from '@/toolbox/web/projectFromPage';
import { quartered } from '../support/imageFiles';
import { plainClip } from '../support/recordedClip';
import { breakDisk } from './disk';
import { phone } from './doubles/phone';
import { shots } from './doubles/react-native-view-shot';

const photo = async (width, height, format = 'png') => ({
  name: `photo.${format}`,
  buffer: await quartered(width, height).toFormat(format).toBuffer(),
});

const importing = async (files) => {
  phone.taps = [...files];
  return projectFromPhotos(await pickAndImport(50, unattended), 0);
};

const redact = addMark(
  'mark',
  sketchFrom(
    { type: 'redact', color: '#000000', strokeWidth: 1, redactMode: 'blur' },
    [
      { x: 2, y: 2 },
      { x: 12, y: 12 },
    ],
  ),
);

const cachedFiles = (folder = Paths.cache) =>
  folder
    .list()
    .flatMap((entry) =>
      entry instanceof Directory ? cachedFiles(entry) : entry,
    );

/** Checks that every file that a record needs is whole and no other is kept, and sums the projects up. */
const audit = async () => {
  const projects = await projectStore.list();
  expect(projects.filter(({ damaged }) => damaged)).toEqual([]);
  const needed = projects.flatMap(({ items, thumbnailPath }) => [
    ...items
      .flatMap((item) => [item, ...workingCopies(item)])
      .map(({ assetPath }) => assetPath),
    ...(thumbnailPath ? [thumbnailPath] : []),
  ]);
  expect(new Set(await listStored())).toEqual(new Set(needed));
  for (const path of needed)
    expect(await readHeader(await readStored(path)).cleaned()).not.toBeNull();
  expect(cachedFiles()).toEqual([]);
  return projects
    .map(
      ({ name, items, annotations }) =>
        `${name.replace(/, .*\d/, '')}: ${items.length} + ${annotations.length}`,
    )
    .sort()
    .join(', ');
};

const tidyAsAtLaunch = async () => {
  await clearCache();
  await removeUnused(await strayCandidates());
};

const BEFORE = 'Photos: 2 + 0';
let small, big, tiny, clip;

/** A file outside the cache, which nothing removes. */
const kept = ({ name, buffer }) => {
  const file = new File(`file:///DCIM/${name}`);
  file.create({ intermediates: true });
  file.write(buffer);
  return { uri: file.uri, name, bytes: buffer.length };
};

beforeAll(async () => {
  // Long enough for two parts.
  small = [await photo(16, 9000), await photo(16, 9000)];
  // Big enough for working copies.
  big = [small[0], await photo(3200, 2000, 'jpeg')];
  tiny = kept(await photo(16, 128));
  clip = kept(plainClip(2));
});

const stitchingFrames = async () => {
  const video = await openVideo(clip.uri);
  await projectFromFrames(video, [0, 1], unattended).finally(video.close);
};

/** A page that answers every command with a failure, so that one shot is taken. */
const capturingPage = () => {
  let answer;
  shots.draw = async () => new File(tiny.uri).bytes();
  return projectFromPage(
    {
      listen: (listener) => ((answer = listener), () => {}),
      run: (script) => {
        const [, id] = JSON.parse(/\[command, id\] = (.*);/.exec(script)[1]);
        answer(JSON.stringify({ id, view: null }));
      },
      shoot: () => shootView({ current: {} }),
    },
    { ...unattended, stop: unattended.signal },
  );
};

const splitting = async () => {
  const image = await storeToolImage(tiny);
  const areas = [0, 64].map((y) => ({ x: 0, y, width: 16, height: 64 }));
  await writeAreas(
    image,
    { areas, name: 'piece', format: 'png', quality: 90 },
    unattended,
  ).finally(() => removeAssets([image]));
};

const copying = async (originals, copier) => {
  const copies = await makeCopies(
    originals,
    { copier, onlySmaller: false },
    unattended,
  );
  await filesToDeliver(copies, unattended).finally(() =>
    removeFiles(madeOf(copies)),
  );
  for (const { reason } of copies) if (reason) throw new Error(reason);
};

const WORK = [
  ['an import', () => importing(big), `${BEFORE}, ${BEFORE}`],
  [
    'an autosave',
    async (project) => {
      await saveEdits(redact(project));
      await refreshThumbnail(redact(project));
    },
    'Photos: 2 + 1',
  ],
  ['a new thumbnail', refreshThumbnail, BEFORE],
  [
    'a duplicate',
    ({ id }) => duplicateProject(id),
    `Photos copy: 2 + 0, ${BEFORE}`,
  ],
  ['a deletion', ({ id }) => deleteProject(id), ''],
  [
    'an export',
    (project) =>
      exportProject(
        project,
        { format: 'png', quality: 90, scale: 1, parts: true },
        unattended,
      ),
    BEFORE,
  ],
  ['a recording', stitchingFrames, `${BEFORE}, Recording: 2 + 0`],
  ['a web capture', capturingPage, `${BEFORE}, Web page: 1 + 0`],
  ['a split', splitting, BEFORE],
  [
    'a conversion',
    () => copying([tiny, tiny], convertTo({ format: 'jpeg', quality: 90 })),
    BEFORE,
  ],
  [
    'a video compression',
    () => copying([clip], compressVideos('high')),
    BEFORE,
  ],
];

describe.each(['cut off', 'full'])('when the disk is %s', (fault) => {
  test.each(WORK)(
    'at any step of %s, projects stay whole',
    async (name, work, after) => {
      for (let good = 0; ; good++) {
        await AsyncStorage.clear();
        await tidyAsAtLaunch();
        const project = await importing(small);

        const mend = breakDisk(fault, good);
        const error = await work(project).then(
          () => null,
          (thrown) => thrown,
        );
        const met = mend();

        // A full disk needs no restart to be left tidy, but for what a failed picker had copied.
        if (fault === 'cut off' || !met) await tidyAsAtLaunch();
        else if (name === 'an import' && good < big.length) await clearCache();
        if (!met) {
          expect([error, await audit()]).toEqual([null, after]);
          // Deleting takes no room.
          expect(good > 0).toBe(fault === 'cut off' || name !== 'a deletion');
          return;
        }
        if (fault === 'full') expect(error?.message).toBe('Not enough space');
        expect([BEFORE, after]).toContain(await audit());
      }
    },
  );
});

describe('work that overlaps', () => {
  test.each([
    ['a rename', ({ id }) => renameProject(id, 'Kept'), 'Kept: 2 + 1'],
    [
      'a duplicate',
      ({ id }) => duplicateProject(id),
      'Photos copy: 2 + 1, Photos: 2 + 1',
    ],
    ['a deletion', ({ id }) => deleteProject(id), ''],
  ])(
    "%s races the Editor's last save and thumbnail",
    async (_, work, after) => {
      for (const delay of [0, 2, 5, 10, 20, 40]) {
        await AsyncStorage.clear();
        await tidyAsAtLaunch();
        const edited = redact(await importing(small));
        await Promise.all([
          saveEdits(edited),
          // The Editor ignores a thumbnail that fails.
          refreshThumbnail(edited).catch(() => {}),
          new Promise((resolve) => setTimeout(resolve, delay)).then(() =>
            work(edited),
          ),
        ]);
        expect(await audit()).toBe(after);
      }
    },
  );

  test('deleting a project while it is being duplicated keeps the copy whole', async () => {
    const { id } = await importing(small);
    await Promise.all([duplicateProject(id), deleteProject(id)]);
    expect(await audit()).toBe('Photos copy: 2 + 0');
  });
});

test('an autosave that cannot read the record says so', async () => {
  const project = await importing(small);
  await AsyncStorage.setItem(`project:${project.id}`, '{"version":');
  await expect(saveEdits(project)).rejects.toThrow("can't be read");
});

test('a record too long for Android to read back is not written', async () => {
  const project = redact(await importing(small));
  project.annotations[0].text = 'x'.repeat(2e6);
  await expect(saveEdits(project)).rejects.toThrow('too many annotations');
  expect(await audit()).toBe(BEFORE);
});
