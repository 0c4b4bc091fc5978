import { fireEvent, screen } from '@testing-library/react-native';

import type { TabName } from '@/src/navigation/routes';

import { advanceTime } from './deviceState';

type Name = string | RegExp;

/** Long enough for a query, a layout and the render that follows them. */
const RENDER_DELAY_MS = 300;

export async function pressControl(role: string, name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(RENDER_DELAY_MS);
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function selectOption(name: Name) {
  return pressControl('radio', name);
}

export function openTab(name: TabName) {
  return pressControl('tab', name);
}

export function typeText(fieldLabel: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
}

export async function openActiveProject() {
  await openTab('Projects');
  await pressButton(/Active/);
}

/** Opens the Edit form of the newest record of the active project. */
export async function openNewestRecord() {
  await openActiveProject();
  fireEvent.press(screen.getAllByLabelText(/, Accuracy /)[0]);
  await advanceTime(RENDER_DELAY_MS);
}
