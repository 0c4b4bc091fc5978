import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { DEVICES, emulateDevice } from '../browser/devices';
import { ALL_SCENES } from '../scenes/allScenes';
import { openScene } from '../scenes/Scene';

const CONFIGURATIONS = [
  { deviceName: 'phone', colorScheme: 'light' },
  { deviceName: 'tablet-landscape', colorScheme: 'dark' },
] as const;

for (const { deviceName, colorScheme } of CONFIGURATIONS) {
  for (const scene of ALL_SCENES) {
    test(`${scene.name} has no serious violation on a ${colorScheme} ${deviceName}`, async ({
      page,
    }) => {
      await emulateDevice(page, DEVICES[deviceName]);
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      await openScene(page, scene);

      const { violations } = await new AxeBuilder({ page }).analyze();

      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
      expect(seriousViolations).toEqual([]);
    });
  }
}
