import { useAtomValue } from 'jotai';

import { activeProjectIdAtom, activeProjectNameAtom } from '@/src/atoms/project';
import { StereonetView } from '@/src/components/stereonet/StereonetView';
import { QueryBoundary } from '@/src/components/ui/QueryBoundary';
import { Screen } from '@/src/components/ui/Screen';
import { useRecords } from '@/src/hooks/useRecords';
import { TabHeader } from '@/src/navigation/TabHeader';

export function StereonetScreen() {
  const projectName = useAtomValue(activeProjectNameAtom) ?? '';
  const query = useRecords(useAtomValue(activeProjectIdAtom));

  return (
    <Screen header={<TabHeader />}>
      <QueryBoundary query={query} subject="records">
        {({ measurements }) => (
          <StereonetView measurements={measurements} projectName={projectName} />
        )}
      </QueryBoundary>
    </Screen>
  );
}
