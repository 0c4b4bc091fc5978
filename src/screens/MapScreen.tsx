import { useAtomValue } from 'jotai';
import { View } from 'react-native';

import { activeProjectIdAtom } from '@/src/atoms/project';
import { MapCanvas } from '@/src/components/map/MapCanvas';
import { QueryBoundary } from '@/src/components/ui/QueryBoundary';
import { Screen } from '@/src/components/ui/Screen';
import { useLayout } from '@/src/hooks/useLayout';
import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { useRecords } from '@/src/hooks/useRecords';
import { TabHeader } from '@/src/navigation/TabHeader';

export function MapScreen() {
  const { hasTwoPanes } = useLayout();
  const [size, handleLayout] = useMeasuredSize();
  const query = useRecords(useAtomValue(activeProjectIdAtom));

  return (
    <Screen header={<TabHeader />}>
      <View
        className={`flex-1 overflow-hidden border-border ${hasTwoPanes ? 'mx-4 mb-4 rounded-card border' : 'border-t'}`}
      >
        <View className="flex-1" onLayout={handleLayout}>
          <QueryBoundary query={query} subject="records">
            {(records) => size && <MapCanvas records={records} size={size} />}
          </QueryBoundary>
        </View>
      </View>
    </Screen>
  );
}
