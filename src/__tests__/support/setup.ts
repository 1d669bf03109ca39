import * as fc from 'fast-check';
import { setUpTests } from 'react-native-reanimated';
import { device as mockDevice } from './fakeDevice';
import { disk as mockDisk } from './fakeDisk';

setUpTests();
fc.configureGlobal({ seed: 20270106, numRuns: 100 });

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
