import { readdirSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';
import {
  act,
  fireEvent,
  renderRouter,
  screen,
  waitFor,
} from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { decode } from '../support/screenshots';
import { phone } from './doubles/phone';
import type { LibraryFile } from './doubles/phone';

export { phone, screen, waitFor };

// On a cold cache this takes long, so it is done before any test's clock starts.
for (const route of readdirSync('src/app', { recursive: true }))
  if (route.endsWith('.tsx')) jest.requireActual(`@/app/${route}`);

/** Starts the whole app, on its real routes. */
export const launch = async (initialUrl = '/') => {
  renderRouter('src/app', { initialUrl });
  // The router's test library fakes the timers, but the doubles take real time.
  jest.useRealTimers();
};

/** Kills the app and starts it again. Records written on the way out are lost. */
export const forceQuit = async () => {
  const records = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  await new Promise((resolve) => setTimeout(resolve, 200));
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(records);
  await launch();
};

export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

/** Call it before `launch`. Returns a press of Android's back button. */
export const backButton = () => {
  const handlers = [];
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      handlers.unshift(handler);
      return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
    });
  return () => act(async () => [...handlers].some((handler) => handler()));
};

export const choose = (name: string) => press(name, 'radio');

/** Types into the field beside a slider, such as "Overlap in px". */
export const setNumber = async (label: string, value: number) => {
  fireEvent.changeText(await screen.findByLabelText(label), String(value));
  fireEvent(screen.getByLabelText(label), 'blur');
};

export const expectText = (testID: string, text: string | RegExp) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

/** Nothing is laid out here, and a canvas appears only once it has a size. */
export const layOutCanvas = async () => {
  const layout = { x: 0, y: 0, width: 390, height: 480 };
  const measured = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.onLayout,
  );
  for (const view of measured)
    fireEvent(view, 'layout', { nativeEvent: { layout }, persist: () => {} });
  await screen.findByTestId('canvas');
};

export const layOutEditor = async () => {
  await screen.findByRole('button', { name: 'Image 1' });
  await layOutCanvas();
};

/** From launch to the Editor. */
export const startProject = async (files: LibraryFile[]) => {
  await launch();
  phone.taps = [...files];
  await press('New from photos');
  await layOutEditor();
};

/** Presses a button on Export, and decodes what it adds to Photos. */
export const saveWith = async (name: string) => {
  const before = phone.photos.length;
  await press(name);
  await screen.findByText('Saved to Photos');
  return Promise.all(
    phone.photos.slice(before).map(({ buffer }) => decode(Buffer.from(buffer))),
  );
};

export const cachedFiles = (folder = Paths.cache): string[] =>
  folder
    .list()
    .flatMap((entry) =>
      entry instanceof Directory ? cachedFiles(entry) : entry.name,
    );
