// Draws the icons and synthesises the capture sound in assets/. Run with `npm run assets`.
import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import range from 'lodash/range';

import { PALETTES } from '../src/constants/theme';
import { createRadialLinesPath } from '../src/domain/drawing/svgPath';
import { launchOptions } from '../test/browser/launchOptions';

const ICON_SIZE_PX = 1024;
const SAMPLE_RATE_HZ = 44_100;
const SOUND_DURATION_SEC = 0.24;
const NOTES = [
  { startSec: 0, frequencyHz: 1319 },
  { startSec: 0.07, frequencyHz: 1976 },
];

/** A strike and dip symbol inside a compass ring. */
const MARK = `
  <g fill="none" stroke="#fff" stroke-linecap="round">
    <circle r="372" stroke-width="30"/>
    <path d="${createRadialLinesPath(range(0, 360, 30), 322, 362)}" stroke-width="14" opacity=".7"/>
    <g transform="rotate(150)">
      <path d="M-357 0A357 357 0 0 1 357 0Z" fill="#fff" stroke="none" opacity=".16"/>
      <path d="M-250 0H250M0 0V-160" stroke-width="68"/>
    </g>
  </g>
  <path d="M0-452L66-318H-66Z" fill="${PALETTES.dark.line}" stroke="${PALETTES.dark.line}" stroke-width="14" stroke-linejoin="round"/>`;

function createBackground(cornerRadius: number): string {
  return `<rect x="-512" y="-512" width="1024" height="1024" rx="${cornerRadius}" fill="${PALETTES.light.primary}"/>`;
}

const IMAGES = {
  icon: `${createBackground(0)}<g transform="scale(.92)">${MARK}</g>`,
  // Android shows only the central 61% of an adaptive icon on every launcher.
  'adaptive-icon': `<g transform="scale(.62)">${MARK}</g>`,
  'splash-icon': `${createBackground(230)}<g transform="scale(.92)">${MARK}</g>`,
};

/** Drawn for an azimuth of 0. KML rotates them by each placemark's heading. */
const KML_ICON_PATHS = {
  plane: 'M0-400V400M0 0H190',
  verticalPlane: 'M0-400V400M-170 0H170',
  horizontalPlane: 'M-240 0A240 240 0 1 0 240 0A240 240 0 1 0-240 0H240M0-240V240',
  line: 'M0 400V-400M-130-190L0-400L130-190',
  point: 'M-160 0A160 160 0 1 0 160 0A160 160 0 1 0-160 0',
};

const GRID_TILE = `
  <rect x="-512" y="-512" width="1024" height="1024" fill="#e3e5e3"/>
  <path d="${range(-510, 512, 256)
    .map((offset) => `M${offset}-512v1024M-512 ${offset}h1024`)
    .join('')}" stroke="#cdd1ce" stroke-width="4"/>`;

function writeJson(path: string, value: object): void {
  writeFileSync(path, `${JSON.stringify(value, null, 2)}\n`);
}

async function writeImages(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();

  async function renderPng(content: string, sizePx: number): Promise<Buffer> {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="-512 -512 1024 1024">${content}</svg>`,
    );
    return page.screenshot({ omitBackground: true });
  }

  for (const [name, content] of Object.entries(IMAGES)) {
    writeFileSync(`assets/${name}.png`, await renderPng(content, ICON_SIZE_PX));
  }

  const kmlIcons: Record<string, string> = {};
  for (const [name, path] of Object.entries(KML_ICON_PATHS)) {
    const content = `<g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="${path}" stroke="#000" stroke-width="128"/><path d="${path}" stroke="#fff" stroke-width="64"/></g>`;
    kmlIcons[name] = (await renderPng(content, 64)).toString('base64');
  }
  writeJson('assets/kml-icons.json', kmlIcons);

  const gridTile = await renderPng(GRID_TILE, 256);
  writeJson('assets/grid-tile.json', { pngBase64: gridTile.toString('base64') });
  await browser.close();
}

function computeAmplitude(timeSec: number): number {
  return NOTES.reduce((sum, { startSec, frequencyHz }) => {
    const elapsedSec = Math.max(0, timeSec - startSec);
    const envelope = Math.min(1, elapsedSec / 0.003) * Math.exp(-elapsedSec / 0.03);
    return sum + 0.85 * envelope * Math.sin(2 * Math.PI * frequencyHz * elapsedSec);
  }, 0);
}

/** Writes a mono 16-bit PCM WAV file. */
function writeSound(): void {
  const samples = Int16Array.from(
    range(SAMPLE_RATE_HZ * SOUND_DURATION_SEC),
    (index) => 32_767 * computeAmplitude(index / SAMPLE_RATE_HZ),
  );
  const fields = [
    'RIFF',
    Uint32Array.of(36 + samples.byteLength),
    'WAVEfmt ',
    Uint32Array.of(16),
    Uint16Array.of(1, 1),
    Uint32Array.of(SAMPLE_RATE_HZ, 2 * SAMPLE_RATE_HZ),
    Uint16Array.of(2, 16),
    'data',
    Uint32Array.of(samples.byteLength),
    samples,
  ];
  const buffers = fields.map((field) =>
    typeof field === 'string' ? Buffer.from(field) : Buffer.from(field.buffer),
  );
  writeFileSync('assets/capture.wav', Buffer.concat(buffers));
}

writeSound();
void writeImages();
