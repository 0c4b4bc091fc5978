import { type ReactNode, useContext, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { TEXT_VARIANTS } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { FocusedFieldContext } from './ScrollArea';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Gives the label to screen readers only, where `prefix` or the placeholder names the field. */
  isLabelHidden?: boolean;
  error?: string;
  prefix?: ReactNode;
  suffix?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  prefix,
  suffix,
  ...inputProps
}: TextFieldProps) {
  const { palette, colorScheme } = useTheme();
  const reportFocusedField = useContext(FocusedFieldContext);
  const container = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    reportFocusedField?.(hasFocus ? container.current : null);
  }

  return (
    <View ref={container} className="gap-1">
      {!isLabelHidden && (
        <Text variant="label" weight="medium" color="secondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center rounded-control border bg-surface ${error ? 'border-danger' : validBorderClass}`}
      >
        {prefix && <View className="-mr-1 pl-3">{prefix}</View>}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          placeholderTextColor={palette.secondary}
          cursorColor={palette.primary}
          maxFontSizeMultiplier={TEXT_VARIANTS.subheading.maxScale}
          autoCorrect={false}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          // A line height would misalign single-line text on iOS, so `text-input` has none.
          className={`w-0 grow pl-3 font-inter-medium text-input text-text outline-none ${suffix ? '' : 'pr-3'} ${inputProps.multiline ? 'min-h-[72px] py-3' : 'min-h-[46px] py-1'}`}
          {...inputProps}
        />
        {suffix}
      </View>
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="label" weight="medium" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}
