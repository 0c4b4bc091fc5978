import { View } from 'react-native';

import { formatProjectSummary } from '@/src/domain/format/formatProject';
import type { ProjectSummary } from '@/src/domain/records/types';
import { useLayout } from '@/src/hooks/useLayout';

import { Chip } from '../ui/Chip';
import { IconBadge } from '../ui/IconBadge';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ProjectCardProps {
  project: ProjectSummary;
  isHighlighted: boolean;
  onPress(): void;
  onOpenMenu(): void;
}

export function ProjectCard({ project, isHighlighted, onPress, onOpenMenu }: ProjectCardProps) {
  const { hasLargeText, hasTwoPanes } = useLayout();

  return (
    <View
      className={`flex-row items-center rounded-card border bg-surface pr-1 ${isHighlighted ? 'border-primary' : 'border-border'}`}
    >
      <Touchable
        onPress={onPress}
        className="min-h-[76px] flex-1 flex-row items-center gap-3 py-3 pl-3"
      >
        {!hasLargeText && (
          <IconBadge
            icon={project.isActive ? 'folder' : 'folder-outline'}
            size={hasTwoPanes ? 36 : 44}
          />
        )}
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="subheading" weight="semibold" className="shrink">
              {project.name}
            </Text>
            {project.isActive && <Chip label="Active" tone="primary" />}
          </View>
          <Text variant={hasTwoPanes ? 'caption' : 'label'} color="secondary">
            {formatProjectSummary(project)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${project.name}`}
        variant="plain"
        color="secondary"
        onPress={onOpenMenu}
      />
    </View>
  );
}
