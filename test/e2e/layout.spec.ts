import { expect, test } from '@playwright/test';

import { DEVICES, emulateDevice, emulateKeyboard } from '../browser/devices';
import {
  getButton,
  getField,
  openPreview,
  openTab,
  pressButton,
  restartWithProjects,
  waitForText,
} from '../browser/previewPage';
import { LONG_PROJECT_NAME } from '../scenes/Scene';

const FULLY_VISIBLE = { ratio: 0.99 };

for (const [deviceName, device] of Object.entries(DEVICES)) {
  test.describe(deviceName, () => {
    test.beforeEach(({ page }) => emulateDevice(page, device));

    for (const [tab, lastField] of [
      ['Compass', 'Label'],
      ['Theodolite', 'Target'],
    ] as const) {
      test(`fits ${tab} without scrolling`, async ({ page }) => {
        await openPreview(page);

        await openTab(page, tab);

        await expect(getField(page, lastField)).toBeInViewport(FULLY_VISIBLE);
        await expect(getButton(page, 'Capture')).toBeInViewport(FULLY_VISIBLE);
      });
    }

    test('keeps the label and Capture visible with 200% text and the keyboard', async ({
      page,
    }) => {
      await openPreview(page, 'empty', 'large-text');
      await restartWithProjects(page, [{ name: LONG_PROJECT_NAME, records: [] }]);
      await waitForText(page, LONG_PROJECT_NAME);

      await getField(page, 'Label').focus();
      await emulateKeyboard(page);

      await expect(getField(page, 'Label')).toBeInViewport(FULLY_VISIBLE);
      await expect(getButton(page, 'Capture')).toBeInViewport(FULLY_VISIBLE);
    });

    test('keeps the focused field and Save above the keyboard', async ({ page }) => {
      await openPreview(page, 'empty', 'no-sensors');
      await pressButton(page, 'Add reading');

      await getField(page, 'Notes').focus();
      await emulateKeyboard(page);

      await expect(getField(page, 'Notes')).toBeInViewport(FULLY_VISIBLE);
      await expect(getButton(page, 'Save')).toBeInViewport(FULLY_VISIBLE);
    });

    test('does not move Capture for a toast and a notice', async ({ page }) => {
      await openPreview(page, 'empty', 'calibrate');
      const expectedBox = await getButton(page, 'Capture').boundingBox();

      await pressButton(page, 'Capture');
      await waitForText(page, 'Undo');

      expect(await getButton(page, 'Capture').boundingBox()).toEqual(expectedBox);
    });
  });
}
