import { View } from 'react-native';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface HandsFreeNoticeProps {
  countdownSec: number;
  onCancel(): void;
}

export function HandsFreeNotice({ countdownSec, onCancel }: HandsFreeNoticeProps) {
  const isPositioning = countdownSec > 0;

  return (
    <Notice
      color="primary"
      graphic={
        <View className="h-11 w-11 items-center justify-center rounded-full bg-primary">
          {isPositioning ? (
            <Text variant="heading" weight="bold" color="onPrimary">
              {countdownSec}
            </Text>
          ) : (
            <Icon name="hand-left" size={22} color="onPrimary" />
          )}
        </View>
      }
      title="Hands-free is on"
      message={isPositioning ? 'Place the device on the rock.' : 'Hold still until it buzzes.'}
      actions={<Button label="Cancel" variant="tinted" onPress={onCancel} />}
    />
  );
}
