import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/src/hooks/useLayout';

import { Columns } from '../ui/Columns';
import { ScrollArea } from '../ui/ScrollArea';

interface StereonetLayoutProps {
  toggles: ReactNode;
  net: ReactNode;
  /** The summary and the statistics. */
  details: ReactNode;
  /** Shown only when there are two panes. */
  recordList: ReactNode;
  actions: ReactNode;
}

export function StereonetLayout({
  toggles,
  net,
  details,
  recordList,
  actions,
}: StereonetLayoutProps) {
  const { hasTwoPanes, isSideBySide } = useLayout();
  const gapClass = hasTwoPanes ? 'gap-3' : 'gap-2';

  return (
    <View className={`flex-1 flex-row gap-5 bg-background px-4 ${hasTwoPanes ? 'pb-4' : 'pb-2'}`}>
      {isSideBySide && <View className="flex-1">{net}</View>}
      <View className={`${gapClass} ${isSideBySide ? 'w-[38%] min-w-[330px]' : 'flex-1'}`}>
        <ScrollArea contentClassName={gapClass}>
          {toggles}
          {!isSideBySide && net}
          <Columns>
            <View className={gapClass}>{details}</View>
            {hasTwoPanes && !isSideBySide && recordList && (
              <View className="min-h-56 grow">{recordList}</View>
            )}
          </Columns>
          {isSideBySide && recordList}
        </ScrollArea>
        {actions}
      </View>
    </View>
  );
}
