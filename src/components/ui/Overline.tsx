import type { ColorName } from '@/src/constants/theme';

import { Text } from './Text';

interface OverlineProps {
  children: string;
  color?: ColorName;
  role?: 'heading';
}

/** The small upper-case caption above a value or a section. */
export function Overline({ children, color = 'secondary', role }: OverlineProps) {
  return (
    <Text
      role={role}
      variant="caption"
      weight="semibold"
      color={color}
      className="uppercase tracking-[0.5px]"
    >
      {children}
    </Text>
  );
}
