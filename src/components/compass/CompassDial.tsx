import { useAtomValue } from 'jotai';
import { memo } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { compassAtoms } from '@/src/atoms/instrument';
import { computeDialPose, type DialPose } from '@/src/domain/capture/instrumentPose';
import type { Size } from '@/src/domain/drawing/points';
import { formatAzimuth } from '@/src/domain/format/formatAngles';
import type { MeasurementKind } from '@/src/domain/records/types';
import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { useTheme } from '@/src/hooks/useTheme';

import { CenteredLayer } from '../ui/CenteredLayer';
import { CenteredSvg } from '../ui/CenteredSvg';
import { Text } from '../ui/Text';
import { BubbleLevel } from './BubbleLevel';
import { DialCard } from './DialCard';
import { LineArrow } from './LineArrow';
import { StrikeSymbol } from './StrikeSymbol';
import { TiltArc } from './TiltArc';

const MAX_RADIUS = 250;
const MIN_FULL_HEIGHT = 290;
const DIMMED_OPACITY = 0.16;

/** In a short pane, the azimuth moves to the left of the dial and the tilt arc to its right. */
function computeDialLayout({ width, height }: Size) {
  const isCompact = height < MIN_FULL_HEIGHT;
  const radius = Math.floor(
    isCompact
      ? Math.min(height / 2 - 6, (width - 112) / 2.2)
      : Math.min((height - 26) / 2.46, width / 2.1, MAX_RADIUS),
  );
  return { isCompact, radius, centerY: height / 2 + (isCompact ? 2 : radius * 0.03) };
}

function AzimuthReadout({ isLarge }: { isLarge: boolean }) {
  const displayed = useAtomValue(compassAtoms.displayedReadingAtom);
  const pose = displayed && computeDialPose(displayed.reading, displayed.north.declinationApplied);

  return (
    <Text
      accessibilityHint="Azimuth"
      variant={isLarge ? 'readout' : 'title'}
      weight="semibold"
      color={pose ? 'text' : 'secondary'}
      maxFontSizeMultiplier={1}
      isNumeric
    >
      {pose ? `${formatAzimuth(pose.azimuthDeg)}°` : '– –'}
    </Text>
  );
}

interface CompassDialProps {
  pose: SharedValue<DialPose>;
  kind: MeasurementKind;
}

function SizedDial({ pose, kind, size }: CompassDialProps & { size: Size }) {
  const { palette } = useTheme();
  const hasReading = useAtomValue(compassAtoms.hasReadingAtom);
  const { isCompact, radius, centerY } = computeDialLayout(size);
  const innerRadius = radius * 0.62;

  return (
    <>
      <View
        aria-hidden
        className={`absolute inset-x-0 ${hasReading ? 'opacity-100' : 'opacity-40'}`}
        style={{ height: 2 * centerY }}
      >
        <TiltArc
          pose={pose}
          radius={radius * 1.09}
          startAngleDeg={isCompact ? 135 : 225}
          kind={kind}
        />
        <DialCard pose={pose} radius={radius} />
        <BubbleLevel pose={pose} radius={innerRadius} />
        <StrikeSymbol
          pose={pose}
          radius={innerRadius}
          opacity={kind === 'line' ? DIMMED_OPACITY : 1}
        />
        <LineArrow
          pose={pose}
          radius={innerRadius}
          opacity={kind === 'plane' ? DIMMED_OPACITY : 1}
          isEmphasized={kind === 'line'}
        />
        <CenteredLayer radius={radius * 0.06} style={{ transform: [{ translateY: -radius }] }}>
          <CenteredSvg radius={radius * 0.06}>
            <Path d="M-5-6H5L0 5Z" transform={`scale(${radius / 100})`} fill={palette.text} />
          </CenteredSvg>
        </CenteredLayer>
      </View>
      <View
        className={`absolute inset-x-0 top-0 ${isCompact ? 'items-start' : 'items-center justify-end pl-3'}`}
        style={isCompact ? undefined : { height: centerY - radius * 1.06 }}
      >
        <AzimuthReadout isLarge={radius > 170} />
      </View>
    </>
  );
}

/** Fills its parent. Only the azimuth text renders again as the device moves. */
export const CompassDial = memo(function CompassDial(props: CompassDialProps) {
  const [size, handleLayout] = useMeasuredSize();

  return (
    <View className="absolute inset-0 overflow-hidden" onLayout={handleLayout}>
      {size && <SizedDial {...props} size={size} />}
    </View>
  );
});
