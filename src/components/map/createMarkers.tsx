import sumBy from 'lodash/sumBy';

import type { LocationFix } from '@/src/domain/coordinates/types';
import { formatCount } from '@/src/domain/format/formatCount';
import { formatRecordAngles, formatRecordTitle } from '@/src/domain/format/formatRecord';
import type { Cluster } from '@/src/domain/map/clusterPoints';
import { isStation, type MapItem } from '@/src/domain/map/mapItems';
import type { PlaneNotation } from '@/src/domain/settings/settings';
import type { MapCircle, MapMarker } from '@/src/services/tiles/MapSurface';

import {
  ACCURACY_COLOR,
  CLUSTER_RADIUS,
  ClusterSymbol,
  getItemRadius,
  ItemSymbol,
  POSITION_RADIUS,
  PositionSymbol,
} from './MapSymbols';

interface CountedCluster extends Cluster<MapItem> {
  recordCount: number;
}

export function countClusterRecords(cluster: Cluster<MapItem>): CountedCluster {
  const recordCount = sumBy(cluster.points, (item) => (isStation(item) ? item.shots.length : 1));
  return { ...cluster, recordCount };
}

export function createClusterMarker(
  { lat, lon, points, recordCount }: CountedCluster,
  selectedIds: ReadonlySet<string>,
  notation: PlaneNotation,
): MapMarker {
  const [item] = points;
  const isSelected = selectedIds.size > 0 && points.some(({ id }) => selectedIds.has(id));
  const key = [item.id, recordCount, isSelected, !isStation(item) && item.editedAt].join();

  if (points.length > 1) {
    return {
      key,
      lat,
      lon,
      accessibilityLabel: `Group of ${formatCount(recordCount, 'record')}`,
      radius: CLUSTER_RADIUS,
      content: <ClusterSymbol count={recordCount} isSelected={isSelected} />,
    };
  }
  return {
    key,
    lat,
    lon,
    accessibilityLabel: isStation(item)
      ? `Station ${item.name}`
      : `${formatRecordTitle(item)}, ${formatRecordAngles(item, notation)}`,
    radius: getItemRadius(item),
    content: <ItemSymbol item={item} isSelected={isSelected} />,
  };
}

export function createPositionMarker({ lat, lon }: LocationFix): MapMarker {
  return {
    key: 'position',
    lat,
    lon,
    accessibilityLabel: 'Your position',
    radius: POSITION_RADIUS,
    content: <PositionSymbol />,
  };
}

export function createAccuracyCircle({ lat, lon, accuracyM }: LocationFix): MapCircle | null {
  return accuracyM === null ? null : { lat, lon, radiusM: accuracyM, color: ACCURACY_COLOR };
}
