import type { ShotFormValues } from '@/src/domain/forms/shotForm';
import { getFieldProps } from '@/src/hooks/useRecordForm';

import { AngleField } from '../ui/AngleField';
import { Columns } from '../ui/Columns';
import { TextField } from '../ui/TextField';
import { RecordFormLayout, type RecordFormLayoutProps } from './RecordFormLayout';

export function ShotForm({ form, children }: RecordFormLayoutProps<ShotFormValues>) {
  const fields = (
    <>
      <Columns>
        <TextField label="Station" {...getFieldProps(form, 'station')} />
        <TextField label="Target" {...getFieldProps(form, 'target')} />
      </Columns>
      <Columns>
        <AngleField angleName="horizontalAngle" {...getFieldProps(form, 'horizontalAngle')} />
        <AngleField angleName="verticalAngle" {...getFieldProps(form, 'verticalAngle')} />
      </Columns>
      <TextField label="Notes" multiline autoCorrect {...getFieldProps(form, 'notes')} />
    </>
  );

  return (
    <RecordFormLayout form={form} fields={fields}>
      {children}
    </RecordFormLayout>
  );
}
