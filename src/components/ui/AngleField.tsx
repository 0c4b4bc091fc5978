import { ANGLE_RANGES, type AngleName, toggleSign } from '@/src/domain/validation/parseAngle';

import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

interface AngleFieldProps {
  angleName: AngleName;
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onEndEditing?(): void;
}

export function AngleField({
  angleName,
  value,
  error,
  onChangeText,
  onEndEditing,
}: AngleFieldProps) {
  const { label, min, max } = ANGLE_RANGES[angleName];
  const isSigned = min < 0;

  return (
    <TextField
      label={label}
      value={value}
      error={error}
      onChangeText={onChangeText}
      onEndEditing={onEndEditing}
      keyboardType="decimal-pad"
      selectTextOnFocus
      suffix={
        isSigned ? (
          <Touchable
            aria-label="Change sign"
            onPress={() => onChangeText(toggleSign(value))}
            className="min-w-12 items-center justify-center self-stretch border-l border-border px-2"
          >
            <Text weight="semibold" color="primary">
              +/−
            </Text>
          </Touchable>
        ) : (
          <Text variant="caption" color="secondary" className="pl-1 pr-3">
            {`${min}–${max}°`}
          </Text>
        )
      }
    />
  );
}
