import { View } from 'react-native';

import { ProjectDetail } from '@/src/components/projects/ProjectDetail';
import { useProjectSheets } from '@/src/components/projects/useProjectSheets';
import { IconButton } from '@/src/components/ui/IconButton';
import { QueryBoundary } from '@/src/components/ui/QueryBoundary';
import { Screen } from '@/src/components/ui/Screen';
import { useCloseWhenDeleted } from '@/src/hooks/useCloseWhenDeleted';
import { useProjects } from '@/src/hooks/useProjects';
import type { ScreenProps } from '@/src/navigation/routes';
import { StackHeader } from '@/src/navigation/StackHeader';

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>) {
  const query = useProjects();
  const { sheets, openProjectMenu, exportCsv } = useProjectSheets();
  const project = query.data?.find(({ id }) => id === route.params.projectId);
  useCloseWhenDeleted(query.status === 'ready' && !project);

  return (
    <Screen
      header={
        <StackHeader title={project?.name ?? 'Project'}>
          {project && (
            <IconButton
              icon="ellipsis-horizontal"
              label="Project options"
              onPress={() => openProjectMenu(project)}
            />
          )}
        </StackHeader>
      }
    >
      <View className="flex-1 px-4 pb-3">
        <QueryBoundary query={query} subject="records">
          {() => project && <ProjectDetail project={project} onExport={() => exportCsv(project)} />}
        </QueryBoundary>
      </View>
      {sheets}
    </Screen>
  );
}
