import { atom, createStore } from 'jotai';

import type { InterfaceRotation } from '@/src/domain/orientation/types';

import { createSightPose, type DevicePose } from '../sensors/deviceMatrices';

export const CHOICES = {
  sensors: ['emitting', 'silent'],
  headingAccuracy: ['high', 'medium', 'low'],
  location: ['fixed', 'searching', 'approximate', 'polar', 'denied', 'servicesOff'],
  tiles: ['online', 'offline'],
  storage: ['available', 'full', 'stalled', 'unreadable'],
} as const;

type Choices = { -readonly [Name in keyof typeof CHOICES]: (typeof CHOICES)[Name][number] };

export interface SimulatorState extends DevicePose, Choices {
  noiseDeg: number;
  /** Read at page load only. */
  hasSampleProjects: boolean;
  /** Read at page load only. */
  fontScale: number;
}

const DEFAULT_STATE: SimulatorState = {
  strike: 40,
  dip: 30,
  rake: 52,
  noiseDeg: 0.3,
  sensors: 'emitting',
  headingAccuracy: 'high',
  location: 'fixed',
  tiles: 'online',
  storage: 'available',
  hasSampleProjects: true,
  fontScale: 1,
};

export function getInterfaceRotation(): InterfaceRotation {
  return window.innerWidth > window.innerHeight ? 270 : 0;
}

const SCENARIOS = {
  empty: { hasSampleProjects: false },
  flat: { dip: 0 },
  sighting: createSightPose({ horizontalAngle: 209.7, verticalAngle: 12 }, getInterfaceRotation()),
  calibrate: { headingAccuracy: 'low' },
  'no-sensors': { sensors: 'silent' },
  'no-fix': { location: 'searching' },
  denied: { location: 'denied' },
  offline: { tiles: 'offline' },
  'disk-full': { storage: 'full' },
  'storage-error': { storage: 'unreadable' },
  'large-text': { fontScale: 2 },
} satisfies Record<string, Partial<SimulatorState>>;

export type ScenarioName = keyof typeof SCENARIOS;

/** Combines the comma-separated names of `?scenario=`. */
function readInitialState(): SimulatorState {
  const names = new URLSearchParams(window.location.search).get('scenario')?.split(',') ?? [];
  return Object.assign({}, DEFAULT_STATE, ...names.map((name) => SCENARIOS[name as ScenarioName]));
}

export const simulatorStore = createStore();
export const simulatorStateAtom = atom(readInitialState());

export function getSimulatorState(): SimulatorState {
  return simulatorStore.get(simulatorStateAtom);
}
