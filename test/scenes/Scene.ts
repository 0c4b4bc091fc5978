import type { Page } from '@playwright/test';

import type { SampleProject } from '@/dev/samples/sampleDrafts';
import type { ScenarioName } from '@/dev/simulator/simulatorState';
import type { TabName } from '@/src/navigation/routes';

import { openPreview, openTab, restartWithProjects, waitForText } from '../browser/previewPage';

/** One state of one screen, for the screenshots and the accessibility tests. */
export interface Scene {
  name: string;
  scenarios?: ScenarioName[];
  projects?: SampleProject[];
  tab?: TabName;
  prepare?(page: Page): Promise<unknown>;
  /** Text that is visible once the scene has been reached. */
  expectedText: string | RegExp;
}

export const LONG_PROJECT_NAME = 'Upper Kestrel Ridge structural transect, east fold closure 2';

const ANIMATION_DURATION_MS = 400;

export async function openScene(page: Page, scene: Scene) {
  await openPreview(page, ...(scene.scenarios ?? []));
  if (scene.projects) await restartWithProjects(page, scene.projects);
  if (scene.tab) await openTab(page, scene.tab);
  await scene.prepare?.(page);
  await waitForText(page, scene.expectedText);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}
