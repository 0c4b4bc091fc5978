import { View } from 'react-native';

import { formatCount } from '@/src/domain/format/formatCount';

import { Icon } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface MapNoticesProps {
  isOffline: boolean;
  isEmpty: boolean;
  omittedCount: number;
}

export function MapNotices({ isOffline, isEmpty, omittedCount }: MapNoticesProps) {
  return (
    <View pointerEvents="none" className="max-w-[420px] flex-1 gap-2 overflow-hidden">
      {isOffline && (
        <Notice
          color="warning"
          graphic={<Icon name="cloud-offline-outline" color="warning" />}
          title="Map tiles unavailable offline"
        />
      )}
      {isEmpty && (
        <Notice
          color="text"
          graphic={<IconBadge icon="map-outline" />}
          title="Nothing on the map yet"
          message="Readings with a location appear here."
        />
      )}
      {omittedCount > 0 && (
        <View className="self-center rounded-control border border-border bg-surface px-3 py-1">
          <Text variant="caption" weight="medium" color="secondary">
            {`${formatCount(omittedCount, 'record')} with no location not shown`}
          </Text>
        </View>
      )}
    </View>
  );
}
