import { type GestureResponderEvent, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Size } from '@/src/domain/drawing/points';
import { formatCount } from '@/src/domain/format/formatCount';
import type { NetTouch } from '@/src/domain/stereonet/findRecordsNear';
import type { PlottedMeasurement } from '@/src/domain/stereonet/unifyNorthReference';
import type { NetFigure } from '@/src/hooks/stereonet/useNetFigure';
import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';

import { Text } from '../ui/Text';
import { fitNet, NetDrawing } from './NetDrawing';
import { NetHighlight } from './NetHighlight';

const TOUCH_RADIUS = 22;

interface InteractiveNetProps {
  figure: NetFigure;
  selectedItem: PlottedMeasurement | null;
  onTouch(touch: NetTouch): void;
}

function SizedNet({ figure, selectedItem, onTouch, size }: InteractiveNetProps & { size: Size }) {
  const { plot, layers, statistics } = figure;
  const placement = fitNet(size.width, size.height);

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    onTouch({
      x: (nativeEvent.locationX - placement.x) / placement.radius,
      y: (placement.y - nativeEvent.locationY) / placement.radius,
      radius: TOUCH_RADIUS / placement.radius,
    });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Stereonet of ${formatCount(plot.planes.length, 'plane')} and ${formatCount(plot.lines.length, 'line')}`}
      // locationX and locationY are relative to the touched view, so children must not be targets.
      pointerEvents="box-only"
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
      className="absolute inset-0"
    >
      <Svg {...size}>
        <NetDrawing
          {...placement}
          plot={plot}
          layers={layers}
          statistics={statistics}
          lineWidth={1}
        />
      </Svg>
      {/* A second SVG, because Android redraws all of an SVG when any part of it changes. */}
      {selectedItem && (
        <View className="absolute inset-0">
          <Svg {...size}>
            <NetHighlight angles={selectedItem.angles} layers={layers} placement={placement} />
          </Svg>
        </View>
      )}
    </View>
  );
}

/** The net with its caption. It fills the space that its siblings leave. */
export function InteractiveNet(props: InteractiveNetProps) {
  const [size, handleLayout] = useMeasuredSize();

  return (
    <View className="grow gap-1">
      <View className="min-h-52 grow" onLayout={handleLayout}>
        {size && <SizedNet {...props} size={size} />}
      </View>
      <Text variant="caption" color="secondary" className="text-center">
        {props.figure.captionLines.join('\n')}
      </Text>
    </View>
  );
}
