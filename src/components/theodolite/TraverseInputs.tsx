import { View } from 'react-native';

import type { TraverseFields } from '@/src/hooks/capture/useTraverseFields';

import { Columns } from '../ui/Columns';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface TraverseInputsProps {
  fields: TraverseFields;
}

export function TraverseInputs({ fields }: TraverseInputsProps) {
  const { values, errors, setValues } = fields;

  function renderField(name: keyof typeof values, label: string) {
    return (
      <TextField
        label={label}
        isLabelHidden
        prefix={
          <Text variant="caption" color="secondary" aria-hidden>
            {label}
          </Text>
        }
        value={values[name]}
        error={errors[name]}
        onChangeText={(text) => setValues({ ...values, [name]: text })}
        selectTextOnFocus
      />
    );
  }

  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <Columns className="gap-2">
          {renderField('station', 'Station')}
          {renderField('target', 'Target')}
        </Columns>
      </View>
      <IconButton
        icon="footsteps-outline"
        label="Next station"
        color="primary"
        isDisabled={values.target.trim() === ''}
        onPress={fields.advanceStation}
      />
    </View>
  );
}
