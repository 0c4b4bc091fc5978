import type { ColorName } from '@/src/constants/theme';
import type { FormattedAngle } from '@/src/domain/format/formatRecord';

export const ANGLE_COLORS: Record<FormattedAngle['type'], ColorName> = {
  plane: 'primary',
  line: 'line',
  sight: 'text',
};
