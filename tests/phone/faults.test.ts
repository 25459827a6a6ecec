import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';
import { clearCache, listStored, readStored } from '@/device/files';
import { projectStore } from '@/device/projectStore';
import { strayCandidates } from '@/device/strayCandidates';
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
import { removeUnused } from '@/imaging/removeUnused';
import { refreshThumbnail, saveEdits } from '@/imaging/saveProject';
import { workingCopies } from '@/imaging/workingCopies';
import { addMark } from '@/project/edits/annotate';
import { sketchFrom } from '@/project/marks/sketch';
import { quartered } from '../support/imageFiles';
import { breakDisk } from './disk';
import { phone } from './doubles/phone';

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
    expect(readHeader(await readStored(path)).cleaned()).not.toBeNull();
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
let small, big;

beforeAll(async () => {
  // Long enough for two parts.
  small = [await photo(16, 9000), await photo(16, 9000)];
  // Big enough for working copies.
  big = [small[0], await photo(3200, 2000, 'jpeg')];
});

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
