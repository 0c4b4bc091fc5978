import { test } from '@playwright/test';

import { DEVICES, emulateDevice } from '../browser/devices';
import { ALL_SCENES } from '../scenes/allScenes';
import { openScene } from '../scenes/Scene';

for (const scene of ALL_SCENES) {
  for (const [deviceName, device] of Object.entries(DEVICES)) {
    for (const colorScheme of ['light', 'dark'] as const) {
      const path = `screenshots/${deviceName}/${colorScheme}/${scene.name}.png`;

      test(path, async ({ page }) => {
        await emulateDevice(page, device);
        await page.emulateMedia({ colorScheme });
        await openScene(page, scene);
        await page.screenshot({ path });
      });
    }
  }
}
