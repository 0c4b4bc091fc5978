import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { type ColorName, TEXT_VARIANTS } from '@/src/constants/theme';
import { useLayout } from '@/src/hooks/useLayout';

import { Columns } from '../ui/Columns';
import { Overline } from '../ui/Overline';
import { Text } from '../ui/Text';

export interface Readout {
  value: string;
  description: string;
}

interface ReadoutCardProps {
  label: string;
  color?: ColorName;
  /** Null until the sensors give a reading. */
  readout: Readout | null;
  /** The value is shown, but will not be saved. */
  isDimmed?: boolean;
}

export function ReadoutCard({ label, color, readout, isDimmed = false }: ReadoutCardProps) {
  const { hasLargeReadouts, fontScale } = useLayout();
  const { value, description } = readout ?? { value: '– –', description: 'No reading' };
  const numberVariant = hasLargeReadouts ? 'display' : 'readout';
  const wordVariant = hasLargeReadouts ? 'readout' : 'title';
  const { lineHeight, maxScale } = TEXT_VARIANTS[numberVariant];
  const isWord = /^[A-Z]/.test(value);

  return (
    <View
      accessible
      className={`grow justify-center rounded-card border border-border ${hasLargeReadouts ? 'py-3 pl-5' : 'py-2 pl-3.5'} ${isDimmed ? 'bg-background' : 'bg-surface'}`}
    >
      <Overline color={isDimmed ? 'secondary' : color}>{label}</Overline>
      {/* "Horizontal" needs a smaller font than a number, and must not change the height. */}
      <View
        className="justify-center"
        style={{ minHeight: lineHeight * Math.min(fontScale, maxScale) }}
      >
        <Text
          variant={isWord ? wordVariant : numberVariant}
          weight={isDimmed ? 'regular' : 'bold'}
          color={isDimmed || !readout ? 'secondary' : 'text'}
          isNumeric
          numberOfLines={1}

          className="tracking-[-0.5px]"
        >
          {value}
        </Text>
      </View>
      <Text
        variant={hasLargeReadouts ? 'label' : 'caption'}
        color="secondary"
        isNumeric
        numberOfLines={1}
      >
        {isDimmed ? 'Won’t be saved' : description}
      </Text>
    </View>
  );
}

export function ReadoutGroup({ children }: PropsWithChildren) {
  const { hasLargeReadouts } = useLayout();

  return (
    <Columns isStacked={hasLargeReadouts} className={hasLargeReadouts ? 'gap-3' : 'gap-2'}>
      {children}
    </Columns>
  );
}
