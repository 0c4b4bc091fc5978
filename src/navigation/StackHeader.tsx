import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';

interface StackHeaderProps extends PropsWithChildren {
  title: string;
}

/** The header of a pushed screen, with the screen's actions as children. */
export function StackHeader({ title, children }: StackHeaderProps) {
  const navigation = useNavigation();

  return (
    <>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <Text role="heading" variant="heading" weight="bold" numberOfLines={1} className="flex-1">
        {title}
      </Text>
      {children}
    </>
  );
}
