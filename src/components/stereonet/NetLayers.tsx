import clamp from 'lodash/clamp';
import once from 'lodash/once';
import range from 'lodash/range';
import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { createRadialLinesPath } from '@/src/domain/drawing/svgPath';
import type { LayerName, LayerVisibility, NetPlot } from '@/src/domain/stereonet/createNetPlot';
import { createGridPath, NET_RADIUS } from '@/src/domain/stereonet/netPaths';
import { useTheme } from '@/src/hooks/useTheme';

const getGridPath = once(createGridPath);

const TICKS_PATH = [
  createRadialLinesPath(range(0, 360, 10), NET_RADIUS, NET_RADIUS * 1.022),
  createRadialLinesPath(range(0, 360, 90), NET_RADIUS, NET_RADIUS * 1.05),
  createRadialLinesPath(range(0, 360, 90), 0, NET_RADIUS * 0.025),
].join('');

interface NetLayersProps {
  plot: NetPlot;
  layers: LayerVisibility;
  /** The width of a thin line, in SVG units. */
  lineWidth: number;
}

/** The grid, the rim and the data. Memoised, so that a highlight does not render it again. */
export const NetLayers = memo(function NetLayers({ plot, layers, lineWidth }: NetLayersProps) {
  const { palette } = useTheme();
  // Many great circles are fainter and thinner: their density stays legible, and lines of at most
  // one pixel rasterise much faster.
  const sparseness = 1 / Math.sqrt(plot.greatCircleItems.size);

  function renderPaths(layerName: LayerName) {
    return plot.paths[layerName].map((path, index) => <Path key={index} d={path} />);
  }

  function renderSymbols(layerName: LayerName, color: string) {
    return (
      <>
        <G fill="none" stroke={palette.surface} strokeWidth={plot.symbolRadius / 2.5}>
          {renderPaths(layerName)}
        </G>
        <G testID={`net-${layerName}`} fill={color}>
          {renderPaths(layerName)}
        </G>
      </>
    );
  }

  return (
    <>
      <Circle r={NET_RADIUS} fill={palette.surface} />
      <Path d={getGridPath()} fill="none" stroke={palette.border} strokeWidth={lineWidth * 0.8} />
      <G fill="none" stroke={palette.text}>
        <Path d={TICKS_PATH} strokeWidth={lineWidth} />
        <Circle r={NET_RADIUS + lineWidth} strokeWidth={lineWidth * 1.6} />
      </G>
      {layers.planes && (
        <G
          testID="net-planes"
          fill="none"
          stroke={palette.primary}
          strokeOpacity={clamp(4 * sparseness, 0.22, 0.8)}
          strokeWidth={lineWidth * clamp(8 * sparseness, 0.35, 1.4)}
        >
          {renderPaths('planes')}
        </G>
      )}
      {layers.poles && renderSymbols('poles', palette.text)}
      {layers.lines && renderSymbols('lines', palette.line)}
    </>
  );
});
