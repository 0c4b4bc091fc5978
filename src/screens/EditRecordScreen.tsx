import { useAtomValue } from 'jotai';
import { useCallback } from 'react';

import { planeNotationAtom } from '@/src/atoms/settings';
import { MeasurementForm } from '@/src/components/form/MeasurementForm';
import { RecordEditor } from '@/src/components/form/RecordEditor';
import { ShotForm } from '@/src/components/form/ShotForm';
import { QueryBoundary } from '@/src/components/ui/QueryBoundary';
import { Screen } from '@/src/components/ui/Screen';
import {
  createMeasurementFormValues,
  parseMeasurementForm,
} from '@/src/domain/forms/measurementForm';
import { createShotFormValues, parseShotForm } from '@/src/domain/forms/shotForm';
import { isMeasurement } from '@/src/domain/records/recordFields';
import type { FieldRecord, ProjectSummary } from '@/src/domain/records/types';
import { useCloseWhenDeleted } from '@/src/hooks/useCloseWhenDeleted';
import { useRepositoryQuery } from '@/src/hooks/useRepositoryQuery';
import type { ScreenProps } from '@/src/navigation/routes';
import { StackHeader } from '@/src/navigation/StackHeader';

export function EditRecordScreen({ route }: ScreenProps<'EditRecord'>) {
  const { recordId } = route.params;
  const notation = useAtomValue(planeNotationAtom);
  const query = useRepositoryQuery(
    useCallback(
      async (repository) => ({
        record: await repository.getRecord(recordId),
        projects: await repository.listProjects(),
      }),
      [recordId],
    ),
  );
  useCloseWhenDeleted(query.data?.record === null);

  function renderEditor(record: FieldRecord, projects: ProjectSummary[]) {
    return isMeasurement(record) ? (
      <RecordEditor
        key={record.id}
        record={record}
        projects={projects}
        Form={MeasurementForm}
        initialValues={createMeasurementFormValues(record, notation)}
        parseValues={parseMeasurementForm}
      />
    ) : (
      <RecordEditor
        key={record.id}
        record={record}
        projects={projects}
        Form={ShotForm}
        initialValues={createShotFormValues(record)}
        parseValues={parseShotForm}
      />
    );
  }

  return (
    <Screen header={<StackHeader title="Edit record" />}>
      <QueryBoundary query={query} subject="record">
        {({ record, projects }) => record && renderEditor(record, projects)}
      </QueryBoundary>
    </Screen>
  );
}
