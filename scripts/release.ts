// Writes the legal texts for the store listings, and the native projects in ios/ and android/.
import { execSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import identifiers from '../identifiers.json';
import { LEGAL_TITLES, legalTexts } from '../src/services/billing/legalTexts';

const FOLDER = 'build/legal';
const SELLERS = { ios: 'the App Store', android: 'Google Play' };

const missing = Object.keys(identifiers).filter((key) => !identifiers[key].trim());
if (missing.length) {
  console.error(
    `Not ready for release: fill in "${missing.join('" and "')}" in identifiers.json.\n` +
      'The privacy policy must name its publisher and a contact. See docs/releasing.md.'
  );
  process.exit(1);
}

mkdirSync(FOLDER, { recursive: true });
for (const [platform, seller] of Object.entries(SELLERS)) {
  for (const [topic, paragraphs] of Object.entries(legalTexts(seller))) {
    const text = [LEGAL_TITLES[topic], ...paragraphs].join('\n\n');
    writeFileSync(`${FOLDER}/${platform}-${topic}.txt`, `${text}\n`);
  }
}
console.log(`The texts to publish are in ${FOLDER}.`);

execSync(['npx expo prebuild --clean', ...process.argv.slice(2)].join(' '), { stdio: 'inherit' });
