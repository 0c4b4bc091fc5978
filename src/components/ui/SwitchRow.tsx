import { View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'description'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch: the system control alone is too small a target for gloves. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View
          className={`w-[52px] rounded-full p-1 ${value ? 'items-end bg-primary' : 'items-start bg-secondary/70'}`}
        >
          <View className="h-6 w-6 rounded-full bg-surface" />
        </View>
      }
    />
  );
}
