import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { activeProjectNameAtom } from '@/src/atoms/project';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';

/** The header of a tab's first screen: the active project, and the screen's actions as children. */
export function TabHeader({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const activeProjectName = useAtomValue(activeProjectNameAtom);
  const title = activeProjectName ?? 'No project';

  return (
    <>
      <View className="flex-1 flex-row">
        <Touchable
          aria-label={`${title}, change project`}
          onPress={() => navigation.navigate('ProjectPicker')}
          className="min-h-12 shrink flex-row items-center gap-2 rounded-full border border-border bg-surface px-4"
        >
          <Icon name={activeProjectName ? 'folder' : 'folder-outline'} size={18} color="primary" />
          <Text variant="header" weight="semibold" numberOfLines={1} className="shrink">
            {title}
          </Text>
          <Icon name="chevron-down" size={16} color="secondary" />
        </Touchable>
      </View>
      {children && <View className="flex-row gap-2">{children}</View>}
    </>
  );
}
