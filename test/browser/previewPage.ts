import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import type { SampleProject } from '@/dev/samples/sampleDrafts';
import type { ScenarioName, SimulatorState } from '@/dev/simulator/simulatorState';
import type { TabName } from '@/src/navigation/routes';

export async function openPreview(page: Page, ...scenarios: ScenarioName[]) {
  await page.goto(`/?scenario=${scenarios.join()}`);
  await page.addStyleTag({ content: '#simulator { display: none !important }' });
  await expect(page.getByRole('button').first()).toBeVisible();
}

export function openTab(page: Page, name: TabName) {
  return page.getByRole('tab', { name }).click();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Presses the last match, because sheets and dialogs come last in the document. */
export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).last().click();
}

export function selectOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).last().click();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function waitForText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export function setSimulatorState(page: Page, changes: Partial<SimulatorState>) {
  return page.evaluate((state) => window.simulator.setState(state), changes);
}

export function restartWithProjects(page: Page, projects: SampleProject[]) {
  return page.evaluate(
    (json) => window.simulator.restartWithProjects(JSON.parse(json)),
    JSON.stringify(projects),
  );
}

export async function downloadFile(page: Page, buttonName: string | RegExp): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path());
}
