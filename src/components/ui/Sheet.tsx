import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/src/hooks/useLayout';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Pass false when the content scrolls itself. */
  isScrollable?: boolean;
}

/** Rises from the bottom on phones and is centred on tablets. It is open while it is mounted. */
export function Sheet({ title, onClose, isScrollable = true, children }: SheetProps) {
  const { hasTwoPanes } = useLayout();

  return (
    <Overlay
      label={title}
      position={hasTwoPanes ? 'center' : 'bottom'}
      maxWidth={hasTwoPanes ? 520 : 600}
      onClose={onClose}
    >
      <View className="flex-row items-center gap-2 py-2 pl-5 pr-2">
        <Text role="heading" variant="heading" weight="bold" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        <IconButton
          icon="close"
          label="Close"
          variant="plain"
          color="secondary"
          onPress={onClose}
        />
      </View>
      {isScrollable ? (
        <ScrollArea className="shrink grow-0" contentClassName="gap-4 px-4 pb-4">
          {children}
        </ScrollArea>
      ) : (
        <View className="shrink px-4 pb-4">{children}</View>
      )}
    </Overlay>
  );
}
