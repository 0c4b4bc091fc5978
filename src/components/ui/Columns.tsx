import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/src/hooks/useLayout';

interface ColumnsProps extends PropsWithChildren {
  isStacked?: boolean;
  className?: string;
}

/** Equal columns, which stack at large text sizes. The children stay mounted when that changes. */
export function Columns({ isStacked = false, className = 'gap-3', children }: ColumnsProps) {
  const isRow = !useLayout().hasLargeText && !isStacked;

  return (
    <View className={`${isRow ? 'flex-row' : 'flex-col'} ${className}`}>
      {Children.map(
        children,
        (child) => child && <View className={isRow ? 'flex-1' : 'flex-none'}>{child}</View>,
      )}
    </View>
  );
}
