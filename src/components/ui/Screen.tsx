import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/src/hooks/useLayout';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
}

/** Applies the safe-area insets that the tab bar or the rail does not. */
export function Screen({ header, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { hasRail, hasTwoPanes } = useLayout();

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: hasRail ? insets.bottom : 0,
        paddingLeft: hasRail ? 0 : insets.left,
      }}
    >
      {header && (
        <View className={`flex-row items-center gap-3 px-4 ${hasTwoPanes ? 'py-3' : 'pb-2 pt-1'}`}>
          {header}
        </View>
      )}
      {children}
    </View>
  );
}
