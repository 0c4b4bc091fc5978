import {
  applyRake,
  getFormMisfit,
  getFormRake,
  type MeasurementFormValues,
} from '@/src/domain/forms/measurementForm';
import type { RecordForm } from '@/src/hooks/useRecordForm';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';

interface MisfitNoticeProps {
  form: RecordForm<MeasurementFormValues>;
}

export function MisfitNotice({ form }: MisfitNoticeProps) {
  const misfitDeg = getFormMisfit(form.values);
  if (misfitDeg === null) return null;
  const originalRakeDeg = getFormRake(form.initialValues);

  return (
    <Notice
      color="warning"
      graphic={<Icon name="warning" color="warning" />}
      title={`The line is ${Math.round(misfitDeg)}° off its plane`}
      actions={
        originalRakeDeg !== null && (
          <Button
            label={`Keep rake ${Math.round(originalRakeDeg)}°`}
            variant="tinted"
            onPress={() => form.updateValues(applyRake(form.values, originalRakeDeg))}
          />
        )
      }
    />
  );
}
