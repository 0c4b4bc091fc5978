import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { View } from 'react-native';

import { planeNotationAtom } from '@/src/atoms/settings';
import type { Size } from '@/src/domain/drawing/points';
import { fitCamera, revealPoint } from '@/src/domain/map/camera';
import { clusterPoints } from '@/src/domain/map/clusterPoints';
import { createMapItems, type MapItem } from '@/src/domain/map/mapItems';
import {
  getClusterZoom,
  getExpansionCamera,
  selectVisibleClusters,
} from '@/src/domain/map/visibleClusters';
import type { ProjectRecords } from '@/src/domain/records/types';
import { useFocusedFix } from '@/src/hooks/map/useFocusedFix';
import { useMapCamera } from '@/src/hooks/map/useMapCamera';
import { useMapSelection } from '@/src/hooks/map/useMapSelection';
import { useTileLayer } from '@/src/hooks/map/useTileLayer';
import { useLayout } from '@/src/hooks/useLayout';
import { useServices } from '@/src/hooks/useServices';

import {
  countClusterRecords,
  createAccuracyCircle,
  createClusterMarker,
  createPositionMarker,
} from './createMarkers';
import { MapControls } from './MapControls';
import { MapNotices } from './MapNotices';
import { ScaleAndAttribution } from './ScaleAndAttribution';
import { SelectionPanel } from './SelectionPanel';

// The distances from the map's edge within which the selection panel can cover a symbol.
const SIDE_PANEL_CLEARANCE = 420;
const BOTTOM_PANEL_CLEARANCE = 340;

interface MapCanvasProps {
  records: ProjectRecords;
  size: Size;
}

/** The map surface with its markers, notices and controls. */
export function MapCanvas({ records, size }: MapCanvasProps) {
  const { hasTwoColumns } = useLayout();
  const { MapSurface } = useServices();
  const notation = useAtomValue(planeNotationAtom);
  const fix = useFocusedFix();
  const { items, omittedCount } = useMemo(() => createMapItems(records), [records]);
  const selection = useMapSelection(items);
  const { camera, requestedCamera, moveCamera, handleCameraChange } = useMapCamera(
    items,
    fix,
    size,
  );
  const tileLayer = useTileLayer(camera, size);
  const clusterZoom = getClusterZoom(camera.zoom, size);
  const clusters = useMemo(
    () => clusterPoints(items, clusterZoom).map(countClusterRecords),
    [clusterZoom, items],
  );
  const visibleClusters = useMemo(
    () => selectVisibleClusters(clusters, camera, size),
    [camera, clusters, size],
  );

  function openCluster(points: MapItem[]): void {
    const expansionCamera = getExpansionCamera(points, camera, size);
    if (expansionCamera) return moveCamera(expansionCamera);

    selection.selectItems(points);
    const maxOffset = hasTwoColumns
      ? { x: size.width / 2 - SIDE_PANEL_CLEARANCE, y: Infinity }
      : { x: Infinity, y: size.height / 2 - BOTTOM_PANEL_CLEARANCE };
    const pannedCamera = revealPoint(camera, points[0], maxOffset);
    if (pannedCamera) moveCamera(pannedCamera);
  }

  const markers = visibleClusters.map((cluster) => ({
    ...createClusterMarker(cluster, selection.itemIds, notation),
    onPress: () => openCluster(cluster.points),
  }));

  const hasSelection = selection.records.length > 0;
  const hasBottomPanel = hasSelection && !hasTwoColumns;
  const panel = hasSelection && (
    <SelectionPanel selection={selection} isSidePanel={hasTwoColumns} />
  );

  return (
    <>
      <MapSurface
        size={size}
        requestedCamera={requestedCamera}
        tileLayer={tileLayer}
        markers={fix ? [createPositionMarker(fix), ...markers] : markers}
        accuracyCircle={fix && createAccuracyCircle(fix)}
        onCameraChange={handleCameraChange}
        onBackgroundPress={() => selection.selectItems([])}
      />
      <View pointerEvents="box-none" className="absolute inset-0 gap-2 p-3">
        <View
          pointerEvents="box-none"
          className={`flex-row justify-center gap-3 ${hasBottomPanel ? 'shrink-0' : 'shrink'}`}
        >
          <MapNotices
            isOffline={tileLayer.hasFailure}
            isEmpty={items.length === 0}
            omittedCount={omittedCount}
          />
          {hasTwoColumns && panel && (
            <View pointerEvents="box-none" className="ml-auto w-[350px]">
              {panel}
            </View>
          )}
        </View>
        <View pointerEvents="box-none" className="grow flex-row items-end justify-between gap-2">
          <ScaleAndAttribution camera={camera} />
          <MapControls
            camera={camera}
            isRow={hasBottomPanel}
            canFit={items.length > 0}
            onFit={() => moveCamera(fitCamera(items, size))}
            onMove={moveCamera}
          />
        </View>
        {hasBottomPanel && panel}
      </View>
    </>
  );
}
