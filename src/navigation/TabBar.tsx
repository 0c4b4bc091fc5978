import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { useIsKeyboardVisible } from '@/src/hooks/useIsKeyboardVisible';
import { useLayout } from '@/src/hooks/useLayout';

import type { TabName } from './routes';

const TAB_ICONS = {
  Compass: 'compass',
  Theodolite: 'telescope',
  Projects: 'folder',
  Stereonet: 'globe',
  Map: 'map',
} as const;

/** Bottom tabs in a narrow window, and a side rail in a wide one. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { hasRail } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible && !hasRail) return null;

  return (
    <View
      role="tablist"
      className={`border-border ${hasRail ? 'gap-2 border-r bg-background px-2' : 'flex-row border-t bg-surface'}`}
      style={
        hasRail
          ? { paddingTop: insets.top + 12, marginLeft: insets.left }
          : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }
      }
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[name as TabName];
        const color = isSelected ? 'primary' : 'secondary';

        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => {
              // On this event, the selected tab's stack returns to its first screen.
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              if (!isSelected) navigation.navigate(name);
            }}
            className={`items-center justify-center gap-1 ${hasRail ? 'h-[72px] w-[88px] rounded-control' : 'h-14 flex-1'} ${isSelected ? 'bg-surface' : 'bg-transparent'}`}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text variant="tab" weight="semibold" color={color} numberOfLines={1}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
