import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card>
      {/* The negative margin hides the first divider under the card's border. */}
      <View className="-mt-px">
        {Children.map(
          children,
          (child) => child && <View className="border-t border-border">{child}</View>,
        )}
      </View>
    </Card>
  );
}
