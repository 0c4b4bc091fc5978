import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  accessory?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  icon,
  title,
  description,
  tone,
  accessory,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const content = (
    <View className="min-h-16 flex-row items-center gap-3 px-4 py-3">
      <IconBadge icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="label" color="secondary">
            {description}
          </Text>
        )}
      </View>
      {accessory}
    </View>
  );
  if (!onPress) return content;

  return (
    <Touchable onPress={() => onPress()} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}
