// tests/stored holds what users already have on their phones. Never change it to make this pass.
import { readdirSync, readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import sharp from 'sharp';
import { writeStored } from '@/device/files';
import { projectStore } from '@/device/projectStore';
import {
  choose,
  expectText,
  launch,
  layOutEditor,
  phone,
  press,
  saveWith,
} from './harness';

const FOLDER = 'tests/stored/version-1';
const BLOCK = 8;

/** Means of small blocks: they allow for another encoder or filter, but not for anything moved or lost. */
const blocksOf = (file, { width, height }) =>
  sharp(file)
    .flatten({ background: '#808080' })
    .resize(Math.round(width / BLOCK), Math.round(height / BLOCK), {
      fit: 'fill',
      kernel: 'linear',
    })
    .raw()
    .toBuffer();

test('a project of format version 1 opens, and exports as it did', async () => {
  const text = readFileSync(`${FOLDER}/project.json`, 'utf8');
  const record = JSON.parse(text);
  await AsyncStorage.setItem(`project:${record.id}`, text);
  for (const name of readdirSync(`${FOLDER}/images`))
    await writeStored(
      name,
      new Uint8Array(readFileSync(`${FOLDER}/images/${name}`)),
    );
  expect(await projectStore.get(record.id)).toEqual(record);

  await launch();
  await press(/^Version 1/);
  await layOutEditor();
  await expectText('canvas-size', '144 × 598 px');
  await press('Export');
  await choose('PNG');
  const [image] = await saveWith('Save to Photos');
  expect(image).toMatchObject({ width: 144, height: 598 });

  const now = await blocksOf(Buffer.from(phone.photos[0].buffer), image);
  const then = await blocksOf(`${FOLDER}/export.png`, image);
  const gaps = [...now].map((value, at) => Math.abs(value - then[at]));
  expect(Math.max(...gaps)).toBeLessThan(12);
});
