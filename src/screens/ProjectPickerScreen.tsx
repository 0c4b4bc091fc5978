import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { activeProjectIdAtom } from '@/src/atoms/project';
import { NoProjectsState } from '@/src/components/projects/NoProjectsState';
import { ProjectChoiceList } from '@/src/components/projects/ProjectChoiceList';
import { ProjectNameSheet } from '@/src/components/projects/ProjectNameSheet';
import { Button } from '@/src/components/ui/Button';
import { QueryBoundary } from '@/src/components/ui/QueryBoundary';
import { Screen } from '@/src/components/ui/Screen';
import { ScrollArea } from '@/src/components/ui/ScrollArea';
import { Section } from '@/src/components/ui/Section';
import type { Project } from '@/src/domain/records/types';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { useProjectActions } from '@/src/hooks/useProjectActions';
import { useProjects } from '@/src/hooks/useProjects';
import type { ScreenProps } from '@/src/navigation/routes';
import { StackHeader } from '@/src/navigation/StackHeader';

export function ProjectPickerScreen({ navigation }: ScreenProps<'ProjectPicker'>) {
  const query = useProjects();
  const activeId = useAtomValue(activeProjectIdAtom);
  const { activateProject } = useProjectActions();
  const [isCreating, setIsCreating] = useState(false);

  const [selectProject] = useExclusiveAction(async (project: Project) => {
    if (await activateProject(project)) navigation.goBack();
  });

  return (
    <Screen header={<StackHeader title="Choose project" />}>
      <QueryBoundary query={query} subject="projects">
        {(projects) =>
          projects.length === 0 ? (
            <NoProjectsState onCreate={() => setIsCreating(true)} />
          ) : (
            <ScrollArea contentClassName="w-full max-w-[600px] gap-4 self-center px-4 pb-4 pt-2">
              <Button label="New project" icon="add" onPress={() => setIsCreating(true)} />
              <Section title="Save new captures to">
                <ProjectChoiceList
                  projects={projects}
                  selectedId={activeId}
                  onSelect={selectProject}
                />
              </Section>
            </ScrollArea>
          )
        }
      </QueryBoundary>
      {isCreating && (
        <ProjectNameSheet onSaved={navigation.goBack} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}
