import { createFakeLocationProvider, DEFAULT_FIX } from '@/test/fakes/createFakeLocationProvider';
import { createFakeTileSource } from '@/test/fakes/createFakeTileSource';

import { applyFontScale } from '../browser/applyFontScale';
import { drawTerrainTile } from '../browser/drawTerrainTile';
import { createFakeSensorSource } from '../sensors/createFakeSensorSource';
import {
  getInterfaceRotation,
  getSimulatorState,
  simulatorStateAtom,
  simulatorStore,
} from './simulatorState';

export const sensorSource = createFakeSensorSource();
export const locationProvider = createFakeLocationProvider();
export const tileSource = createFakeTileSource(drawTerrainTile);

const LOCATIONS = {
  fixed: { access: 'granted', fix: DEFAULT_FIX },
  searching: { access: 'granted', fix: null },
  approximate: { access: 'approximate', fix: { ...DEFAULT_FIX, accuracyM: 2000 } },
  polar: { access: 'granted', fix: { ...DEFAULT_FIX, lat: -84.352117, lon: 166.251402 } },
  denied: { access: 'denied', fix: null },
  servicesOff: { access: 'servicesOff', fix: null },
} as const;

function applySimulatorState(): void {
  const state = getSimulatorState();
  sensorSource.pose = state;
  sensorSource.noiseDeg = state.noiseDeg;
  sensorSource.headingAccuracy = state.headingAccuracy;
  sensorSource.isEmitting = state.sensors === 'emitting';
  sensorSource.interfaceRotationDeg = getInterfaceRotation();
  tileSource.connection = state.tiles;
  Object.assign(locationProvider, LOCATIONS[state.location]);
}

applyFontScale(getSimulatorState().fontScale);
applySimulatorState();
simulatorStore.sub(simulatorStateAtom, applySimulatorState);
window.addEventListener('resize', applySimulatorState);
