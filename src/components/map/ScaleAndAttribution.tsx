import { View } from 'react-native';

import { formatDistance } from '@/src/domain/coordinates/formatLocation';
import type { MapCamera } from '@/src/domain/map/camera';
import { computeScaleBar } from '@/src/domain/map/scaleBar';
import { useServices } from '@/src/hooks/useServices';

import { Text } from '../ui/Text';

interface ScaleAndAttributionProps {
  camera: MapCamera;
}

export function ScaleAndAttribution({ camera }: ScaleAndAttributionProps) {
  const { tileSource } = useServices();
  const { distanceM, width } = computeScaleBar(camera);

  return (
    <View pointerEvents="none" className="shrink rounded-lg bg-surface/90 px-2 py-1">
      <Text variant="tab" weight="semibold" isNumeric className="-mb-1 pl-1.5">
        {formatDistance(distanceM)}
      </Text>
      <View className="mb-0.5 h-2 border-x-2 border-b-2 border-text" style={{ width }} />
      <Text variant="tab">{tileSource.attribution}</Text>
    </View>
  );
}
