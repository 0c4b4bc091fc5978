import { useState } from 'react';

import type { Project } from '@/src/domain/records/types';
import { parseText } from '@/src/domain/validation/parseText';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { useRepository } from '@/src/hooks/useRepository';
import { DuplicateProjectNameError } from '@/src/services/database/projectQueries';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface ProjectNameFormProps {
  /** The project to rename. Without it, a project is created. */
  project?: Project;
  onSaved(): void;
}

/** The text state is inside the sheet's portal, which passes props on one render late. */
function ProjectNameForm({ project, onSaved }: ProjectNameFormProps) {
  const repository = useRepository();
  const [text, setText] = useState(project?.name ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();

  const [saveName] = useExclusiveAction(async () => {
    const name = parseText(text, 'projectName');
    if (name.error !== undefined) return setErrorMessage(name.error);
    try {
      if (project) await repository.renameProject(project.id, name.value);
      else await repository.createProject(name.value);
      onSaved();
    } catch (error) {
      setErrorMessage(
        error instanceof DuplicateProjectNameError
          ? `A project named “${error.existingName}” already exists`
          : 'Couldn’t save the project. Storage may be full.',
      );
    }
  });

  return (
    <>
      <TextField
        label="Project name"
        placeholder="A pit, a face or a field area"
        value={text}
        error={errorMessage}
        onChangeText={(newText) => {
          setText(newText);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={() => saveName()}
        autoFocus
      />
      <Button label={project ? 'Rename' : 'Create project'} onPress={saveName} />
    </>
  );
}

export function ProjectNameSheet({
  onClose,
  ...formProps
}: ProjectNameFormProps & { onClose(): void }) {
  return (
    <Sheet title={formProps.project ? 'Rename project' : 'New project'} onClose={onClose}>
      <ProjectNameForm {...formProps} />
    </Sheet>
  );
}
