import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { MeasurementKind } from '@/src/domain/records/types';
import { useTheme } from '@/src/hooks/useTheme';

export type DrawingSubject = MeasurementKind | 'overhang';

/** Maps the bed's own coordinates (x along strike, y down-dip) onto the drawn slab. */
const BED_TRANSFORM = 'matrix(0.95 -0.2 0.52 0.72 62 44)';

function SlabDrawing({ kind }: { kind: MeasurementKind }) {
  const { palette } = useTheme();

  return (
    <>
      <Path d="M6 28L44 80V92L6 66Z" fill={palette.secondary} fillOpacity={0.55} />
      <Path d="M44 80L118 64V76L44 92Z" fill={palette.secondary} fillOpacity={0.4} />
      <Path d="M6 28L80 12L118 64L44 80Z" fill={palette.secondary} fillOpacity={0.2} />
      <G transform={`${BED_TRANSFORM} rotate(${kind === 'plane' ? 0 : 48})`}>
        {kind !== 'plane' && (
          <Path
            d="M-21-22V24M-29-12V16M22-20V26M30-12V16M-6 31V40M6 31V42M-5-31V-38M6-31V-38"
            stroke={palette.secondary}
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        )}
        <Rect
          x={-14}
          y={-27}
          width={28}
          height={54}
          rx={5}
          fill={palette.surface}
          stroke={palette.text}
          strokeWidth={2.4}
        />
        {kind !== 'plane' && <Path d="M-1.4-20H1.4V11H6L0 22L-6 11H-1.4Z" fill={palette.line} />}
      </G>
      {kind !== 'line' && (
        <Path
          d="M-11-3H11M0-3V7"
          transform={BED_TRANSFORM}
          stroke={palette.primary}
          strokeWidth={3.4}
          strokeLinecap="round"
        />
      )}
    </>
  );
}

function OverhangDrawing() {
  const { palette } = useTheme();

  return (
    <>
      <Path d="M6 10H118V22L30 66V92H6Z" fill={palette.secondary} fillOpacity={0.3} />
      <Path
        d="M6 62L110 10M6 46L78 10M6 30L46 10M6 78L30 66"
        stroke={palette.secondary}
        strokeOpacity={0.6}
      />
      <G transform="translate(76 43) rotate(-26.6)">
        <Rect
          x={-26}
          y={1}
          width={52}
          height={7}
          rx={3}
          fill={palette.surface}
          stroke={palette.text}
          strokeWidth={2.2}
        />
        <Circle cy={17} r={2} fill={palette.primary} />
        <Path
          d="M-7 22Q0 28 7 22M-13 28Q0 39 13 28"
          fill="none"
          stroke={palette.primary}
          strokeWidth={2.4}
          strokeLinecap="round"
        />
      </G>
    </>
  );
}

interface MeasuringDrawingProps {
  subject: DrawingSubject;
}

export function MeasuringDrawing({ subject }: MeasuringDrawingProps) {
  return (
    <Svg width={116} height={94} viewBox="0 0 124 100">
      {subject === 'overhang' ? <OverhangDrawing /> : <SlabDrawing kind={subject} />}
    </Svg>
  );
}
