import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface HintCardProps extends PropsWithChildren {
  icon?: IconName;
  message: string;
}

/** Takes the space of a record summary while there is none, so that a selection moves nothing. */
export function HintCard({ icon, message, children }: HintCardProps) {
  return (
    <View className="min-h-[123px] items-center justify-center gap-2 rounded-card border border-dashed border-secondary/40 px-4 py-2">
      {icon && <Icon name={icon} size={26} color="secondary" />}
      <Text variant="label" color="secondary" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
