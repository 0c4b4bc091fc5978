import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/src/constants/theme';

import { Overline } from './Overline';

interface SectionProps extends PropsWithChildren {
  title: string;
  color?: ColorName;
}

export function Section({ title, color, children }: SectionProps) {
  return (
    <View className="gap-2">
      <Overline role="heading" color={color}>
        {title}
      </Overline>
      {children}
    </View>
  );
}
