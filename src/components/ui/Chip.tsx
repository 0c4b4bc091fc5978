import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, type Tone } from './tones';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = 'secondary', icon }: ChipProps) {
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2 py-1.5 ${TINT_CLASSES[tone]}`}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="chip" weight="semibold" color={tone} isNumeric>
        {label}
      </Text>
    </View>
  );
}
