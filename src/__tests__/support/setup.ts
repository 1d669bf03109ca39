import * as fc from 'fast-check';
import { device as mockDevice } from './fakeDevice';
import { disk as mockDisk } from './fakeDisk';

fc.configureGlobal({ seed: 20270106, numRuns: 100 });

// A mock keeps all its calls and callers. Left to pile up, they hold every screen of every test,
// and a worker grows too large to exit in the time that Jest allows.
afterEach(() => jest.clearAllMocks());
// The preset's clock is a mock too, and React reads it for each view that it draws.
performance.now = Date.now;
// React keeps a stack for every element, and Jest would have 100 frames in each.
Error.stackTraceLimit = 4;

// Only the device is faked: every test runs the real rules, store and screens.
jest.mock('@react-native-async-storage/async-storage', () => mockDisk.api);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: (name) => mockDevice.nativeModule(name),
}));
jest.mock('expo-audio', () => mockDevice.audio);
jest.mock('expo-haptics', () => mockDevice.haptics);
jest.mock('expo-crypto', () => ({ randomUUID: () => mockDevice.uuid() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
