import { View } from 'react-native';

import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
}

/** A read-only label and value. */
export function DetailRow({ label, value }: DetailRowProps) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4 px-4 py-3">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <Text variant="label" weight="medium" isNumeric className="shrink">
        {value}
      </Text>
    </View>
  );
}
