import times from 'lodash/times';

import { createRandomGenerator } from '@/dev/samples/createRandomGenerator';

import { computeDistance } from '../drawing/points';
import { clusterPoints } from './clusterPoints';
import { getClusterZoom, selectVisibleClusters } from './visibleClusters';
import { computeScreenOffset, convertToWorld, getWorldSize } from './webMercator';

const random = createRandomGenerator(3);
const POINTS = times(3000, () => ({
  lat: random.sampleUniform(-2, 2),
  lon: random.sampleUniform(-2, 2),
}));

it('keeps a single point at its exact position', () => {
  const point = { lat: 45.1, lon: 15.2 };

  expect(clusterPoints([point], 3)).toEqual([{ ...point, points: [point] }]);
});

it('merges nearby points across a grid boundary', () => {
  expect(
    clusterPoints(
      [-1e-6, 1e-6].map((offset) => ({ lat: offset, lon: offset })),
      19,
    ),
  ).toHaveLength(1);
});

it.each([2, 8, 14])('puts every point in exactly one cluster at zoom %i', (zoom) => {
  const clusteredPoints = clusterPoints(POINTS, zoom).flatMap(({ points }) => points);

  expect([clusteredPoints.length, new Set(clusteredPoints).size]).toEqual([3000, 3000]);
});

it('keeps clusters at least 64 points apart', () => {
  const centers = clusterPoints(POINTS, 8).map(convertToWorld);

  const distances = centers.flatMap((a, index) =>
    centers.slice(0, index).map((b) => computeDistance(a, b)),
  );

  expect(Math.min(...distances) * getWorldSize(8)).toBeGreaterThanOrEqual(64);
});

it('selects every cluster on a large tablet’s screen within the marker limit', () => {
  const viewport = { width: 1260, height: 930 };
  const camera = { lat: 0, lon: 0, zoom: 10 };
  const clusters = clusterPoints(POINTS, getClusterZoom(camera.zoom, viewport));
  const onScreen = clusters.filter((cluster) => {
    const { x, y } = computeScreenOffset(
      convertToWorld(cluster),
      convertToWorld(camera),
      camera.zoom,
    );
    return Math.abs(x) <= viewport.width / 2 && Math.abs(y) <= viewport.height / 2;
  });

  const selected = selectVisibleClusters(clusters, camera, viewport);

  expect(selected).toEqual(expect.arrayContaining(onScreen));
  expect(selected.length).toBeLessThanOrEqual(150);
});
