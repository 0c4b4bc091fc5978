import { createApproximateMatchers } from '@/test/helpers/angleAssertions';

import { fitCamera, getDefaultCamera, revealPoint } from './camera';
import { getTileKey, listVisibleTiles } from './tiles';

const VIEWPORT = { width: 416, height: 512 };

it('fits a project across the antimeridian', () => {
  const points = [179.5, -179.09375].map((lon) => ({ lat: -17, lon }));

  expect(fitCamera(points, VIEWPORT)).toEqual(
    createApproximateMatchers({ lat: -17, lon: -179.797, zoom: 8 }),
  );
});

it('fits a record at the pole with finite values', () => {
  expect(fitCamera([{ lat: -90, lon: 0 }], VIEWPORT)).toEqual(
    createApproximateMatchers({ lat: -85.051, lon: 0, zoom: 16 }),
  );
});

it('shows the world without records or a position', () => {
  expect(getDefaultCamera([], null, VIEWPORT)).toEqual({ lat: 0, lon: 0, zoom: 1 });
});

it('pans only as far as is needed to reveal a point', () => {
  const camera = revealPoint({ lat: 0, lon: 0, zoom: 0 }, { lat: 0, lon: 90 }, { x: 32, y: 0 });

  expect(camera).toEqual(createApproximateMatchers({ lat: 0, lon: 45, zoom: 0 }));
});

it('lists the tiles on both sides of the antimeridian', () => {
  expect(listVisibleTiles({ lat: 0, lon: -180, zoom: 3 }, VIEWPORT).map(getTileKey)).toEqual([
    '3/7/3',
    '3/0/3',
    '3/7/4',
    '3/0/4',
  ]);
});
