import AsyncStorage from '@react-native-async-storage/async-storage';
import { atom } from 'jotai';

import { getBrowserConnection } from '../browser/previewDatabase';
import { replaceProjects } from '../samples/replaceProjects';
import type { SampleProject } from '../samples/sampleDrafts';
import { createFoldSurvey } from '../samples/sampleProjects';
import { type SimulatorState, simulatorStateAtom, simulatorStore } from './simulatorState';

/** The key of <App>. Incrementing it imitates a restart. */
export const launchCountAtom = atom(0);

async function restartWithProjects(projects: SampleProject[]): Promise<void> {
  await replaceProjects(await getBrowserConnection(), projects);
  simulatorStore.set(launchCountAtom, (count) => count + 1);
}

/** The panel's controls. Playwright calls them as `window.simulator`. */
export const simulator = {
  setState(changes: Partial<SimulatorState>): void {
    simulatorStore.set(simulatorStateAtom, (state) => ({ ...state, ...changes }));
  },

  restartWithProjects,

  restartWithSurvey(count: number, seed = 11): Promise<void> {
    const records = createFoldSurvey({ count, seed, radiusDeg: 0.2 });
    return restartWithProjects([{ name: 'Regional survey', records }]);
  },

  async resetToFreshInstall(): Promise<void> {
    await AsyncStorage.clear();
    await restartWithProjects([]);
  },
};

declare global {
  interface Window {
    simulator: typeof simulator;
  }
}
