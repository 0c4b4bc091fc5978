import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface NoProjectsStateProps {
  onCreate(): void;
}

export function NoProjectsState({ onCreate }: NoProjectsStateProps) {
  return (
    <EmptyState
      icon="folder-open-outline"
      title="No projects yet"
      message="Name one now, or just capture and Dipmark starts “Project 1” for you."
    >
      <Button label="New project" icon="add" onPress={onCreate} />
    </EmptyState>
  );
}
