import { formatRecordCount } from '@/src/domain/format/formatProject';
import type { Project, ProjectSummary } from '@/src/domain/records/types';

import { useConfirmation } from './useConfirmation';
import { useRepository } from './useRepository';
import { useToast } from './useToast';

export function useProjectActions() {
  const repository = useRepository();
  const requestConfirmation = useConfirmation();
  const { runWithErrorToast } = useToast();

  function activateProject(project: Project): Promise<boolean> {
    return runWithErrorToast('Couldn’t switch project. Storage may be full.', () =>
      repository.setActiveProject(project.id),
    );
  }

  async function deleteProject(project: ProjectSummary): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${project.name}”?`,
      message: `The project and its ${formatRecordCount(project)} will be deleted. This can’t be undone.`,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await runWithErrorToast('Couldn’t delete the project. Nothing was removed.', () =>
      repository.deleteProject(project.id),
    );
  }

  return { activateProject, deleteProject };
}
