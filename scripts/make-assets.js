// Draws the icons and synthesises the two tones in assets/.
const { chromium } = require('@playwright/test');
const { Buffer } = require('node:buffer');
const { mkdirSync, writeFileSync } = require('node:fs');
const { launchOptions } = require('./browser');

const RATE = 22050;

/** Each note is [hertz, milliseconds]; it starts softly and fades, so that it does not click. */
function wav(notes, volume) {
  const samples = notes.flatMap(([hertz, ms]) => {
    const length = Math.round((RATE * ms) / 1000);
    return Array.from({ length }, (_, at) => {
      const phase = (2 * Math.PI * hertz * at) / RATE;
      const envelope = Math.min(1, at / 80) * (1 - at / length) ** 1.5;
      return Math.round(
        32767 * volume * envelope * (0.8 * Math.sin(phase) + 0.2 * Math.sin(2 * phase))
      );
    });
  });
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const monoPcm = words(16, 0x00010001, RATE, RATE * 2, 0x00100002);
  const parts = [
    'RIFF',
    words(36 + data.length),
    'WAVEfmt ',
    monoPcm,
    'data',
    words(data.length),
    data,
  ];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

const signs = `
  <g fill="none" stroke-width="7" stroke-linecap="round">
    <path stroke="#ffffff" d="M-31-19h24M-19-31v24M7 19h24M19 8.5v.01M19 29.5v.01"/>
    <path stroke="#a5b4fc" d="M7-19h24"/>
    <path stroke="#84cc16" d="M-28 10l18 18M-10 10l-18 18"/>
  </g>`;

const ICONS = [
  { file: 'icon.png', size: 1024, reach: 56, ground: '#1a1a2e' },
  { file: 'favicon.png', size: 64, reach: 44, ground: '#1a1a2e' },
  // Launchers may crop an adaptive icon to its middle 61%.
  { file: 'adaptive-icon.png', size: 1024, reach: 76, ground: 'none' },
];

async function main() {
  mkdirSync('assets/sounds', { recursive: true });
  writeFileSync(
    'assets/sounds/right.wav',
    wav(
      [
        [784, 50],
        [1175, 90],
      ],
      0.35
    )
  );
  writeFileSync(
    'assets/sounds/wrong.wav',
    wav(
      [
        [311, 110],
        [233, 190],
      ],
      0.45
    )
  );

  const browser = await chromium.launch(launchOptions());
  for (const { file, size, reach, ground } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const box = [-reach, -reach, 2 * reach, 2 * reach].join(' ');
    await page.setContent(
      `<body style="margin:0;background:${ground}"><svg style="display:block" viewBox="${box}">${signs}</svg>`
    );
    await page.screenshot({ path: `assets/${file}`, omitBackground: ground === 'none' });
  }
  await browser.close();
}

main();
