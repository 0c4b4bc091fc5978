import { View } from 'react-native';

import { AboutSection } from '@/src/components/settings/AboutSection';
import { CaptureSection } from '@/src/components/settings/CaptureSection';
import { DisplaySection } from '@/src/components/settings/DisplaySection';
import { NorthSection } from '@/src/components/settings/NorthSection';
import { Columns } from '@/src/components/ui/Columns';
import { Screen } from '@/src/components/ui/Screen';
import { ScrollArea } from '@/src/components/ui/ScrollArea';
import { useLayout } from '@/src/hooks/useLayout';
import { StackHeader } from '@/src/navigation/StackHeader';

export function SettingsScreen() {
  const { hasTwoColumns } = useLayout();

  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ScrollArea contentClassName="px-4 pb-6 pt-2">
        <Columns isStacked={!hasTwoColumns} className="gap-5">
          <View className="gap-5">
            <NorthSection />
            <CaptureSection />
          </View>
          <View className="gap-5">
            <DisplaySection />
            <AboutSection />
          </View>
        </Columns>
      </ScrollArea>
    </Screen>
  );
}
