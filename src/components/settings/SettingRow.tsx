import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from '../ui/ListRow';

/** A list row with its controls below it. */
export function SettingRow({ children, ...rowProps }: PropsWithChildren<ListRowProps>) {
  return (
    <>
      <ListRow {...rowProps} />
      <View className="gap-3 px-4 pb-4">{children}</View>
    </>
  );
}
