import { useAtomValue } from 'jotai';
import { View } from 'react-native';

import { currentFixAtom, locationStateAtom } from '@/src/atoms/location';
import { LOCAL_ZOOM, type MapCamera } from '@/src/domain/map/camera';
import { useToast } from '@/src/hooks/useToast';

import { LOCATION_STATE_TEXTS } from '../location/locationStates';
import { IconButton } from '../ui/IconButton';

interface MapControlsProps {
  camera: MapCamera;
  isRow: boolean;
  canFit: boolean;
  onFit(): void;
  onMove(camera: MapCamera): void;
}

export function MapControls({ camera, isRow, canFit, onFit, onMove }: MapControlsProps) {
  const fix = useAtomValue(currentFixAtom);
  const locationState = useAtomValue(locationStateAtom);
  const { showToast } = useToast();

  function showPosition(): void {
    if (fix) {
      onMove({ ...fix, zoom: Math.max(camera.zoom, LOCAL_ZOOM) });
    } else if (locationState !== 'ready') {
      showToast({ tone: 'info', message: LOCATION_STATE_TEXTS[locationState].title });
    }
  }

  function changeZoom(step: number): void {
    onMove({ ...camera, zoom: Math.round(camera.zoom) + step });
  }

  return (
    <View
      className={`rounded-3xl border border-border bg-surface ${isRow ? 'flex-row' : 'flex-col'}`}
    >
      <IconButton icon="add" label="Zoom in" variant="plain" onPress={() => changeZoom(1)} />
      <IconButton icon="remove" label="Zoom out" variant="plain" onPress={() => changeZoom(-1)} />
      <View className={`bg-border ${isRow ? 'my-2 w-px' : 'mx-2 h-px'}`} />
      <IconButton
        icon="scan-outline"
        label="Fit to data"
        variant="plain"
        isDisabled={!canFit}
        onPress={onFit}
      />
      <IconButton
        icon={fix ? 'navigate' : 'navigate-outline'}
        label="My position"
        variant="plain"
        color={fix ? 'position' : 'secondary'}
        onPress={showPosition}
      />
    </View>
  );
}
