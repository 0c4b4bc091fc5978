import { View } from 'react-native';

import { formatProjectSummary } from '@/src/domain/format/formatProject';
import type { ProjectSummary } from '@/src/domain/records/types';

import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

interface ProjectChoiceListProps {
  projects: ProjectSummary[];
  selectedId: string | null;
  onSelect(project: ProjectSummary): void;
}

export function ProjectChoiceList({ projects, selectedId, onSelect }: ProjectChoiceListProps) {
  return (
    <View role="radiogroup" aria-label="Project">
      <ListCard>
        {projects.map((project) => {
          const isSelected = project.id === selectedId;
          return (
            <ListRow
              key={project.id}
              role="radio"
              aria-checked={isSelected}
              icon={isSelected ? 'folder' : 'folder-outline'}
              title={project.name}
              description={formatProjectSummary(project)}
              accessory={isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
              onPress={() => onSelect(project)}
            />
          );
        })}
      </ListCard>
    </View>
  );
}
