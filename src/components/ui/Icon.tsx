import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

import type { ColorName } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { palette } = useTheme();
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
