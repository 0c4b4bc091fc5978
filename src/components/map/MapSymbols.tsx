import truncate from 'lodash/truncate';
import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { PALETTES } from '@/src/constants/theme';
import { formatInteger } from '@/src/domain/format/formatCount';
import { getTrueAngles, isStation, type MapItem } from '@/src/domain/map/mapItems';
import { createSymbolParts, type SymbolPart } from '@/src/domain/map/symbolGeometry';
import { hasLine } from '@/src/domain/records/recordFields';

import { CenteredSvg } from '../ui/CenteredSvg';
import { SvgLabel } from '../ui/SvgLabel';

/** Map tiles are light in both themes. */
const PALETTE = PALETTES.light;
const HALO_COLOR = PALETTE.surface;
const PART_COLORS: Record<SymbolPart['type'], string> = { plane: PALETTE.text, line: PALETTE.line };
const LABEL_PROPS = { fontSize: 12, weight: 'bold', haloColor: HALO_COLOR } as const;

export const CLUSTER_RADIUS = 30;
export const POSITION_RADIUS = 11;
export const ACCURACY_COLOR = `${PALETTE.position}26`;

export function getItemRadius(item: MapItem): number {
  if (isStation(item)) return 44;
  return hasLine(item) ? 56 : 28;
}

function MeasurementShape({ parts }: { parts: SymbolPart[] }) {
  const outline = parts.map(({ strokePath, fillPath = '' }) => strokePath + fillPath).join('');

  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d={outline} fill="none" stroke={HALO_COLOR} strokeWidth={5} />
      {parts.map(({ type, strokePath, fillPath, label }) => (
        <G key={type}>
          <Path
            testID={`symbol-${type}`}
            d={strokePath}
            fill="none"
            stroke={PART_COLORS[type]}
            strokeWidth={2}
          />
          {fillPath !== undefined && <Path d={fillPath} fill={PART_COLORS[type]} />}
          {label && <SvgLabel {...label} {...LABEL_PROPS} color={PART_COLORS[type]} />}
        </G>
      ))}
    </G>
  );
}

function StationShape({ name }: { name: string }) {
  return (
    <>
      <Circle r={8.5} fill={HALO_COLOR} />
      <Circle r={5.5} fill="none" stroke={PALETTE.text} strokeWidth={2.5} />
      <SvgLabel
        x={0}
        y={17}
        text={truncate(name, { length: 11, omission: '…' })}
        {...LABEL_PROPS}
        color={PALETTE.text}
      />
    </>
  );
}

interface ItemSymbolProps {
  item: MapItem;
  isSelected: boolean;
}

export const ItemSymbol = memo(function ItemSymbol({ item, isSelected }: ItemSymbolProps) {
  return (
    <CenteredSvg radius={getItemRadius(item)}>
      {isSelected && (
        <Circle r={26.5} fill={ACCURACY_COLOR} stroke={PALETTE.position} strokeWidth={2} />
      )}
      {isStation(item) ? (
        <StationShape name={item.name} />
      ) : (
        <MeasurementShape parts={createSymbolParts(getTrueAngles(item))} />
      )}
    </CenteredSvg>
  );
});

interface ClusterSymbolProps {
  count: number;
  isSelected: boolean;
}

export const ClusterSymbol = memo(function ClusterSymbol({
  count,
  isSelected,
}: ClusterSymbolProps) {
  const text = count < 10_000 ? formatInteger(count) : `${Math.round(count / 1000)}k`;
  const radius = 14 + 2 * text.length;
  const color = isSelected ? PALETTE.position : PALETTE.primary;

  return (
    <CenteredSvg radius={CLUSTER_RADIUS}>
      <Circle r={radius + 5} fill={color} fillOpacity={0.25} />
      <Circle r={radius} fill={color} stroke={HALO_COLOR} strokeWidth={1.5} />
      <SvgLabel x={0} y={0} text={text} fontSize={13} weight="bold" color={PALETTE.onPrimary} />
    </CenteredSvg>
  );
});

export function PositionSymbol() {
  return (
    <CenteredSvg radius={POSITION_RADIUS}>
      <Circle r={8.5} fill={PALETTE.position} stroke={HALO_COLOR} strokeWidth={3} />
    </CenteredSvg>
  );
}
