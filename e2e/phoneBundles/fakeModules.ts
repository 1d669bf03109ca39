import { randomUUID } from 'node:crypto';
import { runInContext } from 'node:vm';
import { FRAME } from './fakeViews';

const WINDOW = { width: 390, height: 844, scale: 1, fontScale: 1 };

/** A native object. The methods that it is not given answer with `otherwise`. */
const standIn = (members = {}, otherwise = () => {}) =>
  new Proxy(members, { get: (given, name) => (name in given ? given[name] : otherwise) });

const withConstants = (constants = {}, members = {}) =>
  standIn({ getConstants: () => constants, ...members });

function asyncStorage(disk: Map<string, string>) {
  const entryOf = (key) => [key, disk.get(key) ?? null];
  const later = (work) => (input, done) => setTimeout(() => done(null, work(input)));
  return {
    multiGet: later((keys) => keys.map(entryOf)),
    multiSet: later((entries) => entries.forEach(([key, text]) => disk.set(key, text))),
    multiRemove: later((keys) => keys.forEach((key) => disk.delete(key))),
    getAllKeys: (done) => setTimeout(() => done(null, [...disk.keys()])),
  };
}

/** React Native's own modules and its libraries'. One that is not listed is missing, as on a phone. */
function turboModules({ platform, disk, errors, globals }) {
  const answerNo = (tell) => tell(false);
  const isApple = platform === 'ios';
  // Worklets take only objects of the bundle's own context for plain ones.
  const newHandle = runInContext('() => ({})', globals);
  const installs = (name, members = {}) =>
    standIn({ installTurboModule: () => (globals[name] = standIn(members, newHandle)) });
  return {
    ...(isApple
      ? {
          AccessibilityManager: standIn({ getCurrentReduceMotionState: answerNo }),
          LinkingManager: standIn({ getInitialURL: async () => null }),
          KeyboardObserver: standIn(),
        }
      : {
          AccessibilityInfo: standIn({ isReduceMotionEnabled: answerNo }),
          IntentAndroid: standIn({ getInitialURL: async () => null }),
        }),
    Appearance: standIn({ getColorScheme: () => 'light' }),
    AppState: withConstants({ initialAppState: 'active' }),
    DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    ExceptionsManager: standIn({ reportException: ({ message }) => errors.push(message) }),
    [isApple ? 'NativeAnimatedTurboModule' : 'NativeAnimatedModule']: standIn(),
    NativeDOMCxx: standIn({
      measure: (_view, tell) => tell(0, 0, FRAME.width, FRAME.height, 0, 0),
    }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativeReactNativeFeatureFlagsCxx: standIn(),
    PlatformConstants: withConstants({
      ...(isApple ? { osVersion: '26.0', interfaceIdiom: 'phone' } : { Version: 36 }),
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
    }),
    SourceCode: withConstants({ scriptURL: 'file:///main.jsbundle' }),
    StatusBarManager: withConstants({ HEIGHT: 0 }),

    ReanimatedModule: installs('__reanimatedModuleProxy', { getSettledUpdates: () => [] }),
    RNCAsyncStorage: asyncStorage(disk),
    RNCSafeAreaContext: withConstants({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, ...WINDOW },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
    WorkletsModule: installs('__workletsModuleProxy'),
  };
}

function expoModules({ billing }) {
  const resolving = (members = {}) => standIn(members, async () => {});
  return {
    ExpoAsset: { downloadAsync: async (address) => address },
    ExpoAudio: resolving({
      AudioPlayer: class {
        pause() {}
        async seekTo() {}
        play() {}
      },
      AudioRecorder: class {},
    }),
    ExpoCrypto: { randomUUID },
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    ExpoFontLoader: resolving({ getLoadedFonts: () => [] }),
    ExpoHaptics: resolving(),
    ExponentConstants: { executionEnvironment: 'bare' },
    LocalTimeZone: { utcOffsetMinutes: () => 60, firstWeekday: () => 1 },
    NativeBilling: billing,
  };
}

/** Adds to `device.globals` what a phone's runtime holds before the bundle runs. */
export function installModules(device) {
  class EventEmitter {
    addListener = () => ({ remove() {} });
  }
  Object.assign(device.globals, {
    nativeModuleProxy: turboModules(device),
    expo: {
      modules: expoModules(device),
      EventEmitter,
      NativeModule: EventEmitter,
      SharedObject: EventEmitter,
    },
  });
}
