import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { classes: 'bg-primary', color: 'onPrimary' },
  tinted: { classes: 'bg-primary/10', color: 'primary' },
  outlined: { classes: 'border border-border bg-surface', color: 'primary' },
  neutral: { classes: 'border border-border bg-surface', color: 'text' },
  danger: { classes: 'bg-danger', color: 'onPrimary' },
  dangerOutlined: { classes: 'border border-border bg-surface', color: 'danger' },
} satisfies Record<string, { classes: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps) {
  const { palette } = useTheme();
  const { classes, color } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-control px-3.5 py-2 ${classes} ${className}`}
    >
      {isBusy && <ActivityIndicator color={palette[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <Text weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
