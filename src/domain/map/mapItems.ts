import type { Coordinates } from '../coordinates/types';
import { EQUATORIAL_RADIUS_M } from '../coordinates/utm';
import { computeTrueNorthOffset, rotateAngles } from '../north/trueNorth';
import { normalizeSignedAngle, toRadians } from '../orientation/angles';
import { hasLocation } from '../records/recordFields';
import type {
  FieldRecord,
  Measurement,
  MeasurementAngles,
  ProjectRecords,
  TraverseShot,
} from '../records/types';
import { getComparisonKey } from '../validation/parseText';

const MAX_STATION_RADIUS_M = 30;

type LocatedMeasurement = Measurement & Coordinates;

/** The shots that share a station name within 30 m of the first one. */
export interface Station extends Coordinates {
  id: string;
  name: string;
  shots: TraverseShot[];
}

/** What one map symbol stands for. */
export type MapItem = LocatedMeasurement | Station;

export function isStation(item: MapItem): item is Station {
  return 'shots' in item;
}

export function getItemRecords(item: MapItem): FieldRecord[] {
  return isStation(item) ? item.shots : [item];
}

export function getTrueAngles(measurement: LocatedMeasurement): MeasurementAngles {
  return rotateAngles(measurement, computeTrueNorthOffset(measurement));
}

/** An equirectangular approximation, for distances of metres. */
function computeDistanceM(a: Coordinates, b: Coordinates): number {
  const eastDeg = normalizeSignedAngle(a.lon - b.lon) * Math.cos(toRadians(a.lat));
  return EQUATORIAL_RADIUS_M * toRadians(Math.hypot(eastDeg, a.lat - b.lat));
}

function groupStations(shots: readonly TraverseShot[]): Station[] {
  const stationsByName = new Map<string, Station[]>();
  for (const shot of shots.filter(hasLocation)) {
    const nameKey = getComparisonKey(shot.station);
    const stations = stationsByName.get(nameKey) ?? [];
    stationsByName.set(nameKey, stations);

    const station = stations.find((other) => computeDistanceM(other, shot) <= MAX_STATION_RADIUS_M);
    if (station) station.shots.push(shot);
    else
      stations.push({
        id: shot.id,
        name: shot.station,
        lat: shot.lat,
        lon: shot.lon,
        shots: [shot],
      });
  }
  return [...stationsByName.values()].flat();
}

export function createMapItems({ measurements, shots }: ProjectRecords) {
  const items: MapItem[] = [...measurements.filter(hasLocation), ...groupStations(shots)];
  const omittedCount = [...measurements, ...shots].filter((record) => !hasLocation(record)).length;
  return { items, omittedCount };
}
