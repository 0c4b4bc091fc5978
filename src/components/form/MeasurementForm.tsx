import type { ReactNode } from 'react';

import { LINE_NOTATION_LABEL } from '@/src/domain/format/formatAngles';
import { MEASUREMENT_KIND_LABELS } from '@/src/domain/format/formatRecord';
import {
  isRakeInput,
  type MeasurementFormValues,
  synchronizeLineFields,
} from '@/src/domain/forms/measurementForm';
import { getFieldProps, type RecordForm } from '@/src/hooks/useRecordForm';

import { AngleField } from '../ui/AngleField';
import { Columns } from '../ui/Columns';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';
import { MisfitNotice } from './MisfitNotice';
import { RecordFormLayout, type RecordFormLayoutProps } from './RecordFormLayout';

interface SectionProps {
  form: RecordForm<MeasurementFormValues>;
}

function PlaneSection({ form }: SectionProps) {
  const { planeNotation } = form.values;

  return (
    <Section
      title={planeNotation === 'strike' ? 'Plane (right-hand rule)' : 'Plane'}
      color="primary"
    >
      <Columns>
        <AngleField angleName={planeNotation} {...getFieldProps(form, 'planeAzimuth')} />
        <AngleField angleName="dip" {...getFieldProps(form, 'dip')} />
      </Columns>
    </Section>
  );
}

function LineSection({ form }: SectionProps) {
  const { values, updateValues } = form;

  return (
    <Section title="Line" color="line">
      {values.kind === 'both' && (
        <SegmentedControl
          label="Enter the line as"
          options={{ trend: LINE_NOTATION_LABEL, rake: 'Rake from strike' }}
          value={values.lineNotation}
          onChange={(lineNotation) =>
            updateValues({ ...synchronizeLineFields(values), lineNotation })
          }
        />
      )}
      {isRakeInput(values) ? (
        <AngleField angleName="rake" {...getFieldProps(form, 'rake')} />
      ) : (
        <Columns>
          <AngleField angleName="trend" {...getFieldProps(form, 'trend')} />
          <AngleField angleName="plunge" {...getFieldProps(form, 'plunge')} />
        </Columns>
      )}
    </Section>
  );
}

interface MeasurementFormProps extends RecordFormLayoutProps<MeasurementFormValues> {
  /** Shown above the angles, whose meaning depends on it. */
  northField?: ReactNode;
}

export function MeasurementForm({ form, northField, children }: MeasurementFormProps) {
  const { values, updateValues } = form;

  const fields = (
    <>
      <SegmentedControl
        label="Record type"
        options={MEASUREMENT_KIND_LABELS}
        value={values.kind}
        onChange={(kind) =>
          updateValues({ ...synchronizeLineFields(values), kind, lineNotation: 'trend', rake: '' })
        }
      />
      {northField}
      {values.kind !== 'line' && <PlaneSection form={form} />}
      {values.kind !== 'plane' && <LineSection form={form} />}
      <TextField label="Label" {...getFieldProps(form, 'label')} />
      <TextField label="Notes" multiline autoCorrect {...getFieldProps(form, 'notes')} />
    </>
  );

  return (
    <RecordFormLayout form={form} fields={fields} notice={<MisfitNotice form={form} />}>
      {children}
    </RecordFormLayout>
  );
}
