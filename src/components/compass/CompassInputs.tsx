import { MEASUREMENT_KIND_LABELS } from '@/src/domain/format/formatRecord';
import type { MeasurementKind } from '@/src/domain/records/types';
import { useLayout } from '@/src/hooks/useLayout';
import { useUpdateSettings } from '@/src/hooks/useUpdateSettings';

import { Columns } from '../ui/Columns';
import { Icon } from '../ui/Icon';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

interface CompassInputsProps {
  kind: MeasurementKind;
  label: string;
  labelError: string | undefined;
  onChangeLabel(label: string): void;
}

export function CompassInputs({ kind, label, labelError, onChangeLabel }: CompassInputsProps) {
  const { isSideBySide, hasLargeReadouts } = useLayout();
  const updateSettings = useUpdateSettings();

  return (
    <Columns
      isStacked={isSideBySide && hasLargeReadouts}
      className={hasLargeReadouts ? 'gap-3' : 'gap-2'}
    >
      <SegmentedControl
        label="Measure type"
        options={MEASUREMENT_KIND_LABELS}
        value={kind}
        onChange={(measurementKind) => updateSettings({ measurementKind })}
      />
      <TextField
        label="Label"
        isLabelHidden
        placeholder="Label"
        value={label}
        error={labelError}
        onChangeText={onChangeLabel}
        prefix={label === '' && <Icon name="pricetag-outline" size={18} color="secondary" />}
        suffix={
          label !== '' && (
            <Touchable
              aria-label="Clear label"
              onPress={() => onChangeLabel('')}
              className="w-12 items-center justify-center self-stretch"
            >
              <Icon name="close-circle" color="secondary" />
            </Touchable>
          )
        }
      />
    </Columns>
  );
}
