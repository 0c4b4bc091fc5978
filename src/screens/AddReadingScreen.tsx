import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { currentFixAtom } from '@/src/atoms/location';
import { settingsAtom } from '@/src/atoms/settings';
import { MeasurementForm } from '@/src/components/form/MeasurementForm';
import { Card } from '@/src/components/ui/Card';
import { Screen } from '@/src/components/ui/Screen';
import { Section } from '@/src/components/ui/Section';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { formatRecordAngles, formatRecordLocation } from '@/src/domain/format/formatRecord';
import { createManualDraft } from '@/src/domain/forms/createManualDraft';
import {
  createMeasurementFormValues,
  type MeasurementFields,
  parseMeasurementForm,
} from '@/src/domain/forms/measurementForm';
import { NORTH_REF_LABELS } from '@/src/domain/north/northReference';
import { createRecordLocation } from '@/src/domain/records/recordFields';
import { useRecordForm } from '@/src/hooks/useRecordForm';
import { useRepository } from '@/src/hooks/useRepository';
import { useToast } from '@/src/hooks/useToast';
import type { ScreenProps } from '@/src/navigation/routes';
import { StackHeader } from '@/src/navigation/StackHeader';

export function AddReadingScreen({ route }: ScreenProps<'AddReading'>) {
  const repository = useRepository();
  const { showToast } = useToast();
  const settings = useAtomValue(settingsAtom);
  const currentFix = useAtomValue(currentFixAtom);
  const [northRef, setNorthRef] = useState(settings.northRef);
  const [isLocationAttached, setIsLocationAttached] = useState(true);
  const { measurementKind, planeNotation, locationFormat } = settings;

  async function saveFields(fields: MeasurementFields): Promise<void> {
    const fix = isLocationAttached ? currentFix : null;
    const draft = createManualDraft(fields, { northRef, fix, capturedAt: new Date() });
    await repository.addRecord(draft, route.params.projectId);
    showToast({ tone: 'success', message: `Saved ${formatRecordAngles(draft, planeNotation)}` });
  }

  const form = useRecordForm({
    initialValues: createMeasurementFormValues({ kind: measurementKind }, planeNotation),
    parseValues: parseMeasurementForm,
    saveFields,
  });

  return (
    <Screen header={<StackHeader title="Add reading" />}>
      <MeasurementForm
        form={form}
        northField={
          <Section title="Your compass reads from">
            <SegmentedControl
              label="North reference"
              options={NORTH_REF_LABELS}
              value={northRef}
              onChange={setNorthRef}
            />
          </Section>
        }
      >
        <Card>
          <SwitchRow
            icon="location-outline"
            title="Attach current location"
            description={formatRecordLocation(createRecordLocation(currentFix), locationFormat)}
            value={isLocationAttached}
            onChange={setIsLocationAttached}
          />
        </Card>
      </MeasurementForm>
    </Screen>
  );
}
