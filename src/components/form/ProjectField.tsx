import { useState } from 'react';

import type { ProjectSummary } from '@/src/domain/records/types';

import { ProjectChoiceList } from '../projects/ProjectChoiceList';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface ProjectFieldProps {
  projects: ProjectSummary[];
  projectId: string;
  onChange(projectId: string): void;
}

export function ProjectField({ projects, projectId, onChange }: ProjectFieldProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canMove = projects.length > 1;

  return (
    <Card>
      <ListRow
        icon="folder-outline"
        title={projects.find(({ id }) => id === projectId)?.name ?? ''}
        description={canMove ? 'Move to another project' : 'Your only project'}
        accessory={canMove && <Icon name="chevron-forward" color="secondary" />}
        onPress={canMove ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <Sheet title="Move to project" onClose={() => setIsSheetOpen(false)}>
          <ProjectChoiceList
            projects={projects}
            selectedId={projectId}
            onSelect={({ id }) => {
              onChange(id);
              setIsSheetOpen(false);
            }}
          />
        </Sheet>
      )}
    </Card>
  );
}
