import type { Tile } from '@/src/domain/map/tiles';
import { TILE_SIZE } from '@/src/domain/map/webMercator';

const CONTOUR_INTERVAL = 0.16;
const WATER_LEVEL = -1.12;
const TREE_LINE = 0.16;

const WATER_COLOR = [176, 211, 223, 255];
const FOREST_COLOR = [205, 225, 184, 255];
const GROUND_COLOR = [240, 236, 222, 255];
const CONTOUR_COLOR = [200, 190, 160, 255];

/** Returns a smooth height of about -1.7 to 1.7. */
function computeHeight(x: number, y: number): number {
  return (
    Math.sin(x + 0.9 * Math.sin(0.8 * y)) * 0.9 +
    Math.sin(1.3 * y - 0.5 * x) * 0.6 +
    Math.sin(3.1 * x + 2.3 * y) * 0.16
  );
}

function getColor(level: number): number[] {
  const height = level * CONTOUR_INTERVAL;
  if (height < WATER_LEVEL) return WATER_COLOR;
  return height < TREE_LINE ? FOREST_COLOR : GROUND_COLOR;
}

/** Draws invented hills with contours, as a background for judging the symbols. */
export async function drawTerrainTile({ x, y, z }: Tile): Promise<Uint8Array> {
  // The hills keep their position for three zoom levels, and then repeat at a smaller scale.
  const scale = 4 / 2 ** (z % 3) / TILE_SIZE;
  const image = new ImageData(TILE_SIZE, TILE_SIZE);

  function computeRowLevels(row: number): Int8Array {
    return new Int8Array(TILE_SIZE + 1).map((_, column) =>
      Math.floor(
        computeHeight((x * TILE_SIZE + column) * scale, (y * TILE_SIZE + row) * scale) /
          CONTOUR_INTERVAL,
      ),
    );
  }

  let levels = computeRowLevels(0);
  for (let row = 0; row < TILE_SIZE; row++) {
    const nextLevels = computeRowLevels(row + 1);
    for (let column = 0; column < TILE_SIZE; column++) {
      const level = levels[column];
      const color = getColor(level);
      const isContour =
        color !== WATER_COLOR && (level !== levels[column + 1] || level !== nextLevels[column]);
      image.data.set(isContour ? CONTOUR_COLOR : color, 4 * (row * TILE_SIZE + column));
    }
    levels = nextLevels;
  }

  const canvas = Object.assign(document.createElement('canvas'), {
    width: TILE_SIZE,
    height: TILE_SIZE,
  });
  canvas.getContext('2d', { willReadFrequently: true })?.putImageData(image, 0, 0);
  return new Uint8Array(await (await fetch(canvas.toDataURL())).arrayBuffer());
}
