import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { expect, test } from '@playwright/test';
import { execSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const run = (command: string, cwd = '.') =>
  execSync(command, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });

test('prebuild asks for no microphone, storage, background audio or backup', () => {
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  for (const name of ['app.config.js', 'identifiers.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(name, path.join(folder, name), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), path.join(folder, 'node_modules'));
  run('npx expo prebuild --no-install', folder);
  const manifest = fs.readFileSync(`${folder}/android/app/src/main/AndroidManifest.xml`, 'utf8');
  const plist = fs.readFileSync(`${folder}/ios/MentalMath/Info.plist`, 'utf8');
  fs.rmSync(folder, { recursive: true });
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
