import { expect, test } from '@playwright/test';
import Papa from 'papaparse';

import {
  downloadFile,
  getButton,
  getField,
  openPreview,
  openTab,
  pressButton,
  setSimulatorState,
  waitForText,
} from '../browser/previewPage';

test('a field day: capture, edit, stereonet, map and export', async ({ page }) => {
  await openPreview(page, 'empty');
  await setSimulatorState(page, { noiseDeg: 0 });

  await test.step('capture', async () => {
    await getField(page, 'Label').fill('Bedding');
    await pressButton(page, 'Capture');
    await waitForText(page, 'Saved 045/30 · 093/23');
  });

  await test.step('edit', async () => {
    await openTab(page, 'Projects');
    await pressButton(page, /Project 1.*1 record/);
    await pressButton(page, /Label Bedding/);
    await getField(page, 'Dip').fill('60');
    await pressButton(page, 'Keep rake 52°');
    await pressButton(page, 'Save');
    await expect(getButton(page, /Bedding Edited, Strike\/dip 045\/60/)).toBeVisible();
  });

  await test.step('stereonet', async () => {
    await openTab(page, 'Stereonet');
    await expect(page.getByLabel('Stereonet of 1 plane and 1 line')).toBeVisible();
  });

  await test.step('map', async () => {
    await setSimulatorState(page, { tiles: 'offline' });
    await openTab(page, 'Map');
    await waitForText(page, 'Map tiles unavailable offline');
    await pressButton(page, /^Bedding, 045\/60/);
    await expect(page.getByTestId('record-summary')).toContainText('45.542188° N');
  });

  await test.step('export', async () => {
    await openTab(page, 'Projects');
    const csv = await downloadFile(page, 'Export');
    expect(Papa.parse(csv.toString(), { header: true, skipEmptyLines: true }).data).toMatchObject([
      { label: 'Bedding', dip: '60.0', edited: 'true', project: 'Project 1' },
    ]);
  });
});

test('keeps a record after a reload', async ({ page }) => {
  await openPreview(page, 'empty');
  await pressButton(page, 'Capture');
  await waitForText(page, 'Undo');

  await openPreview(page, 'empty');
  await openTab(page, 'Projects');

  await expect(getButton(page, /Project 1.*1 record/)).toBeVisible();
});

test('exports the stereonet as a PNG of 2048 × 2048 px', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Stereonet');

  const png = await downloadFile(page, 'Export image');

  expect([png.toString('ascii', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([
    'PNG',
    2048,
    2048,
  ]);
});

test('moves the map with a drag', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPreview(page, 'empty');
  await openTab(page, 'Map');
  const position = page.getByLabel('Your position');
  await expect(position).toBeVisible();

  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(200, 300, { steps: 20 });

  await expect.poll(async () => (await position.boundingBox())?.x).toBeGreaterThan(255);
});

test('makes no request to another origin', async ({ page, baseURL }) => {
  const origins = new Set<string>();
  page.on('request', (request) => {
    if (request.url().startsWith('http')) origins.add(new URL(request.url()).origin);
  });

  await openPreview(page);
  await openTab(page, 'Map');
  await expect(page.getByTestId('map-tile').first()).toBeAttached();

  expect([...origins]).toEqual([baseURL]);
});
