import sortBy from 'lodash/sortBy';

import type { Coordinates } from '../coordinates/types';
import type { Size } from '../drawing/points';
import { fitCamera, type MapCamera, MAX_ZOOM } from './camera';
import { CLUSTER_DISTANCE, clusterPoints } from './clusterPoints';
import { computeScreenOffset, convertToWorld } from './webMercator';

/** Native maps slow down with more custom markers than this. */
const MAX_MARKER_COUNT = 150;
/** Markers exist a little beyond the viewport, so that a pan reveals them already drawn. */
const MAX_EDGE_RATIO = 1.6;
const ZOOM_STEP = 0.25;

/**
 * Returns the zoom to cluster at. It changes in steps, so panning never clusters again, and it is
 * lower in a viewport that would otherwise hold more than MAX_MARKER_COUNT clusters.
 */
export function getClusterZoom(zoom: number, { width, height }: Size): number {
  const cellCount = (width * height) / CLUSTER_DISTANCE ** 2;
  const zoomReduction = Math.max(0, Math.log2(cellCount / MAX_MARKER_COUNT) / 2);
  return Math.floor(Math.min(zoom, MAX_ZOOM) / ZOOM_STEP) * ZOOM_STEP - zoomReduction;
}

export function selectVisibleClusters<Item extends Coordinates>(
  clusters: readonly Item[],
  camera: MapCamera,
  { width, height }: Size,
): Item[] {
  const center = convertToWorld(camera);

  /** Returns 0 at the centre of the viewport and 1 on its edge. */
  function computeEdgeRatio(cluster: Item): number {
    const { x, y } = computeScreenOffset(convertToWorld(cluster), center, camera.zoom);
    return 2 * Math.max(Math.abs(x) / width, Math.abs(y) / height);
  }

  const nearbyClusters = clusters.filter((cluster) => computeEdgeRatio(cluster) <= MAX_EDGE_RATIO);
  const nearest = new Set(sortBy(nearbyClusters, computeEdgeRatio).slice(0, MAX_MARKER_COUNT));
  // The input order is kept, because reordering removes and inserts native markers.
  return nearbyClusters.filter((cluster) => nearest.has(cluster));
}

/** Returns the camera that zooms in on a cluster, or null when no zoom separates its points. */
export function getExpansionCamera(
  points: readonly Coordinates[],
  camera: MapCamera,
  viewport: Size,
): MapCamera | null {
  const isSeparable =
    camera.zoom < MAX_ZOOM && clusterPoints(points, getClusterZoom(MAX_ZOOM, viewport)).length > 1;
  if (!isSeparable) return null;

  const fittedCamera = fitCamera(points, viewport);
  return {
    ...fittedCamera,
    zoom: Math.min(MAX_ZOOM, Math.max(fittedCamera.zoom, camera.zoom + 1)),
  };
}
