import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';
import { fakeNativeBilling } from '../../src/__tests__/support/fakeNativeBilling';
import { installModules } from './fakeModules';
import { fakeViews } from './fakeViews';

const FOLDER = 'build/phones';
const WARNING_LEVEL = 2;

/** Starts a platform's exported release bundle, on a phone that has never had the app. */
export function runBundle(platform: 'ios' | 'android') {
  const views = fakeViews();
  const errors: string[] = [];
  // The app's timers never run out, and must not keep the test alive.
  const after = (work, ms = 0, ...values) => Number(setTimeout(work, ms, ...values).unref());

  // A context of its own has none of Node's globals, which Hermes lacks too.
  const globals = createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: views.uiManager,
    nativeLoggingHook: (text, level) => level >= WARNING_LEVEL && errors.push(text),
    nativePerformanceNow: () => performance.now(),
    setTimeout: after,
    clearTimeout,
    setInterval: (work, ms) => Number(setInterval(work, ms).unref()),
    clearInterval,
    requestAnimationFrame: (work) => after(() => work(performance.now())),
    cancelAnimationFrame: clearTimeout,
    HermesInternal: { hasPromise: () => true },
    TextEncoder,
  });
  const disk = new Map<string, string>();
  installModules({ platform, globals, disk, errors, billing: fakeNativeBilling(platform) });

  const { fileMetadata } = JSON.parse(readFileSync(`${FOLDER}/metadata.json`, 'utf8'));
  const file = `${FOLDER}/${fileMetadata[platform].bundle}`;
  runInContext('delete Array.prototype.toSorted', globals);
  runInContext(readFileSync(file, 'utf8'), globals, file);
  assert.deepEqual(errors, []);
  globals.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });

  return { views, disk, errors, hasReanimated: () => '__reanimatedModuleProxy' in globals };
}
