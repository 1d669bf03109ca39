// Exports both phone bundles as JavaScript, and compiles them for Hermes as a native build does.
// Fails if one names the other platform's store, which App Review rejects.
const { execFileSync, execSync } = require('node:child_process');
const { readFileSync } = require('node:fs');

const FOLDER = 'build/phones';
const SELLERS = {
  ios: /App Store|apps\.apple\.com/,
  android: /Google Play|Play Store|play\.google\.com/,
};

// React Native ships no Hermes compiler for Linux on Arm.
const compiler = {
  darwin: 'osx-bin/hermesc',
  linux: process.arch === 'x64' && 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

function compile(file) {
  const bytecode = file.replace(/js$/, 'hbc');
  const hermesc = require.resolve(`hermes-compiler/hermesc/${compiler}`);
  execFileSync(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, file], { stdio: 'inherit' });
  return bytecode;
}

// Comments name both stores, so the compiler or else the minifier must drop them.
const options = `--no-bytecode ${compiler ? '--no-minify' : ''}`;
execSync(`npx expo export -p ios -p android --output-dir ${FOLDER} ${options}`, {
  stdio: 'inherit',
});

const { fileMetadata } = JSON.parse(readFileSync(`${FOLDER}/metadata.json`, 'utf8'));
for (const platform of Object.keys(SELLERS)) {
  const bundle = `${FOLDER}/${fileMetadata[platform].bundle}`;
  const file = compiler ? compile(bundle) : bundle;
  // Bytecode holds some strings as UTF-16, whose zero bytes would hide a name.
  const text = readFileSync(file, 'latin1').replaceAll('\0', '');
  const named = Object.keys(SELLERS).filter((seller) => SELLERS[seller].test(text));
  if (named.join() !== platform) {
    throw new Error(`${file} must name the store of ${platform} alone, and names: ${named}`);
  }
  console.log(`${file} names only its own store.`);
}
