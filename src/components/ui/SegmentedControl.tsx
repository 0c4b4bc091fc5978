import { View } from 'react-native';

import { useLayout } from '@/src/hooks/useLayout';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** The text of each option, in display order. */
  options: Record<NoInfer<Value>, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { hasLargeText } = useLayout();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-control bg-secondary/10 ${hasLargeText ? 'flex-wrap' : 'flex-nowrap'}`}
    >
      {(Object.keys(options) as Value[]).map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            className="min-h-12 grow p-[3px]"
          >
            <View
              className={`grow items-center justify-center rounded-[11px] border p-1 ${isSelected ? 'border-primary bg-surface' : 'border-transparent'}`}
            >
              <Text
                variant="label"
                weight="semibold"
                color={isSelected ? 'primary' : 'secondary'}
                isNumeric
              >
                {options[option]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
