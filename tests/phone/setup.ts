import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';
import { supplySystemFonts } from '../support/systemFonts';
import { phone, resetPhone, setAppState } from './doubles/phone';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

jest.mock('@/device/nativeModule', () =>
  jest.requireActual('./doubles/nativeModule'),
);

// The router's test library swaps in this mock, which lacks much that the real module has.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('react-native-reanimated'),
);

// There is no second thread here, so a worklet runs on this one, a moment later.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: () => ({}),
  runOnRuntimeAsync: async (_runtime, work, ...values) => {
    await new Promise((resolve) => setTimeout(resolve, 0));
    return work(...values);
  },
}));

// It would warn that no scroll view has a native node.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

supplySystemFonts();

configure({ asyncUtilTimeout: 45_000 });

const errors = jest.spyOn(console, 'error');

afterEach(() => expect(errors).not.toHaveBeenCalled());

beforeEach(async () => {
  // The app works in the background between a test's steps, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  errors.mockClear();
  resetPhone();
  setAppState('active');
  for (const folder of [Paths.cache, Paths.document])
    folder.list().forEach((entry) => entry.delete());
  await AsyncStorage.clear();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) => {
      if (type === 'change') phone.appStateListeners.add(listener);
      return { remove: () => phone.appStateListeners.delete(listener) };
    });
});
