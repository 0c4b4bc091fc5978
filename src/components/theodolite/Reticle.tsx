import { useAtomValue } from 'jotai';
import range from 'lodash/range';
import { memo } from 'react';
import { View } from 'react-native';
import { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';

import { theodoliteAtoms } from '@/src/atoms/instrument';
import type { ReticlePose } from '@/src/domain/capture/instrumentPose';
import { createRadialLinesPath } from '@/src/domain/drawing/svgPath';
import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { useTheme } from '@/src/hooks/useTheme';

import { CenteredLayer } from '../ui/CenteredLayer';
import { CenteredSvg } from '../ui/CenteredSvg';
import { ScaleSegment, SEGMENT_SPAN_DEG } from './ScaleSegment';

const MAX_RADIUS = 300;
const HALF_FIELD_OF_VIEW_DEG = 25;
const CROSSHAIR_ANGLES_DEG = [0, 90, 180, 270];

interface ReticleProps {
  pose: SharedValue<ReticlePose>;
}

/** The scales and the horizon, which move and roll behind the fixed sight. */
function MovingScales({ pose, radius }: ReticleProps & { radius: number }) {
  const pointsPerDeg = radius / HALF_FIELD_OF_VIEW_DEG;
  const fontSize = Math.max(11, radius * 0.07);
  const bandHalfHeight = Math.round(fontSize * 2.4);

  const rollStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${pose.get().rollDeg}deg` }],
  }));
  const verticalStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: pose.get().verticalAngle * pointsPerDeg }],
  }));
  const horizontalStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -pose.get().horizontalAngle * pointsPerDeg }],
  }));

  function renderScale(axis: 'horizontal' | 'vertical', minDeg: number, maxDeg: number) {
    return range(minDeg, maxDeg, SEGMENT_SPAN_DEG).map((startDeg) => (
      <ScaleSegment
        key={startDeg}
        axis={axis}
        startDeg={startDeg}
        pointsPerDeg={pointsPerDeg}
        fontSize={fontSize}
      />
    ));
  }

  return (
    <CenteredLayer radius={radius} style={rollStyle}>
      <CenteredLayer radius={radius} style={verticalStyle}>
        {renderScale('vertical', -90, 91)}
      </CenteredLayer>
      <View className="absolute inset-y-0 left-1/2 -ml-[0.5px] w-px bg-secondary" />
      {/* The vertical scale passes behind this band, so the labels of the two never collide. */}
      <View
        className="absolute inset-x-0 top-1/2 justify-center border-y border-border bg-surface"
        style={{ height: 2 * bandHalfHeight, marginTop: -bandHalfHeight }}
      >
        <View className="h-px bg-secondary" />
      </View>
      <CenteredLayer radius={radius} style={verticalStyle}>
        <View
          className="absolute inset-x-0 top-1/2 border-t border-primary bg-primary/10"
          style={{ height: (90 + HALF_FIELD_OF_VIEW_DEG) * pointsPerDeg }}
        />
      </CenteredLayer>
      <CenteredLayer radius={radius} style={horizontalStyle}>
        {/* The scale repeats beyond 0° and 360°, so the wrap at north is not visible. */}
        {renderScale('horizontal', -SEGMENT_SPAN_DEG, 360 + SEGMENT_SPAN_DEG)}
      </CenteredLayer>
    </CenteredLayer>
  );
}

function FixedSight({ radius }: { radius: number }) {
  const { palette } = useTheme();

  return (
    <CenteredLayer radius={radius}>
      <CenteredSvg radius={radius}>
        <Circle r={radius - 4} fill="none" stroke={palette.surface} strokeWidth={8} />
        <Circle r={radius - 0.5} fill="none" stroke={palette.border} />
        <Circle r={radius - 8} fill="none" stroke={palette.text} strokeWidth={2} />
        <Path
          d={createRadialLinesPath(CROSSHAIR_ANGLES_DEG, radius - 18, radius - 2)}
          stroke={palette.primary}
          strokeWidth={3}
        />
        <Circle
          r={radius * 0.065}
          fill={palette.surface}
          stroke={palette.primary}
          strokeWidth={3}
        />
        <Circle r={3} fill={palette.primary} />
      </CenteredSvg>
    </CenteredLayer>
  );
}

/** Fills its parent, and does not render again as the device moves. */
export const Reticle = memo(function Reticle({ pose }: ReticleProps) {
  const [size, handleLayout] = useMeasuredSize();
  const hasReading = useAtomValue(theodoliteAtoms.hasReadingAtom);
  const radius = size && Math.floor(Math.min(size.width / 2, size.height / 2, MAX_RADIUS));

  return (
    <View
      aria-hidden
      className="absolute inset-0 items-center justify-center"
      onLayout={handleLayout}
    >
      {radius !== null && (
        <View
          className={`overflow-hidden rounded-full bg-surface ${hasReading ? 'opacity-100' : 'opacity-40'}`}
          style={{ width: 2 * radius, height: 2 * radius }}
        >
          <MovingScales pose={pose} radius={radius} />
          <FixedSight radius={radius} />
        </View>
      )}
    </View>
  );
});
