import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { InstrumentAtoms } from '@/src/atoms/instrument';
import type { RecordType } from '@/src/domain/records/types';
import type { CaptureActions } from '@/src/hooks/capture/useCapture';
import { useLayout } from '@/src/hooks/useLayout';

import { LocationRow } from '../location/LocationRow';
import { Columns } from '../ui/Columns';
import { ScrollArea } from '../ui/ScrollArea';
import { CaptureButton } from './CaptureButton';
import { CaptureNotices } from './CaptureNotices';
import { RecentRecords } from './RecentRecords';
import { SensorsUnavailable } from './SensorsUnavailable';
import { StatusRow } from './StatusRow';

interface CaptureLayoutProps {
  atoms: InstrumentAtoms;
  actions: CaptureActions;
  recordType: RecordType;
  /** Fills the space that the controls leave. */
  instrument: ReactNode;
  readouts: ReactNode;
  inputs: ReactNode;
  notice?: ReactNode;
}

/**
 * The layout of Compass and Theodolite. The controls stay mounted when the window changes shape.
 */
export function CaptureLayout({
  atoms,
  actions,
  recordType,
  instrument,
  readouts,
  inputs,
  notice,
}: CaptureLayoutProps) {
  const { hasTwoPanes, isSideBySide } = useLayout();
  const isUnavailable = useAtomValue(atoms.isUnavailableAtom);
  const [isOverflowing, setIsOverflowing] = useState(false);
  const isStacked = hasTwoPanes && !isSideBySide;
  const gapClass = hasTwoPanes ? 'gap-3' : 'gap-2';

  // Notices lie over the instrument, unless it can be scrolled out of view.
  const canInstrumentScroll = isOverflowing && !isSideBySide;
  const notices = <CaptureNotices atoms={atoms} screenNotice={notice} />;
  const instrumentPane = (
    <View className="min-h-36 grow">
      {isUnavailable ? <SensorsUnavailable /> : instrument}
      {!canInstrumentScroll && notices}
    </View>
  );

  return (
    <View className={`flex-1 flex-row gap-5 px-4 ${hasTwoPanes ? 'pb-4' : 'pb-2'}`}>
      {isSideBySide && (
        <View className="flex-1">
          <StatusRow atoms={atoms} />
          {instrumentPane}
        </View>
      )}
      <View className={isSideBySide ? 'w-[38%] min-w-[330px]' : 'flex-1'}>
        {!isSideBySide && <StatusRow atoms={atoms} />}
        <View className={`flex-1 ${gapClass}`}>
          <View className="flex-1">
            <ScrollArea contentClassName={gapClass} onOverflowChange={setIsOverflowing}>
              {!isSideBySide && instrumentPane}
              <Columns>
                {readouts}
                {isStacked && <RecentRecords recordType={recordType} />}
              </Columns>
              <LocationRow />
              {isSideBySide && <RecentRecords recordType={recordType} />}
              {inputs}
            </ScrollArea>
            {canInstrumentScroll && notices}
          </View>
          <CaptureButton actions={actions} isDisabled={isUnavailable} />
        </View>
      </View>
    </View>
  );
}
