import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const BORDER_CLASSES = {
  text: 'border-border',
  primary: 'border-primary',
  warning: 'border-warning',
  danger: 'border-danger',
};

interface NoticeProps {
  color: keyof typeof BORDER_CLASSES;
  graphic: ReactNode;
  title: string;
  message?: string;
  actions?: ReactNode;
}

/** A banner that stays for as long as its condition holds. */
export function Notice({ color, graphic, title, message, actions }: NoticeProps) {
  return (
    <View
      role="alert"
      aria-live="polite"
      className={`min-h-12 flex-row items-center gap-3 rounded-control border bg-surface py-1.5 pl-3 pr-1.5 ${BORDER_CLASSES[color]}`}
    >
      {graphic}
      <View className="flex-1 py-1">
        <Text variant="label" weight="semibold" color={color}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color="secondary">
            {message}
          </Text>
        )}
      </View>
      {actions && <View className="flex-row items-center">{actions}</View>}
    </View>
  );
}
