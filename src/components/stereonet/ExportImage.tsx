import { useAtomValue } from 'jotai';
import sumBy from 'lodash/sumBy';
import { useRef } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { planeNotationAtom } from '@/src/atoms/settings';
import { PALETTES } from '@/src/constants/theme';
import type { Point } from '@/src/domain/drawing/points';
import { formatInteger } from '@/src/domain/format/formatCount';
import { formatStatistics } from '@/src/domain/statistics/formatStatistics';
import { getLayerCount } from '@/src/domain/stereonet/createNetPlot';
import { IMAGE_SIZE_PX } from '@/src/hooks/stereonet/useImageExport';
import type { NetFigure } from '@/src/hooks/stereonet/useNetFigure';
import { ColorSchemeContext } from '@/src/hooks/useTheme';

import { SvgLabel } from '../ui/SvgLabel';
import { LAYERS, LegendSymbol, type LegendSymbolProps } from './LegendSymbol';
import { fitNet, NetDrawing } from './NetDrawing';

// Lengths are pixels of the image.
const MARGIN = 96;
const CONTENT_WIDTH = IMAGE_SIZE_PX - 2 * MARGIN;
const NET_TOP = 170;
const CAPTION_LINE_HEIGHT = 48;
const LEGEND_ROW_HEIGHT = 80;
const STATISTICS_ROW_HEIGHT = 116;

const { text: TEXT_COLOR, secondary: CAPTION_COLOR, surface: BACKGROUND_COLOR } = PALETTES.light;

/** SVG text does not wrap, so the size follows a generous estimate of the title's width. */
function computeTitleFontSize(title: string): number {
  const widthEm = sumBy(Array.from(title), (character) =>
    /[a-ln-vx-z\d ]/.test(character) ? 0.62 : 1.05,
  );
  return Math.min(68, CONTENT_WIDTH / widthEm);
}

interface LegendEntryProps extends Point, LegendSymbolProps {
  title: string;
  detail?: string;
}

function LegendEntry({ x, y, name, title, detail }: LegendEntryProps) {
  const labelProps = { x: x + 60, anchor: 'start' } as const;

  return (
    <>
      <G transform={`translate(${x + 20} ${y}) scale(3)`}>
        <LegendSymbol name={name} />
      </G>
      <SvgLabel {...labelProps} y={y} text={title} fontSize={detail ? 31 : 38} color={TEXT_COLOR} />
      {detail !== undefined && (
        <SvgLabel
          {...labelProps}
          y={y + 44}
          text={detail}
          fontSize={28}
          weight="regular"
          color={CAPTION_COLOR}
        />
      )}
    </>
  );
}

interface ExportImageProps {
  figure: NetFigure;
  title: string;
}

function ImageContent({ figure: { captionLines, ...drawing }, title }: ExportImageProps) {
  const notation = useAtomValue(planeNotationAtom);
  const visibleLayers = LAYERS.filter(({ name }) => drawing.layers[name]);
  const statistics = drawing.statistics ? formatStatistics(drawing.statistics, notation) : [];

  const captionY = IMAGE_SIZE_PX - 32 - captionLines.length * CAPTION_LINE_HEIGHT;
  const statisticsY = captionY - (drawing.statistics ? STATISTICS_ROW_HEIGHT : 0);
  const legendY = statisticsY - LEGEND_ROW_HEIGHT;
  const columnWidth = drawing.statistics ? CONTENT_WIDTH / 3 : 480;
  const legendX = drawing.statistics
    ? MARGIN
    : (IMAGE_SIZE_PX - (visibleLayers.length - 0.3) * columnWidth) / 2;
  const centerX = IMAGE_SIZE_PX / 2;

  return (
    <>
      <Rect width={IMAGE_SIZE_PX} height={IMAGE_SIZE_PX} fill={BACKGROUND_COLOR} />
      <SvgLabel
        x={centerX}
        y={MARGIN}
        text={title}
        fontSize={computeTitleFontSize(title)}
        weight="bold"
        color={TEXT_COLOR}
      />
      <NetDrawing
        {...drawing}
        {...fitNet(IMAGE_SIZE_PX, legendY - NET_TOP - 56, NET_TOP)}
        lineWidth={2.8}
      />
      {visibleLayers.map(({ name, label }, index) => (
        <LegendEntry
          key={name}
          name={name}
          x={legendX + index * columnWidth}
          y={legendY}
          title={`${label} (N = ${formatInteger(getLayerCount(drawing.plot, name))})`}
        />
      ))}
      {statistics.map(
        ({ name, title: statisticTitle, orientation, notationLabel, detail }, index) => (
          <LegendEntry
            key={name}
            name={name}
            x={legendX + index * columnWidth}
            y={statisticsY}
            title={`${statisticTitle}: ${orientation ? `${orientation} ${notationLabel.toLowerCase()}` : 'none'}`}
            detail={detail}
          />
        ),
      )}
      {captionLines.map((line, index) => (
        <SvgLabel
          key={line}
          x={centerX}
          y={captionY + index * CAPTION_LINE_HEIGHT}
          text={line}
          fontSize={34}
          weight="regular"
          color={CAPTION_COLOR}
        />
      ))}
    </>
  );
}

/**
 * The view that is rasterised for the PNG. Mount it behind opaque content. Its size in points gives
 * exactly IMAGE_SIZE_PX pixels: Android would blur a smaller view, and 2048 points exhausts memory.
 */
export function ExportImage({
  onReady,
  ...contentProps
}: ExportImageProps & { onReady(view: View): void }) {
  const view = useRef<View>(null);
  const size = IMAGE_SIZE_PX / PixelRatio.get();

  return (
    <View
      ref={view}
      testID="export-image"
      aria-hidden
      collapsable={false}
      onLayout={() => view.current && onReady(view.current)}
      style={{ position: 'absolute', width: size, height: size, backgroundColor: BACKGROUND_COLOR }}
    >
      <ColorSchemeContext value="light">
        <Svg width={size} height={size} viewBox={`0 0 ${IMAGE_SIZE_PX} ${IMAGE_SIZE_PX}`}>
          <ImageContent {...contentProps} />
        </Svg>
      </ColorSchemeContext>
    </View>
  );
}
