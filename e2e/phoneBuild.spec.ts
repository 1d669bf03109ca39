import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { expect, test } from '@playwright/test';
import { execSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import identifiers from '../identifiers.json';

const run = (command: string, cwd = '.') =>
  execSync(command, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });

const nativeSources = (root: string) =>
  fs
    .readdirSync(root, { recursive: true })
    .filter((file) => /\.(swift|kt)$/.test(file))
    .map((file) => `${root}/${file}`);

let folder: string | undefined;
test.afterEach(() => folder && fs.rmSync(folder, { recursive: true, force: true }));

const RELEASE_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins', 'scripts', 'src'];

/** Runs the release step on a copy of the project. Returns a reader of the files that it wrote. */
function release(imprint: { publisher: string; contact: string }) {
  folder = fs.mkdtempSync(path.join(tmpdir(), 'release-'));
  for (const name of RELEASE_INPUTS) fs.cpSync(name, `${folder}/${name}`, { recursive: true });
  fs.writeFileSync(`${folder}/identifiers.json`, JSON.stringify({ ...identifiers, ...imprint }));
  fs.symlinkSync(path.resolve('node_modules'), `${folder}/node_modules`);
  run('npm run release --ignore-scripts -- --no-install', folder);
  return (file: string) => fs.readFileSync(`${folder}/${file}`, 'utf8');
}

test('the release step stops until the publisher and a contact are filled in', () => {
  expect(() => release({ publisher: '', contact: ' ' })).toThrow(
    'fill in "publisher" and "contact" in identifiers.json'
  );
  expect(fs.existsSync(`${folder}/android`)).toBe(false);
});

test('a release has its legal texts, and asks for no microphone, storage, background audio or backup', () => {
  const written = release({ publisher: 'PUBLISHER', contact: 'CONTACT' });
  expect(written('build/legal/android-privacy.txt')).toMatch(
    /^Privacy policy\n.+Google Play.+PUBLISHER.+CONTACT/s
  );
  expect(written('build/legal/ios-terms.txt')).toMatch(/^Terms of use\n.+App Store/s);

  const manifest = written('android/app/src/main/AndroidManifest.xml');
  const plist = written('ios/MentalMath/Info.plist');
  const granted = [...manifest.matchAll(/permission\.(\w+)"\/>/g)].map((match) => match[1]);
  expect(granted).toEqual(['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(plist).not.toMatch(/Microphone|UIBackgroundModes/);
  expect(plist).toMatch(/UIApplicationSceneManifest/);
  expect(plist).toMatch(/LaunchBackground/);
});

test('a release declares its use of disk space on iOS, and is minified on Android', () => {
  const written = release({ publisher: 'PUBLISHER', contact: 'CONTACT' });
  expect(written('ios/MentalMath/PrivacyInfo.xcprivacy')).toMatch(/CategoryDiskSpace.+E174\.1/s);
  expect(written('ios/MentalMath.xcodeproj/project.pbxproj')).toContain('xcprivacy in Resources');
  const minifying = 'android.enableMinifyInReleaseBuilds';
  expect(written('android/gradle.properties')).toContain(`${minifying}=true`);
  expect(written('android/app/build.gradle')).toContain(`findProperty('${minifying}')`);
});

test('Expo’s own rule keeps the local modules through minifying, and they look up nothing by name', () => {
  const read = (file: string) => fs.readFileSync(file, 'utf8');
  expect(read('node_modules/expo-modules-core/android/proguard-rules.pro')).toMatch(
    /-keep\S* class \* extends expo\.modules\.kotlin\.modules\.Module \{\s+public <init>/
  );
  for (const name of fs.readdirSync('modules')) {
    const code = nativeSources(`modules/${name}/android`).map(read).join('\n');
    expect(code).toMatch(/class \w+ : Module\(\)/);
    // Without a name of its own, a module takes its class's, which minifying changes.
    expect(code).toMatch(/\bName\("\w+"\)/);
    expect(code).not.toMatch(/forName|getDeclared|getMethod|getField|simpleName|\.reflect\./);
  }
});

for (const platform of ['apple', 'android']) {
  test(`autolinking finds the local modules for ${platform}`, () => {
    const found = run(`npx expo-modules-autolinking resolve --platform ${platform} --json`);
    expect(found).toContain('NativeBillingModule');
    expect(found).toContain('LocalTimeZoneModule');
  });
}

test('the Swift and Kotlin parse', () => {
  registerDynamicLanguage({ swift, kt: kotlin });
  const files = nativeSources('modules');
  const errors = files.flatMap((file) =>
    parse(path.extname(file).slice(1), fs.readFileSync(file, 'utf8'))
      .root()
      .findAll({ rule: { kind: 'ERROR' } })
      .map((node) => `${file}:${node.range().start.line + 1}: ${node.text().slice(0, 60)}`)
  );
  expect([files.length, errors]).toEqual([5, []]);
});
