import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { View } from 'react-native';

import { activeProjectIdAtom } from '@/src/atoms/project';
import { NoProjectsState } from '@/src/components/projects/NoProjectsState';
import { ProjectCard } from '@/src/components/projects/ProjectCard';
import { ProjectDetail } from '@/src/components/projects/ProjectDetail';
import { useProjectSheets } from '@/src/components/projects/useProjectSheets';
import { Button } from '@/src/components/ui/Button';
import { QueryBoundary } from '@/src/components/ui/QueryBoundary';
import { Screen } from '@/src/components/ui/Screen';
import { ScrollArea } from '@/src/components/ui/ScrollArea';
import { Text } from '@/src/components/ui/Text';
import type { ProjectSummary } from '@/src/domain/records/types';
import { useLayout } from '@/src/hooks/useLayout';
import { useProjects } from '@/src/hooks/useProjects';
import { TabHeader } from '@/src/navigation/TabHeader';

export function ProjectsScreen() {
  const navigation = useNavigation();
  const { hasTwoPanes, isSideBySide, hasRail, hasTwoColumns } = useLayout();
  const query = useProjects();
  const { sheets, openNewProjectSheet, openProjectMenu, exportCsv } = useProjectSheets();

  // The detail pane returns to the active project whenever that changes.
  const activeId = useAtomValue(activeProjectIdAtom);
  const [selection, setSelection] = useState({ activeId, selectedId: activeId });
  if (selection.activeId !== activeId) setSelection({ activeId, selectedId: activeId });

  function openProject({ id }: ProjectSummary): void {
    if (hasTwoPanes) setSelection({ activeId, selectedId: id });
    else navigation.navigate('ProjectDetail', { projectId: id });
  }

  function renderProjects(projects: ProjectSummary[]) {
    if (projects.length === 0) return <NoProjectsState onCreate={openNewProjectSheet} />;
    const selectedProject = projects.find(({ id }) => id === selection.selectedId) ?? projects[0];
    const listWidthClass = isSideBySide && hasRail ? 'w-[284px]' : 'w-[42%]';

    return (
      <View className={`flex-1 gap-3 px-4 ${hasTwoColumns ? 'flex-row' : 'flex-col'}`}>
        <View className={`gap-3 ${hasTwoColumns ? listWidthClass : 'flex-[2]'}`}>
          <View className="flex-row flex-wrap items-center justify-between">
            <Text role="heading" variant="title" weight="bold">
              Projects
            </Text>
            <Button
              label="New"
              accessibilityLabel="New project"
              icon="add"
              onPress={openNewProjectSheet}
            />
          </View>
          <ScrollArea contentClassName="gap-2 pb-4">
            {projects.map((project) => (
              <ProjectCard
                key={project.id}
                project={project}
                isHighlighted={hasTwoPanes ? project === selectedProject : project.isActive}
                onPress={() => openProject(project)}
                onOpenMenu={() => openProjectMenu(project)}
              />
            ))}
          </ScrollArea>
        </View>
        {hasTwoPanes && (
          <View className="flex-[3] pb-4">
            <ProjectDetail
              key={selectedProject.id}
              project={selectedProject}
              onExport={() => exportCsv(selectedProject)}
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <Screen header={<TabHeader />}>
      <QueryBoundary query={query} subject="projects">
        {renderProjects}
      </QueryBoundary>
      {sheets}
    </Screen>
  );
}
