import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { View } from 'react-native';

import { currentFixAtom, locationStateAtom } from '@/src/atoms/location';
import { locationFormatAtom } from '@/src/atoms/settings';
import { formatAccuracy, formatLocation } from '@/src/domain/coordinates/formatLocation';
import { createRecordLocation } from '@/src/domain/records/recordFields';
import { useLayout } from '@/src/hooks/useLayout';
import { useOpenLocationSettings } from '@/src/hooks/useOpenLocationSettings';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LocationSheet } from './LocationSheet';
import { LOCATION_STATE_TEXTS } from './locationStates';

export function LocationRow() {
  const fix = useAtomValue(currentFixAtom);
  const state = useAtomValue(locationStateAtom);
  const locationFormat = useAtomValue(locationFormatAtom);
  const openSettings = useOpenLocationSettings();
  const { hasLargeText } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const location = createRecordLocation(fix);

  return (
    <Card className={hasLargeText ? 'flex-col' : 'flex-row'}>
      <Touchable
        accessibilityHint="Shows location details"
        onPress={() => setIsSheetOpen(true)}
        className="min-h-12 shrink grow flex-row items-center gap-2 px-3 py-1"
      >
        <Icon name={fix ? 'location' : 'location-outline'} color={fix ? 'position' : 'secondary'} />
        <View className="shrink grow">
          <View
            className={hasLargeText ? 'flex-col' : 'flex-row items-center justify-between gap-2'}
          >
            <Text variant="label" weight="medium" isNumeric className="shrink">
              {formatLocation(location, locationFormat)}
            </Text>
            {location.accuracyM !== null && (
              <Text
                variant="caption"
                weight="medium"
                color="secondary"
                isNumeric
                className="shrink-0"
              >
                {formatAccuracy(location.accuracyM)}
              </Text>
            )}
          </View>
          {state !== 'ready' && (
            <Text variant="caption" color={state === 'searching' ? 'secondary' : 'warning'}>
              {LOCATION_STATE_TEXTS[state].title}
            </Text>
          )}
        </View>
      </Touchable>
      {!fix && openSettings && (
        <Touchable onPress={openSettings} className="min-h-12 justify-center px-3">
          <Text variant="label" weight="semibold" color="primary">
            Open settings
          </Text>
        </Touchable>
      )}
      {isSheetOpen && <LocationSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
