import { render, screen } from '@testing-library/react-native';

import { replaceProjects } from '@/dev/samples/replaceProjects';
import type { SampleProject } from '@/dev/samples/sampleDrafts';
import { createFakeSensorSource } from '@/dev/sensors/createFakeSensorSource';
import { App } from '@/src/App';
import { TileMapSurface } from '@/src/components/map/surfaces/TileMapSurface';
import type { Measurement, Project, RecordDraft, TraverseShot } from '@/src/domain/records/types';
import type { Settings } from '@/src/domain/settings/settings';
import { migrateSchema } from '@/src/services/database/schema';
import type { Services } from '@/src/services/Services';
import type { SharedFile } from '@/src/services/sharing/FileSharer';

import { createFakeKeyValueStore } from '../fakes/createFakeKeyValueStore';
import { createFakeLocationProvider } from '../fakes/createFakeLocationProvider';
import { createFakeTileSource } from '../fakes/createFakeTileSource';
import { createFakeTileStore } from '../fakes/createFakeTileStore';
import { createSequentialId } from '../fakes/createSequentialId';
import { createSqliteConnection } from '../fakes/createSqliteConnection';
import { advanceTime, PHONE_WINDOW, setAppState, setWindowSize } from './deviceState';

/** The 0.5 s that are discarded after a start, and one full averaging window. */
export const SENSOR_STARTUP_MS = 1200;

/** With these settings, stored azimuths equal those of the fake sensor's pose. */
export const ZERO_DECLINATION = { declinationMode: 'manual', declinationDeg: 0 } as const;

interface RenderOptions {
  /** The last one is active. */
  projects?: SampleProject[];
  /** Shorthand for one project named "Ridge". */
  records?: RecordDraft[];
  settings?: Partial<Settings>;
  sensor?: Partial<ReturnType<typeof createFakeSensorSource>>;
  location?: Partial<ReturnType<typeof createFakeLocationProvider>>;
  services?: Partial<Services>;
  windowSize?: typeof PHONE_WINDOW;
  /** The time that passes before the promise resolves. */
  elapsedMs?: number;
}

function createFakes({ settings = {}, sensor, location }: RenderOptions) {
  const releaseWakeLock = jest.fn();

  return {
    sensorSource: Object.assign(createFakeSensorSource(), sensor),
    locationProvider: Object.assign(createFakeLocationProvider(), location),
    createId: createSequentialId,
    keyValueStore: createFakeKeyValueStore({ settings: JSON.stringify(settings) }),
    captureSound: { play: jest.fn(async () => {}) },
    haptics: { signalSuccess: jest.fn(async () => {}), signalError: jest.fn(async () => {}) },
    display: {
      hideSplashScreen: jest.fn(),
      acquireWakeLock: () => releaseWakeLock,
      releaseWakeLock,
    },
    fileSharer: { shareFile: jest.fn(async (_file: SharedFile) => {}) },
    viewRasterizer: { capturePng: jest.fn(async () => 'cG5n') },
    tileSource: createFakeTileSource(),
    tileStore: createFakeTileStore(),
  };
}

/** Renders the whole app on real SQLite, with fake device services. */
export async function renderApp(options: RenderOptions = {}) {
  const { records, projects = records ? [{ name: 'Ridge', records }] : [] } = options;
  const connection = createSqliteConnection();
  if (projects.length > 0) {
    await migrateSchema(connection);
    await replaceProjects(connection, projects);
  }
  const fakes = createFakes(options);
  const services: Services = {
    ...fakes,
    openSqlConnection: async () => connection,
    MapSurface: TileMapSurface,
    ...options.services,
  };

  async function launchApp() {
    render(<App services={services} />);
    await advanceTime(options.elapsedMs ?? SENSOR_STARTUP_MS);
  }

  function readTable<Row>(table: string) {
    return connection.sqlite.prepare(`SELECT * FROM ${table} ORDER BY id`).all() as Row[];
  }

  setAppState('active');
  setWindowSize(options.windowSize ?? PHONE_WINDOW);
  await launchApp();

  return {
    ...fakes,
    connection,
    readProjects: () => readTable<Project>('projects'),
    readMeasurements: () => readTable<Measurement>('measurements'),
    readShots: () => readTable<TraverseShot>('shots'),
    getSharedFiles: () => fakes.fileSharer.shareFile.mock.calls.map(([file]) => file),
    async restartApp() {
      screen.unmount();
      await launchApp();
    },
  };
}
