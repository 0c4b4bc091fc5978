import type { ColorName } from '@/src/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_CLASSES = {
  outlined: 'border border-border bg-surface',
  filled: 'bg-primary',
  plain: '',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = variant === 'filled' ? 'onPrimary' : 'text',
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full ${VARIANT_CLASSES[variant]}`}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
