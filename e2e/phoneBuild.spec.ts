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

for (const platform of ['apple', 'android']) {
  test(`autolinking finds the local modules for ${platform}`, () => {
    const found = run(`npx expo-modules-autolinking resolve --platform ${platform} --json`);
    expect(found).toContain('NativeBillingModule');
    expect(found).toContain('LocalTimeZoneModule');
  });
}

test('the Swift and Kotlin parse', () => {
  registerDynamicLanguage({ swift, kt: kotlin });
  const files = fs
    .readdirSync('modules', { recursive: true })
    .filter((file) => /\.(swift|kt)$/.test(file));
  const errors = files.flatMap((file) =>
    parse(path.extname(file).slice(1), fs.readFileSync(`modules/${file}`, 'utf8'))
      .root()
      .findAll({ rule: { kind: 'ERROR' } })
      .map((node) => `${file}:${node.range().start.line + 1}: ${node.text().slice(0, 60)}`)
  );
  expect([files.length, errors]).toEqual([5, []]);
});
