import { type ComponentType, useState } from 'react';

import { applyEdit, type EditableFields } from '@/src/domain/forms/applyEdit';
import type { FormResult } from '@/src/domain/forms/formResult';
import type { FieldRecord, ProjectSummary } from '@/src/domain/records/types';
import { useConfirmation } from '@/src/hooks/useConfirmation';
import { useRecordForm } from '@/src/hooks/useRecordForm';
import { useRepository } from '@/src/hooks/useRepository';
import { useToast } from '@/src/hooks/useToast';

import { Button } from '../ui/Button';
import { ProjectField } from './ProjectField';
import { RecordDetails } from './RecordDetails';
import type { RecordFormLayoutProps } from './RecordFormLayout';

interface RecordEditorProps<Values> {
  record: FieldRecord;
  projects: ProjectSummary[];
  Form: ComponentType<RecordFormLayoutProps<Values>>;
  initialValues: Values;
  parseValues(values: Values): FormResult<Values, EditableFields>;
}

/** Edits, moves and deletes a stored record of either type. */
export function RecordEditor<Values>({
  record,
  projects,
  Form,
  initialValues,
  parseValues,
}: RecordEditorProps<Values>) {
  const repository = useRepository();
  const requestConfirmation = useConfirmation();
  const { showToast, runWithErrorToast } = useToast();
  const [original] = useState(record);
  const [chosenProjectId, setChosenProjectId] = useState<string>();
  const destination = projects.find(({ id }) => id === chosenProjectId && id !== record.projectId);
  const projectId = destination?.id ?? record.projectId;

  async function saveFields(fields: EditableFields): Promise<void> {
    const edit = { original, fields, projectId, editedAt: new Date() };
    await repository.updateRecord(record.id, (storedRecord) => applyEdit(storedRecord, edit));
    showToast({ tone: 'success', message: destination ? `Moved to ${destination.name}` : 'Saved' });
  }

  const form = useRecordForm({
    initialValues,
    parseValues,
    saveFields,
    hasOtherChanges: destination !== undefined,
  });

  async function deleteRecord(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this record?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await runWithErrorToast('Couldn’t delete the record.', async () => {
      await repository.deleteRecord(record.id);
      showToast({ tone: 'info', message: 'Record deleted' });
    });
  }

  return (
    <Form form={form}>
      <ProjectField projects={projects} projectId={projectId} onChange={setChosenProjectId} />
      <RecordDetails record={original} />
      <Button
        label="Delete record"
        icon="trash-outline"
        variant="dangerOutlined"
        onPress={deleteRecord}
      />
    </Form>
  );
}
