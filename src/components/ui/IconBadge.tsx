import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TINT_CLASSES, type Tone } from './tones';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconBadge({ icon, tone = 'primary', size = 40 }: IconBadgeProps) {
  return (
    <View
      className={`items-center justify-center rounded-full ${TINT_CLASSES[tone]}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} color={tone} size={size / 2} />
    </View>
  );
}
