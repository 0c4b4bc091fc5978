import type { SqlConnection } from './SqlConnection';

const RECORD_COLUMNS_V1 = `
  id TEXT PRIMARY KEY NOT NULL,
  projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  northRef TEXT NOT NULL CHECK (northRef IN ('true', 'magnetic')),
  declinationApplied REAL,
  lat REAL CHECK (lat BETWEEN -90 AND 90),
  lon REAL CHECK ((lon IS NULL) = (lat IS NULL)),
  altitude REAL,
  altitudeDatum TEXT CHECK (altitudeDatum IN ('msl', 'ellipsoid')),
  accuracyM REAL,
  rmsDeviationDeg REAL,
  isLowAccuracy INTEGER NOT NULL,
  capturedAt TEXT NOT NULL,
  editedAt TEXT,
  notes TEXT NOT NULL`;

/** MIGRATIONS[n] upgrades schema version n to n + 1. Append only: released entries never change. */
const MIGRATIONS = [
  `CREATE TABLE projects (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL UNIQUE,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    isActive INTEGER NOT NULL
  );
  CREATE UNIQUE INDEX projectsActive ON projects (isActive) WHERE isActive = 1;

  CREATE TABLE measurements (${RECORD_COLUMNS_V1},
    kind TEXT NOT NULL CHECK (kind IN ('plane', 'line', 'both')),
    label TEXT NOT NULL,
    strike REAL CHECK (strike >= 0 AND strike < 360),
    dip REAL CHECK (dip BETWEEN 0 AND 90),
    dipDirection REAL CHECK (dipDirection >= 0 AND dipDirection < 360),
    trend REAL CHECK (trend >= 0 AND trend < 360),
    plunge REAL CHECK (plunge BETWEEN 0 AND 90),
    azimuthRaw REAL,
    captureMethod TEXT NOT NULL CHECK (captureMethod IN ('sensor', 'manual')),
    CHECK ((kind = 'line') = (strike IS NULL OR dip IS NULL)),
    CHECK ((kind = 'plane') = (trend IS NULL OR plunge IS NULL))
  );
  CREATE INDEX measurementsByProject ON measurements (projectId, capturedAt, id);

  CREATE TABLE shots (${RECORD_COLUMNS_V1},
    station TEXT NOT NULL,
    target TEXT NOT NULL,
    horizontalAngle REAL NOT NULL CHECK (horizontalAngle >= 0 AND horizontalAngle < 360),
    verticalAngle REAL NOT NULL CHECK (verticalAngle BETWEEN -90 AND 90)
  );
  CREATE INDEX shotsByProject ON shots (projectId, capturedAt, id);`,
];

export class NewerSchemaError extends Error {
  constructor(storedVersion: number) {
    super(`user_version must be at most ${MIGRATIONS.length}, received ${storedVersion}`);
  }
}

/** Applies each pending migration in its own transaction. A newer database is left untouched. */
export async function migrateSchema(connection: SqlConnection): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (storedVersion > MIGRATIONS.length) throw new NewerSchemaError(storedVersion);

  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}
