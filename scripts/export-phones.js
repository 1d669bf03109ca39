// Exports both phone bundles, and fails if one names the other platform's store, which App Review rejects.
const { execSync } = require('node:child_process');
const { readFileSync } = require('node:fs');

const FOLDER = 'build/phones';
const SELLERS = {
  ios: /App Store|apps\.apple\.com/,
  android: /Google Play|Play Store|play\.google\.com/,
};

// React Native ships no Hermes compiler for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
execSync(
  `npx expo export -p ios -p android --output-dir ${FOLDER} ${hasCompiler ? '' : '--no-bytecode'}`,
  { stdio: 'inherit' }
);

const { fileMetadata } = JSON.parse(readFileSync(`${FOLDER}/metadata.json`, 'utf8'));
for (const platform of Object.keys(SELLERS)) {
  const file = `${FOLDER}/${fileMetadata[platform].bundle}`;
  // Bytecode holds some strings as UTF-16, whose zero bytes would hide a name.
  const text = readFileSync(file, 'latin1').replaceAll('\0', '');
  const named = Object.keys(SELLERS).filter((seller) => SELLERS[seller].test(text));
  if (named.join() !== platform) {
    throw new Error(`${file} must name the store of ${platform} alone, and names: ${named}`);
  }
  console.log(`${file} names only its own store.`);
}
