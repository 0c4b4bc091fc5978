import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';
import type { Tone } from './tones';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}

/** Fills its parent with an icon, a sentence, and the next actions as children. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <ScrollArea contentClassName="items-center justify-center p-6">
      <View className="w-full max-w-[290px] items-center gap-2">
        <IconBadge icon={icon} tone={tone} size={72} />
        <Text variant="subheading" weight="semibold" className="mt-2 text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondary" className="text-center">
            {message}
          </Text>
        )}
        <View className="mt-3 flex-row flex-wrap justify-center gap-3">{children}</View>
      </View>
    </ScrollArea>
  );
}
